import type {TypeId} from '../../../protocol/catalog';
import {typesDisabled, typesEnabled} from '../actions';
import type {AppThunk} from '../AppThunk';
import {requestMissingPermissions} from './requestMissingPermissions';
import {requestSync} from './requestSync';

/** After setup, this also requests permission for the new types and sends their values. */
export function enableTypes(typeIds: readonly TypeId[]): AppThunk {
  return async (dispatch, getState, {services}) => {
    const {config, selections, session} = getState();
    const newTypeIds = typeIds.filter(
      typeId =>
        !(typeId in selections) && session.supportedTypeIds.includes(typeId),
    );
    if (newTypeIds.length === 0) {
      return;
    }

    dispatch(
      typesEnabled({
        typeIds: newTypeIds,
        enabledAtMs: services.clock.getNowMs(),
      }),
    );
    if (!config.isSetupComplete) {
      return;
    }

    await dispatch(requestMissingPermissions());
    if (getState().session.permissionRequestStatus === 'idle') {
      await dispatch(requestSync('manual'));
    }
  };
}

/** Stops a sync that may carry the types, and tells the hub to drop their values. */
export function disableTypes(typeIds: readonly TypeId[]): AppThunk {
  return async (dispatch, getState, {syncQueue}) => {
    const {config, selections} = getState();
    if (!typeIds.some(typeId => typeId in selections)) {
      return;
    }

    syncQueue.abortActiveRun();
    dispatch(typesDisabled(typeIds));

    if (config.isSetupComplete) {
      await dispatch(requestSync('manual'));
    }
  };
}
