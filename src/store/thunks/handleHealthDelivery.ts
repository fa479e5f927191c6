import type {AppThunk} from '../AppThunk';
import {loadApp} from './loadApp';
import {requestSync} from './requestSync';

/** Runs a live sync. A process that iOS launched before the first unlock has to load its state first. */
export function handleHealthDelivery(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadApp());

    if (getState().session.launchStatus === 'ready') {
      await dispatch(requestSync('live'));
    }
  };
}
