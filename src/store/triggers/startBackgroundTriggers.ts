import type {AppServices} from '../../lib/services/AppServices';
import type {AppStore} from '../createAppStore';
import {
  selectActiveIntervalMinutes,
  selectObservedIdentifiers,
} from '../selectors';
import {requestSync} from '../thunks/requestSync';
import {watchState} from './watchState';

/** The other triggers keep working, and the next launch registers again. */
function logRegistrationError(error: unknown): void {
  console.warn('Failed to register a background trigger', error);
}

/** Keeps the background task and the HealthKit observers in line with the settings. */
export function startBackgroundTriggers(
  store: AppStore,
  {backgroundScheduler, healthSource}: AppServices,
): void {
  async function runIntervalSync(): Promise<void> {
    await store.dispatch(requestSync('interval'));
  }

  watchState(store, selectActiveIntervalMinutes, intervalMinutes => {
    const registration =
      intervalMinutes === null
        ? backgroundScheduler.cancelTask()
        : backgroundScheduler.scheduleTask(intervalMinutes, runIntervalSync);
    registration.catch(logRegistrationError);
  });

  watchState(store, selectObservedIdentifiers, identifiers => {
    healthSource
      .setObservedIdentifiers(identifiers)
      .catch(logRegistrationError);
  });
}
