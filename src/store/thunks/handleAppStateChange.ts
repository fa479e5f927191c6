import type {AppThunk} from '../AppThunk';
import {backgroundRefreshStatusChanged} from '../slices/sessionSlice';
import {loadApp} from './loadApp';
import {requestMissingPermissions} from './requestMissingPermissions';

/** Catches up with what changed while the app was not open, and saves the state when the user leaves. */
export function handleAppStateChange(): AppThunk {
  return async (dispatch, getState, {services, persistence}) => {
    if (!services.appState.isActive()) {
      await persistence.flushState();
      return;
    }

    // Storage is inaccessible during a background launch before the first unlock.
    if (getState().session.launchStatus !== 'ready') {
      await dispatch(loadApp());
      return;
    }

    dispatch(
      backgroundRefreshStatusChanged(
        await services.backgroundScheduler.getRefreshStatus(),
      ),
    );
    if (getState().config.isSetupComplete) {
      await dispatch(requestMissingPermissions());
    }
  };
}
