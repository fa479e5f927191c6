import {pingHub} from '../../lib/sync/postToHub';
import {readSyncUrl} from '../../lib/sync/readSyncUrl';
import type {SyncErrorCode} from '../../lib/sync/SyncAttempt';
import type {AppThunk} from '../AppThunk';

/** Pings the stored URL without changing the state. Resolves null if the hub answers. */
export function checkHubConnection(
  signal?: AbortSignal,
): AppThunk<SyncErrorCode | null> {
  return async (_dispatch, _getState, {services}) => {
    const {url, errorCode} = await readSyncUrl(services.keychain);
    if (url === null) {
      return errorCode;
    }

    const pingResult = await pingHub(services, url, signal);
    return pingResult.errorCode;
  };
}
