import type {SyncAttempt} from '../../lib/sync/SyncAttempt';
import type {AppThunk} from '../AppThunk';
import {requestMissingPermissions} from './requestMissingPermissions';
import {requestSync} from './requestSync';

/** Runs a manual sync. Resolves null if it was aborted. */
export function syncNow(): AppThunk<SyncAttempt | null> {
  return async dispatch => {
    await dispatch(requestMissingPermissions());
    return dispatch(requestSync('manual'));
  };
}
