import {MINUTE_MS} from '../../../protocol/durations';
import type {AppServices} from '../../lib/services/AppServices';
import {getRemainingIntervalMs} from '../../lib/sync/getRemainingIntervalMs';
import type {AppStore} from '../createAppStore';
import {selectActiveIntervalMinutes, selectSyncState} from '../selectors';
import {requestSync} from '../thunks/requestSync';
import {watchState} from './watchState';

/** Runs an interval sync when one is due: while the app is open, when it opens, and when the network returns. */
export function startForegroundTriggers(
  store: AppStore,
  {appState, clock, networkStatus}: AppServices,
): void {
  let cancelTimer: (() => void) | undefined;
  let wasConnected = true;

  function syncIfDue(): void {
    cancelTimer?.();
    const state = store.getState();
    if (!state.config.isSetupComplete || !appState.isActive()) {
      return;
    }

    const remainingMs = getRemainingIntervalMs(
      selectSyncState(state),
      clock.getNowMs(),
    );
    if (remainingMs > 0) {
      cancelTimer = clock.startTimer(remainingMs, syncIfDue);
    } else {
      cancelTimer = clock.startTimer(
        state.config.intervalMinutes * MINUTE_MS,
        syncIfDue,
      );
      void store.dispatch(requestSync('interval'));
    }
  }

  watchState(store, selectActiveIntervalMinutes, syncIfDue);
  appState.subscribe(syncIfDue);

  networkStatus.subscribe(isConnected => {
    const hasReconnected = isConnected && !wasConnected;
    wasConnected = isConnected;
    if (!hasReconnected) {
      return;
    }

    // A sync that failed offline is still owed, even if the interval has not elapsed.
    if (store.getState().config.lastErrorCode === 'offline') {
      void store.dispatch(requestSync('interval'));
    } else {
      syncIfDue();
    }
  });
}
