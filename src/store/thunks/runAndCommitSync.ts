import type {TypeId} from '../../../protocol/catalog';
import {runSync} from '../../lib/sync/runSync';
import type {SyncAttempt} from '../../lib/sync/SyncAttempt';
import type {SyncRequest} from '../../lib/sync/SyncQueue';
import {syncFinished} from '../actions';
import type {AppThunk} from '../AppThunk';
import {selectSyncState} from '../selectors';
import {syncingChanged} from '../slices/sessionSlice';
import {backgroundSyncFinished, typesPosted} from '../slices/syncProgressSlice';

function recordPostedTypes(typeIds: TypeId[]): AppThunk {
  return async (dispatch, getState, {persistence}) => {
    const postedTypeIds = new Set(getState().syncProgress.postedTypeIds);
    const newTypeIds = typeIds.filter(typeId => !postedTypeIds.has(typeId));

    if (newTypeIds.length > 0) {
      dispatch(typesPosted(newTypeIds));
    }
    await persistence.flushState();
  };
}

/** The runner of the `SyncQueue`. Everything else starts a sync through `requestSync`. */
export function runAndCommitSync(
  request: SyncRequest,
  signal: AbortSignal,
): AppThunk<SyncAttempt | null> {
  return async (dispatch, getState, {services, persistence}) => {
    const isStartedInBackground = !services.appState.isActive();
    let attempt: SyncAttempt | null = null;

    await services.backgroundScheduler.runWithBackgroundTime(async () => {
      if (!getState().config.isSetupComplete) {
        return;
      }

      dispatch(syncingChanged(true));
      try {
        const outcome = await runSync(services, selectSyncState(getState()), {
          ...request,
          signal,
          recordPostedTypes: typeIds => dispatch(recordPostedTypes(typeIds)),
        });
        if (!outcome || signal.aborted) {
          return;
        }

        attempt = outcome.attempt;
        dispatch(syncFinished(outcome));

        // Observers also fire while the user opens the app, just before it becomes active.
        if (isStartedInBackground && !services.appState.isActive()) {
          dispatch(backgroundSyncFinished(attempt.finishedAtMs));
        }
        await persistence.flushState();
      } finally {
        dispatch(syncingChanged(false));
      }
    });

    return attempt;
  };
}
