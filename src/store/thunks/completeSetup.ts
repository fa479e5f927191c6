import type {AppThunk} from '../AppThunk';
import {setupCompleted} from '../slices/configSlice';
import {requestMissingPermissions} from './requestMissingPermissions';

/** Requests permission for the chosen types and, unless that request fails, starts syncing. */
export function completeSetup(): AppThunk {
  return async (dispatch, getState, {persistence}) => {
    await dispatch(requestMissingPermissions());

    if (getState().session.permissionRequestStatus === 'idle') {
      dispatch(setupCompleted());
      await persistence.flushState();
    }
  };
}
