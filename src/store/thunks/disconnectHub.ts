import {disconnected} from '../actions';
import type {AppThunk} from '../AppThunk';

/**
 * Erases the sync URL and all stored state.
 * @returns null on success. If the keychain is inaccessible, nothing is erased.
 */
export function disconnectHub(): AppThunk<'keychain' | null> {
  return async (dispatch, _getState, {services, syncQueue, persistence}) => {
    try {
      await services.keychain.deleteSyncUrl();
    } catch {
      return 'keychain';
    }

    syncQueue.abortActiveRun();
    dispatch(disconnected());
    await persistence.flushState();

    return null;
  };
}
