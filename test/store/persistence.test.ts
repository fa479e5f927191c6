import {intervalChanged} from '../../src/store/slices/configSlice';
import {loadApp} from '../../src/store/thunks/loadApp';
import {requestSync} from '../../src/store/thunks/requestSync';
import {flushPromises} from '../fakes/FakeClock';
import {createSample} from '../support/samples';
import {
  launchConnectedApp,
  relaunchApp,
  runSyncToEnd,
} from '../support/testApp';

const STORAGE_KEY = 'persist:pulsehaus';

async function leaveApp(app) {
  app.appState.setActive(false);
  await flushPromises();
}

afterEach(() => jest.useRealTimers());

describe('reading the stored state', () => {
  it('restores everything after a relaunch', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.store.dispatch(intervalChanged(30));
    await leaveApp(app);

    const {store} = await relaunchApp(app);

    expect(store.getState()).toEqual(app.store.getState());
  });

  it('waits for a read that takes a minute', async () => {
    const app = await launchConnectedApp(['stepCount']);
    const storedText = app.storage.items.get(STORAGE_KEY);
    jest.useFakeTimers({doNotFake: ['setImmediate']});
    jest
      .spyOn(app.storage, 'getItem')
      .mockReturnValue(
        new Promise(resolve => setTimeout(resolve, 60_000, storedText)),
      );

    const {store} = await relaunchApp(app);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().config.isSetupComplete).toBe(true);
  });

  it.each([
    ['inaccessible', storage => (storage.isReadable = false)],
    [
      'truncated',
      storage =>
        storage.items.set(
          STORAGE_KEY,
          storage.items.get(STORAGE_KEY).slice(0, 50),
        ),
    ],
    [
      'of a newer format',
      storage =>
        storage.items.set(
          STORAGE_KEY,
          storage.items
            .get(STORAGE_KEY)
            .replace('version\\":1', 'version\\":2'),
        ),
    ],
  ])(
    'fails without overwriting a state that is %s',
    async (_description, changeStorage) => {
      const app = await launchConnectedApp(['stepCount']);
      changeStorage(app.storage);
      const storedText = app.storage.exportItems();

      const relaunchedApp = await relaunchApp(app);
      relaunchedApp.store.dispatch(intervalChanged(60));
      await leaveApp(relaunchedApp);

      expect(relaunchedApp.store.getState().session.launchStatus).toBe(
        'failed',
      );
      expect(app.storage.exportItems()).toBe(storedText);
    },
  );

  it.each([
    ['on a retry', app => app.store.dispatch(loadApp())],
    ['when the app opens', app => app.appState.setActive(true)],
  ])('recovers from a failed read %s', async (_description, triggerRead) => {
    const app = await launchConnectedApp(['stepCount']);
    app.storage.isReadable = false;
    const relaunchedApp = await relaunchApp(app);
    app.storage.isReadable = true;

    triggerRead(relaunchedApp);
    await flushPromises();

    expect(relaunchedApp.store.getState()).toEqual(app.store.getState());
  });

  it('is repeated after a failed read when Health reports new data', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.storage.isReadable = false;
    const {healthSource, hubClient} = await relaunchApp(app);
    app.storage.isReadable = true;

    healthSource.addSample('heartRate', createSample(72, '2027-01-09T09:28'));
    await healthSource.fireObserver('heartRate');

    expect(hubClient.payloads).toMatchObject([{values: [{value: 72}]}]);
  });
});

describe('a failed write', () => {
  it('is reported', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.storage.isWritable = false;

    await runSyncToEnd(app);

    expect(app.store.getState().session.hasStorageWriteFailed).toBe(true);
  });

  it('is repeated at the next flush', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.storage.isWritable = false;
    const {attempt} = await runSyncToEnd(app);
    app.storage.isWritable = true;

    await leaveApp(app);

    expect(app.storage.exportItems()).toContain(attempt.id);
  });
});

describe('the sync log', () => {
  it('keeps the newest 200 attempts', async () => {
    const app = await launchConnectedApp([]);

    for (let index = 0; index < 200; index++) {
      await app.store.dispatch(requestSync('manual'));
    }

    expect(
      app.store.getState().attempts.map(attempt => attempt.trigger),
    ).toEqual(Array(200).fill('manual'));
  });
});
