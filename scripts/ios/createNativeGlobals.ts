import storedState from '../../test/fixtures/phone-state-v1.json';

export const ACTIVE_LANGUAGE = storedState.config.locale;

const ERROR_LOG_LEVEL = 3;
const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** redux-persist serializes each slice, and then the whole state. */
const STORED_TEXT = JSON.stringify(storedState, (key, value: unknown) =>
  key === '' ? value : JSON.stringify(value),
);

/** A method that `members` lacks does nothing. */
function createStub(members?: object): object {
  return new Proxy<Record<string, unknown>>(
    {getConstants: () => ({}), ...members},
    {get: (target, name: string) => target[name] ?? (() => {})},
  );
}

/** Returns stubs of what iOS adds to the JavaScript runtime, for a connected app with one pending delivery. */
export function createNativeGlobals(acknowledgeDeliveries: () => void): object {
  const membersByModuleName: Record<string, object> = {
    DeviceInfo: {getConstants: () => ({Dimensions: {window: WINDOW}})},
    NativeMicrotasksCxx: {queueMicrotask},
    PulsehausHealthKit: {
      isAvailable: async () => true,
      getSupportedIdentifiers: async (identifiers: string[]) => identifiers,
      setObservedIdentifiers: async () => {},
      queryChanges: async () => ({addedSamples: [], deletedCount: 0}),
      querySamples: async () => [],
      queryActivitySummaries: async () => [],
      startDeliveryEvents: async () => ['delivery'],
      acknowledgeDeliveries,
    },
    RNAsyncStorage: {
      legacy_multiGet: async ([key]: string[]) => [[key, STORED_TEXT]],
    },
    RNCNetInfo: {getCurrentState: async () => ({type: 'unknown'})},
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {frame: WINDOW, insets: INSETS},
      }),
    },
    RNGetRandomValues: {getRandomBase64: () => ''},
    RNLocalize: {getLocales: () => [{languageTag: 'en-GB'}]},
  };

  return {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    HermesInternal: {hasPromise: () => true},
    nativeLoggingHook: (message: string, logLevel: number) => {
      if (logLevel === ERROR_LOG_LEVEL) {
        console.error(`The bundle logged an error: ${message}`);
        process.exitCode = 1;
      }
    },
    nativeFabricUIManager: createStub(),
    nativeModuleProxy: new Proxy(membersByModuleName, {
      get: (target, moduleName: string) => createStub(target[moduleName]),
    }),

    // The app's timers must not keep this process alive.
    setTimeout: (callback: () => void, delayMs: number) =>
      setTimeout(callback, delayMs).unref(),
    setInterval: (callback: () => void, delayMs: number) =>
      setInterval(callback, delayMs).unref(),
    clearTimeout,
    clearInterval,
    requestAnimationFrame: () => {},
    cancelAnimationFrame: () => {},
  };
}
