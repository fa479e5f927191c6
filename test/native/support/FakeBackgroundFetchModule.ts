import {DeviceEventEmitter} from 'react-native';

/** The values of UIKit's UIBackgroundRefreshStatus. */
export const REFRESH_STATUS = {restricted: 0, denied: 1, available: 2};

const TASK_ID = 'react-native-background-fetch';

/** The native half of react-native-background-fetch. */
export class FakeBackgroundFetchModule {
  refreshStatus = REFRESH_STATUS.available;
  /** The interval of the request that iOS holds; null if there is none. */
  scheduledIntervalMinutes: number | null = null;
  isTaskRunning = false;
  private hasSubscriber = false;

  /** Simulates iOS starting the task, which can precede `configure`. */
  startTask() {
    this.isTaskRunning = true;
    if (this.hasSubscriber) {
      DeviceEventEmitter.emit('fetch', {taskId: TASK_ID, timeout: false});
    }
  }

  expireTask() {
    DeviceEventEmitter.emit('fetch', {taskId: TASK_ID, timeout: true});
  }

  async configure({minimumFetchInterval}) {
    if (!this.hasSubscriber) {
      this.hasSubscriber = true;
      if (this.isTaskRunning) {
        this.startTask();
      }
    }

    if (this.refreshStatus !== REFRESH_STATUS.available) {
      throw new Error(String(this.refreshStatus));
    }
    this.scheduledIntervalMinutes ??= minimumFetchInterval;
    return this.refreshStatus;
  }

  async stop() {
    this.hasSubscriber = false;
    this.scheduledIntervalMinutes = null;
    return true;
  }

  finish(taskId) {
    if (this.hasSubscriber && taskId === TASK_ID) {
      this.isTaskRunning = false;
    }
  }

  async status() {
    return this.refreshStatus;
  }

  addListener() {}

  removeListeners() {}
}
