import {getAuthorizationIdentifiers} from '../../lib/health/getAuthorizationIdentifiers';
import type {AppThunk} from '../AppThunk';
import {selectEnabledTypeIds} from '../selectors';
import {permissionsAnswered} from '../slices/selectionsSlice';
import {permissionRequestStatusChanged} from '../slices/sessionSlice';

/** Requests read access to the enabled types that lack an answer. The result is `session.permissionRequestStatus`. */
export function requestMissingPermissions(): AppThunk {
  return async (dispatch, getState, {services}) => {
    const state = getState();
    if (state.session.permissionRequestStatus === 'pending') {
      return;
    }

    const typeIds = selectEnabledTypeIds(state).filter(
      typeId => state.selections[typeId] === 'unknown',
    );
    if (typeIds.length === 0) {
      dispatch(permissionRequestStatusChanged('idle'));
      return;
    }

    dispatch(permissionRequestStatusChanged('pending'));
    try {
      await services.healthSource.requestReadAuthorization(
        getAuthorizationIdentifiers(typeIds),
      );
    } catch {
      dispatch(permissionRequestStatusChanged('failed'));
      return;
    }
    dispatch(permissionsAnswered(typeIds));
    dispatch(permissionRequestStatusChanged('idle'));

    // iOS shows one sheet at a time, so types that were enabled meanwhile need another request.
    await dispatch(requestMissingPermissions());
  };
}
