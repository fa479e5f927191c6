// Only the native half of each library is replaced, so its real JavaScript runs.
// A library reads its native module on import: import this file before any adapter.

import {randomBytes} from 'node:crypto';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {FakeAsyncStorageModule} from './FakeAsyncStorageModule';
import {FakeBackgroundFetchModule} from './FakeBackgroundFetchModule';
import {FakeBackgroundTaskModule} from './FakeBackgroundTaskModule';
import {FakeHealthKitModule} from './FakeHealthKitModule';
import {FakeKeychainModule} from './FakeKeychainModule';

/** The module's fields are reset before each test; the object itself stays the same. */
function registerModule<Module extends object>(
  moduleName: string,
  createModule: () => Module,
): Module {
  const nativeModule = createModule();
  NativeModules[moduleName] = nativeModule;

  beforeEach(() => {
    Object.assign(nativeModule, createModule());
  });
  return nativeModule;
}

export const healthKitModule = registerModule(
  'PulsehausHealthKit',
  () => new FakeHealthKitModule(),
);

export const backgroundTaskModule = registerModule(
  'PulsehausBackgroundTask',
  () => new FakeBackgroundTaskModule(),
);

export const backgroundFetchModule = registerModule(
  'RNBackgroundFetch',
  () => new FakeBackgroundFetchModule(),
);

export const keychainModule = registerModule(
  'RNKeychainManager',
  () => new FakeKeychainModule(),
);

export const asyncStorageModule = registerModule(
  'RNAsyncStorage',
  () => new FakeAsyncStorageModule(),
);

export const netInfoModule = registerModule('RNCNetInfo', () => ({
  state: {type: 'wifi', isConnected: true},
  getCurrentState: async () => netInfoModule.state,
  emitState: state =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

export const appearanceModule = registerModule('Appearance', () => ({
  getColorScheme: jest.fn(() => 'light'),
  setColorScheme: jest.fn(),
  emitColorScheme: colorScheme =>
    DeviceEventEmitter.emit('appearanceChanged', {colorScheme}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

export const clipboardModule = registerModule('RNCClipboard', () => ({
  getString: jest.fn(async () => ''),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

export const localizeModule = registerModule('RNLocalize', () => ({
  getLocales: jest.fn(() => [{languageTag: 'en-GB'}]),
  uses24HourClock: jest.fn(() => true),
}));

registerModule('RNGetRandomValues', () => ({
  getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
}));
