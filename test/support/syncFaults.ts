import type {SyncErrorCode} from '../../src/lib/sync/SyncAttempt';
import type {FakeServices} from '../fakes/createFakeServices';

/** Each function makes the following syncs fail with the error code that is its key. */
export const SYNC_FAULTS: Record<
  SyncErrorCode,
  (services: FakeServices) => void
> = {
  offline: ({networkStatus}) => networkStatus.setConnected(false),
  unreachable: ({hubClient}) => (hubClient.mode = 'unreachable'),
  notRecognised: ({hubClient}) => (hubClient.mode = '404'),
  rejected: ({hubClient}) => (hubClient.mode = '400'),
  hubError: ({hubClient}) => (hubClient.mode = '500'),
  redirect: ({hubClient}) => (hubClient.mode = 'redirect'),
  keychain: ({keychain}) => (keychain.isAccessible = false),
  missingUrl: ({keychain}) => (keychain.syncUrl = null),
};
