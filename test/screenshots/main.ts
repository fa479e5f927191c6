import {mountApp} from '../../dev/iphone/mountApp';
import {showAlert} from '../../dev/iphone/showAlert';
import {applyTextScale} from './applyTextScale';
import {ScenarioPhone} from './ScenarioPhone';
import {SCENARIOS} from './scenarios';

// FakeClock waits with Node's setImmediate.
globalThis.setImmediate = callback => setTimeout(callback);

const parameters = new URLSearchParams(location.search);
const phone = new ScenarioPhone();
const {appearance, dialogs, locale} = phone.services;

locale.languageTags = [parameters.get('language')];
dialogs.confirmDestructiveAction = options => showAlert(options, 'light dark');
matchMedia('(prefers-color-scheme: dark)').addEventListener('change', event =>
  appearance.setDeviceColorScheme(event.matches ? 'dark' : 'light'),
);
applyTextScale(Number(parameters.get('textScale')));

await SCENARIOS[parameters.get('scenario')].arrange?.(phone);
mountApp(await phone.launchApp());
