import {
  validateSyncUrl,
  type SyncUrlErrorCode,
} from '../../api/validateSyncUrl';
import type {Keychain} from '../../lib/services/AppServices';
import {pingHub} from '../../lib/sync/postToHub';
import type {ConnectionErrorCode} from '../../lib/sync/SyncAttempt';
import {syncUrlSaved} from '../actions';
import type {AppThunk} from '../AppThunk';
import {requestSync} from './requestSync';

export type ConnectErrorCode =
  SyncUrlErrorCode | ConnectionErrorCode | 'keychain';

/** Saving deletes the stored item first, so a failure has to restore it. */
async function replaceSyncUrl(keychain: Keychain, url: string): Promise<void> {
  const previousUrl = await keychain.getSyncUrl();

  try {
    await keychain.setSyncUrl(url);
  } catch (error) {
    if (previousUrl !== null) {
      await keychain.setSyncUrl(previousUrl);
    }
    throw error;
  }
}

/**
 * Validates and pings the pasted URL, and only then stores it in place of an earlier one.
 * @param signal Aborts the ping when the user leaves the screen.
 * @returns null on success.
 */
export function connectHub(
  input: string,
  signal?: AbortSignal,
): AppThunk<ConnectErrorCode | null> {
  return async (dispatch, getState, {services, syncQueue, persistence}) => {
    const validation = validateSyncUrl(input);
    if (!validation.isValid) {
      return validation.errorCode;
    }

    const pingResult = await pingHub(services, validation.url, signal);
    if (pingResult.result === 'failed') {
      return pingResult.errorCode;
    }

    try {
      await replaceSyncUrl(services.keychain, validation.url);
    } catch {
      return 'keychain';
    }

    syncQueue.abortActiveRun();
    dispatch(syncUrlSaved());
    await persistence.flushState();

    if (getState().config.isSetupComplete) {
      void dispatch(requestSync('manual'));
    }
    return null;
  };
}
