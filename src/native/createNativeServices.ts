import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {createAxiosHubClient} from '../api/createAxiosHubClient';
import type {AppServices} from '../lib/services/AppServices';
import {systemClock} from '../lib/services/Clock';
import {createNativeBackgroundScheduler} from './createNativeBackgroundScheduler';
import {createNativeNetworkStatus} from './createNativeNetworkStatus';
import {nativeAppearance} from './nativeAppearance';
import {nativeAppState} from './nativeAppState';
import {nativeClipboard} from './nativeClipboard';
import {nativeDialogs} from './nativeDialogs';
import {nativeHealthSource} from './nativeHealthSource';
import {nativeKeychain} from './nativeKeychain';
import {nativeLocale} from './nativeLocale';
import {nativeSystemLinks} from './nativeSystemLinks';

export function createNativeServices(): AppServices {
  return {
    healthSource: nativeHealthSource,
    hubClient: createAxiosHubClient(axios.create()),
    keychain: nativeKeychain,
    // The default export is excluded from iCloud backups, as App Review requires of health data.
    storage: AsyncStorage,
    backgroundScheduler: createNativeBackgroundScheduler(nativeAppState),
    networkStatus: createNativeNetworkStatus(),
    appState: nativeAppState,
    clipboard: nativeClipboard,
    locale: nativeLocale,
    dialogs: nativeDialogs,
    systemLinks: nativeSystemLinks,
    appearance: nativeAppearance,
    clock: systemClock,
  };
}
