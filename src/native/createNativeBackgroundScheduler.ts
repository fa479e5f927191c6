import BackgroundFetch from 'react-native-background-fetch';
import type {
  AppStateSource,
  BackgroundRefreshStatus,
  BackgroundScheduler,
} from '../lib/services/AppServices';
import {runWithBackgroundTime} from './runWithBackgroundTime';

interface Schedule {
  intervalMinutes: number;
  task: () => Promise<void>;
}

async function getRefreshStatus(): Promise<BackgroundRefreshStatus> {
  const status = await BackgroundFetch.status();
  if (status === BackgroundFetch.STATUS_AVAILABLE) {
    return 'available';
  }
  return status === BackgroundFetch.STATUS_DENIED ? 'denied' : 'restricted';
}

export function createNativeBackgroundScheduler(
  appState: AppStateSource,
): BackgroundScheduler {
  let schedule: Schedule | null = null;
  let isConfigured = false;
  let needsRetry = false;
  let runningTask = Promise.resolve();
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function runTask(taskId: string): Promise<void> {
    try {
      await schedule?.task();
    } catch (error) {
      console.error('The background fetch task failed', error);
    }
    BackgroundFetch.finish(taskId);
  }

  async function configureFetch(intervalMinutes: number): Promise<void> {
    isConfigured = true;
    try {
      await BackgroundFetch.configure(
        {minimumFetchInterval: intervalMinutes},
        taskId => {
          runningTask = runTask(taskId);
        },
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // While Background App Refresh is off, `configure` rejects and submits no request.
      needsRetry = true;
      if ((await getRefreshStatus()) === 'available') {
        throw error;
      }
    }
  }

  async function applySchedule(): Promise<void> {
    needsRetry = false;

    // A second `configure` keeps the old interval unless `stop` precedes it.
    if (isConfigured || !schedule) {
      // After `stop`, the library can no longer finish a running task.
      await runningTask;
      await BackgroundFetch.stop();
    }
    if (schedule) {
      await configureFetch(schedule.intervalMinutes);
    }
  }

  /** Updates run one at a time, and with background time, so that iOS cannot suspend the app after `stop`. */
  function updateSchedule(newSchedule: Schedule | null): Promise<void> {
    schedule = newSchedule;
    const update = lastUpdate.then(() => runWithBackgroundTime(applySchedule));
    lastUpdate = Promise.allSettled([update]);
    return update;
  }

  // The user leaves the app to turn Background App Refresh on.
  appState.subscribe(isActive => {
    if (isActive && needsRetry) {
      void updateSchedule(schedule);
    }
  });

  return {
    scheduleTask: (intervalMinutes, task) =>
      updateSchedule({intervalMinutes, task}),
    cancelTask: () => updateSchedule(null),
    getRefreshStatus,
    runWithBackgroundTime,
  };
}
