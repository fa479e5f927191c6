import {backgroundFetchModule} from './support/nativeModules';

import {createNativeBackgroundScheduler} from '../../src/native/createNativeBackgroundScheduler';
import {FakeAppState} from '../fakes/FakeAppState';
import {REFRESH_STATUS} from './support/FakeBackgroundFetchModule';
import {flushPromises} from '../fakes/FakeClock';
import {createDeferred} from './support/createDeferred';

let appState;
let scheduler;
let taskResult;
let task;

beforeEach(() => {
  appState = new FakeAppState();
  scheduler = createNativeBackgroundScheduler(appState);
  taskResult = createDeferred();
  task = jest.fn(() => taskResult.promise);
});

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  it('submits a request with the interval', async () => {
    await scheduler.scheduleTask(15, task);

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBe(15);
  });

  it('replaces the request when the interval changes', async () => {
    await scheduler.scheduleTask(15, task);

    await scheduler.scheduleTask(30, task);

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBe(30);
  });

  it('keeps the last of several concurrent changes', async () => {
    await Promise.all(
      [5, 60, 20].map(minutes => scheduler.scheduleTask(minutes, task)),
    );

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBe(20);
  });

  it('cancels the request', async () => {
    await scheduler.scheduleTask(15, task);

    await scheduler.cancelTask();

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBeNull();
  });

  it('cancels the request of an earlier launch', async () => {
    backgroundFetchModule.scheduledIntervalMinutes = 15;

    await scheduler.cancelTask();

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBeNull();
  });

  it('accepts a change after one has failed', async () => {
    jest
      .spyOn(backgroundFetchModule, 'configure')
      .mockRejectedValueOnce(new Error('Native failure'));
    await expect(scheduler.scheduleTask(15, task)).rejects.toThrow(
      'Native failure',
    );

    await scheduler.scheduleTask(30, task);

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBe(30);
  });
});

describe('the system task', () => {
  it('runs the task once if iOS started it before JavaScript loaded', async () => {
    backgroundFetchModule.startTask();

    await scheduler.scheduleTask(15, task);

    expect(task).toHaveBeenCalledTimes(1);
  });

  describe('while running', () => {
    beforeEach(async () => {
      await scheduler.scheduleTask(15, task);
      backgroundFetchModule.startTask();
      await flushPromises();
    });

    it('is not finished before the task settles', () => {
      expect(backgroundFetchModule.isTaskRunning).toBe(true);
    });

    it('is finished when the task resolves', async () => {
      taskResult.resolve();
      await flushPromises();

      expect(backgroundFetchModule.isTaskRunning).toBe(false);
    });

    it('is finished when its time expires', () => {
      backgroundFetchModule.expireTask();

      expect(backgroundFetchModule.isTaskRunning).toBe(false);
    });

    it('is finished although it was cancelled meanwhile', async () => {
      const cancellation = scheduler.cancelTask();
      await flushPromises();

      taskResult.resolve();
      await cancellation;

      expect(backgroundFetchModule.isTaskRunning).toBe(false);
    });
  });

  it('is finished when the task rejects', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await scheduler.scheduleTask(15, () =>
      Promise.reject(new Error('Sync failed')),
    );

    backgroundFetchModule.startTask();
    await flushPromises();

    expect(backgroundFetchModule.isTaskRunning).toBe(false);
  });
});

describe('Background App Refresh', () => {
  it.each(['available', 'denied', 'restricted'])(
    'is reported as %s',
    async expected => {
      backgroundFetchModule.refreshStatus = REFRESH_STATUS[expected];

      await expect(scheduler.getRefreshStatus()).resolves.toBe(expected);
    },
  );

  it('does not make scheduling fail while it is off', async () => {
    backgroundFetchModule.refreshStatus = REFRESH_STATUS.denied;

    await expect(scheduler.scheduleTask(15, task)).resolves.toBeUndefined();
  });

  it('gets its request when the user returns from turning it on', async () => {
    backgroundFetchModule.refreshStatus = REFRESH_STATUS.denied;
    await scheduler.scheduleTask(15, task);

    appState.setActive(false);
    backgroundFetchModule.refreshStatus = REFRESH_STATUS.available;
    appState.setActive(true);
    await flushPromises();

    expect(backgroundFetchModule.scheduledIntervalMinutes).toBe(15);
  });

  it('does not postpone its request when the app becomes active', async () => {
    await scheduler.scheduleTask(15, task);
    const stop = jest.spyOn(backgroundFetchModule, 'stop');

    appState.setActive(false);
    appState.setActive(true);
    await flushPromises();

    expect(stop).not.toHaveBeenCalled();
  });
});
