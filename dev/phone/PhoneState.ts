import type {TypeId} from '../../protocol/catalog';
import type {SampleEntry} from '../health/HealthEntry';

const KEY_PREFIX = 'pulsehaus-preview.';

/** What a real iPhone keeps while the app is not running. Each field is one item in localStorage. */
export interface PhoneState {
  sessionId: string;
  appStorage: Record<string, string>;
  keychain: string | null;
  requestedIdentifiers: string[];
  deniedTypeIds: TypeId[];
  addedEntries: SampleEntry[];
  isLocked: boolean;
  isOffline: boolean;
}

export function writePhoneState(state: PhoneState): void {
  for (const [name, value] of Object.entries(state)) {
    localStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
  }
}

/** Returns the stored state if it belongs to `sessionId`, and otherwise that of a fresh install. */
export function readPhoneState(sessionId: string): PhoneState {
  const initialState: PhoneState = {
    sessionId,
    appStorage: {},
    keychain: null,
    requestedIdentifiers: [],
    deniedTypeIds: [],
    addedEntries: [],
    isLocked: false,
    isOffline: false,
  };

  const storedState = Object.fromEntries<unknown>(
    Object.keys(initialState).map(name => [
      name,
      JSON.parse(localStorage.getItem(KEY_PREFIX + name) ?? 'null'),
    ]),
  );
  return storedState.sessionId === sessionId
    ? {...initialState, ...storedState}
    : initialState;
}
