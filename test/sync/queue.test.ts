import {SyncQueue} from '../../src/lib/sync/SyncQueue';
import {connectHub} from '../../src/store/thunks/connectHub';
import {disconnectHub} from '../../src/store/thunks/disconnectHub';
import {requestSync} from '../../src/store/thunks/requestSync';
import {disableTypes} from '../../src/store/thunks/typeSelection';
import {flushPromises} from '../fakes/FakeClock';
import {createSample} from '../support/samples';
import {
  launchConnectedApp,
  relaunchApp,
  runSyncToEnd,
  SYNC_URL,
} from '../support/testApp';

/** Starts a sync of a new weight whose first request gets `mode`. */
async function startSync(mode) {
  const app = await launchConnectedApp(['bodyMass']);
  app.healthSource.addSample('bodyMass', createSample(70, '2027-01-09T07:00'));
  app.hubClient.requests.length = 0;
  app.hubClient.nextModes.push(mode);

  const attemptPromise = app.store.dispatch(requestSync('interval'));
  await flushPromises();
  return {app, attemptPromise};
}

describe('the sync queue', () => {
  it('runs one sync at a time', async () => {
    const {app} = await startSync('hang');

    app.store.dispatch(requestSync('manual'));
    await app.clock.advanceTime(9000);

    expect(app.hubClient.requests).toHaveLength(1);
  });

  it('merges the triggers that arrive during a run into one more run', async () => {
    const {app} = await startSync('hang');

    for (const trigger of ['live', 'manual', 'interval']) {
      app.store.dispatch(requestSync(trigger));
    }
    await app.clock.advanceTime(60_000);

    expect(
      app.store.getState().attempts.map(attempt => attempt.trigger),
    ).toEqual(['manual', 'interval', 'interval']);
  });

  it('does not give a new trigger the expired deadline of a queued one', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.appState.setActive(false);
    app.hubClient.nextModes.push('hang');
    void app.store.dispatch(requestSync('interval'));
    void app.store.dispatch(requestSync('live'));
    await flushPromises();

    app.clock.setTime(Date.parse('2027-01-09T11:00'));
    app.appState.setActive(true);
    const {attempt} = await runSyncToEnd(app);

    expect(attempt.result).toBe('ok');
  });

  it('holds background time during a run', async () => {
    const {app} = await startSync('hang');

    expect(app.backgroundScheduler.hasBackgroundTime).toBe(true);
  });

  it('continues after a run that throws', async () => {
    const queue = new SyncQueue(
      jest
        .fn()
        .mockRejectedValueOnce(new Error('first run'))
        .mockResolvedValue({result: 'ok'}),
    );
    const request = {trigger: 'manual', deadlineMs: Infinity};

    const results = await Promise.allSettled([
      queue.enqueueRequest(request),
      queue.enqueueRequest(request),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });
});

describe('aborting a run', () => {
  it.each([
    ['Disconnect', disconnectHub()],
    ['replacing the URL', connectHub(`${SYNC_URL}-new`)],
    ['disabling a type', disableTypes(['bodyMass'])],
  ])('follows %s and logs nothing', async (_description, thunk) => {
    const {app, attemptPromise} = await startSync('hang');

    await app.store.dispatch(thunk);

    expect(await attemptPromise).toBeNull();
  });

  it('cancels its pending retry', async () => {
    const {app} = await startSync('500');

    await app.store.dispatch(disconnectHub());
    await app.clock.advanceTime(60_000);

    expect(app.hubClient.requests).toHaveLength(1);
  });

  it('still clears a disabled type that the aborted request may have delivered', async () => {
    const {app} = await startSync('hang');

    await app.store.dispatch(disableTypes(['bodyMass']));

    expect(app.hubClient.payloads.at(-1)).toMatchObject({
      values: [],
      clearedTypes: ['bodyMass'],
    });
  });
});

describe('a process that is killed during a request', () => {
  // Without redux-persist's timer, state reaches storage only where the app flushes it.
  beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));
  afterEach(() => jest.useRealTimers());

  it('still clears a type that the request may have delivered', async () => {
    const {app: killedApp} = await startSync('hang');
    const app = await relaunchApp(killedApp);

    await app.store.dispatch(disableTypes(['bodyMass']));

    expect(app.hubClient.payloads.at(-1).clearedTypes).toEqual(['bodyMass']);
  });
});
