import {
  intervalChanged,
  liveSendingChanged,
} from '../../src/store/slices/configSlice';
import {disableTypes} from '../../src/store/thunks/typeSelection';
import {flushPromises} from '../fakes/FakeClock';
import {createActivitySummary, createSample} from '../support/samples';
import {
  launchConnectedApp,
  relaunchApp,
  runSyncToEnd,
} from '../support/testApp';

const MINUTE_MS = 60_000;

function getAttempts(app) {
  return app.store.getState().attempts;
}

describe('the live trigger', () => {
  async function launchBackgroundAppWithNewData() {
    const app = await launchConnectedApp([
      'activityRings',
      'stepCount',
      'heartRate',
    ]);
    app.appState.setActive(false);
    app.healthSource.addSample(
      'stepCount',
      createSample(500, '2027-01-09T09:00'),
    );
    app.healthSource.addSample(
      'heartRate',
      createSample(72, '2027-01-09T09:29'),
    );
    app.healthSource.setActivitySummary(createActivitySummary('2027-01-09'));
    return app;
  }

  it('observes the enabled live types', async () => {
    const app = await launchConnectedApp([
      'stepCount',
      'heartRate',
      'sleep',
      'workout',
    ]);

    expect(app.healthSource.observedIdentifiers).toEqual([
      'HKQuantityTypeIdentifierHeartRate',
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKWorkoutTypeIdentifier',
    ]);
  });

  it('stops observing when live sending is turned off', async () => {
    const app = await launchConnectedApp(['heartRate']);

    app.store.dispatch(liveSendingChanged(false));

    expect(app.healthSource.observedIdentifiers).toEqual([]);
  });

  it('stops observing a disabled type', async () => {
    const app = await launchConnectedApp(['heartRate', 'workout']);

    await app.store.dispatch(disableTypes(['heartRate']));

    expect(app.healthSource.observedIdentifiers).toEqual([
      'HKWorkoutTypeIdentifier',
    ]);
  });

  it('reads only the live types and the rings', async () => {
    const app = await launchBackgroundAppWithNewData();

    await app.healthSource.fireObserver('heartRate');

    expect(getAttempts(app)[0]).toMatchObject({
      trigger: 'live',
      typeIds: ['activityRings', 'heartRate'],
    });
  });

  it('reads every type once the interval has elapsed', async () => {
    const app = await launchBackgroundAppWithNewData();
    await app.clock.advanceTime(15 * MINUTE_MS);

    await app.healthSource.fireObserver('heartRate');

    expect(getAttempts(app)[0].typeIds).toEqual([
      'activityRings',
      'stepCount',
      'heartRate',
    ]);
  });

  it('neither posts nor logs when nothing is new', async () => {
    const app = await launchConnectedApp(['heartRate']);

    expect(await runSyncToEnd(app, 'live')).toMatchObject({
      attempt: null,
      payloads: [],
    });
  });

  it('is not recorded as a background sync if it fires while the app opens', async () => {
    const app = await launchBackgroundAppWithNewData();
    app.hubClient.nextModes.push('500');
    app.healthSource.fireObserver('heartRate');
    await flushPromises();

    app.appState.setActive(true);
    await app.clock.advanceTime(MINUTE_MS);

    expect(getAttempts(app)[0].trigger).toBe('live');
    expect(app.store.getState().syncProgress.lastBackgroundSyncAtMs).toBeNull();
  });

  it('is acknowledged only after the state is in storage', async () => {
    const app = await launchBackgroundAppWithNewData();

    await app.healthSource.fireObserver('heartRate');

    expect(app.storage.exportItems()).toContain(getAttempts(app)[0].id);
  });
});

describe('the interval trigger', () => {
  it('posts without values, so that the hub knows the phone is alive', async () => {
    const app = await launchConnectedApp(['stepCount']);

    const {payloads} = await runSyncToEnd(app, 'interval');

    expect(payloads).toStrictEqual([
      {version: 1, sentAt: '2027-01-09T09:30:00+01:00', values: []},
    ]);
  });

  it('registers the background task again when the interval changes', async () => {
    const app = await launchConnectedApp(['stepCount']);

    app.store.dispatch(intervalChanged(30));

    expect(app.backgroundScheduler.intervalMinutes).toBe(30);
  });

  it('registers the background task at each launch', async () => {
    const app = await relaunchApp(await launchConnectedApp(['stepCount']));

    expect(app.backgroundScheduler.intervalMinutes).toBe(15);
  });

  it('records when the background task last ran', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.appState.setActive(false);
    app.clock.setTime(Date.parse('2027-01-09T10:00'));

    await app.backgroundScheduler.runTask();

    expect(app.store.getState().syncProgress.lastBackgroundSyncAtMs).toBe(
      Date.parse('2027-01-09T10:00'),
    );
  });

  it('runs once per interval while the app is open', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.store.dispatch(intervalChanged(5));

    await app.clock.advanceTime(14 * MINUTE_MS);

    expect(app.hubClient.payloads.map(payload => payload.sentAt)).toEqual([
      '2027-01-09T09:30:00+01:00',
      '2027-01-09T09:35:00+01:00',
      '2027-01-09T09:40:00+01:00',
    ]);
  });

  it('waits a whole interval after a failure', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.mode = '404';

    await app.clock.advanceTime(44 * MINUTE_MS);

    expect(getAttempts(app).map(attempt => attempt.result)).toEqual([
      'failed',
      'failed',
      'ok',
    ]);
  });

  it.each([
    {absenceMinutes: 14, expectedAttemptCount: 1},
    {absenceMinutes: 15, expectedAttemptCount: 2},
  ])(
    'has $expectedAttemptCount attempts when the app opens after $absenceMinutes min',
    async ({absenceMinutes, expectedAttemptCount}) => {
      const app = await launchConnectedApp(['stepCount']);
      app.appState.setActive(false);
      await app.clock.advanceTime(absenceMinutes * MINUTE_MS);

      app.appState.setActive(true);
      await flushPromises();

      expect(getAttempts(app)).toHaveLength(expectedAttemptCount);
    },
  );

  it('runs when the network returns after an offline failure', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.networkStatus.setConnected(false);
    await runSyncToEnd(app);

    app.networkStatus.setConnected(true);
    await flushPromises();

    expect(getAttempts(app)[0]).toMatchObject({
      trigger: 'interval',
      result: 'ok',
    });
  });

  it('ignores a network event that changes nothing', async () => {
    const app = await launchConnectedApp(['stepCount']);

    app.networkStatus.setConnected(true);
    await flushPromises();

    expect(getAttempts(app)).toHaveLength(1);
  });
});
