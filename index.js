// Hermes lacks Intl.PluralRules, which i18next needs, and crypto.getRandomValues, which uuid needs.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/native/createNativeServices';
import {startApp} from './src/store/startApp';

// Sync starts outside React, because a background launch mounts no component.
const runtime = startApp(createNativeServices());

// Metro's inline requires load `App` where it is read, so a background launch evaluates no screen.
AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {runtime}),
);
