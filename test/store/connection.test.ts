import {themeChanged} from '../../src/store/slices/configSlice';
import {checkHubConnection} from '../../src/store/thunks/checkHubConnection';
import {connectHub} from '../../src/store/thunks/connectHub';
import {disconnectHub} from '../../src/store/thunks/disconnectHub';
import {createFakeServices} from '../fakes/createFakeServices';
import {createSample} from '../support/samples';
import {
  launchApp,
  launchConnectedApp,
  relaunchApp,
  runSyncToEnd,
  SYNC_TOKEN,
  SYNC_URL,
} from '../support/testApp';

const NEW_URL = `${SYNC_URL}-new`;

describe('connecting', () => {
  it('pings the trimmed URL with a 10 s timeout', async () => {
    const app = await launchApp();

    await app.store.dispatch(connectHub(` ${SYNC_URL}\n`));

    expect(app.hubClient.requests).toMatchObject([
      {url: SYNC_URL, body: {type: 'ping'}, timeoutMs: 10_000},
    ]);
  });

  it('sends nothing to an invalid URL', async () => {
    const app = await launchApp();

    await app.store.dispatch(connectHub('http://homey.example/sync/1'));

    expect(app.hubClient.requests).toEqual([]);
  });

  it('tells offline from unreachable', async () => {
    const app = await launchApp();
    app.networkStatus.setConnected(false);

    expect(await app.store.dispatch(connectHub(SYNC_URL))).toBe('offline');
  });

  it('keeps the URL out of the state and storage', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.mode = '404';

    await runSyncToEnd(app);

    expect(
      JSON.stringify(app.store.getState()) + app.storage.exportItems(),
    ).not.toContain(SYNC_TOKEN);
  });

  it('can be checked without a log entry', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.mode = '404';

    expect(await app.store.dispatch(checkHubConnection())).toBe(
      'notRecognised',
    );
    expect(app.store.getState().attempts).toHaveLength(1);
  });
});

describe('replacing the URL', () => {
  it('keeps the selections', async () => {
    const app = await launchConnectedApp(['stepCount']);

    await app.store.dispatch(connectHub(NEW_URL));

    expect(Object.keys(app.store.getState().selections)).toEqual(['stepCount']);
  });

  it('keeps the old URL if the new one does not answer', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.hubClient.mode = '404';

    await app.store.dispatch(connectHub(NEW_URL));

    expect(app.keychain.syncUrl).toBe(SYNC_URL);
  });

  it('restores the old URL if the keychain fails to save the new one', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.keychain.failingInsertCount = 1;

    expect(await app.store.dispatch(connectHub(NEW_URL))).toBe('keychain');
    expect(app.keychain.syncUrl).toBe(SYNC_URL);
  });
});

describe('disconnecting', () => {
  it('deletes the keychain item', async () => {
    const app = await launchConnectedApp(['heartRate']);

    await app.store.dispatch(disconnectHub());

    expect(app.keychain.syncUrl).toBeNull();
  });

  it('leaves the state of a fresh install in storage', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.healthSource.addSample(
      'heartRate',
      createSample(72, '2027-01-09T09:00'),
    );
    app.store.dispatch(themeChanged('dark'));
    await runSyncToEnd(app);

    await app.store.dispatch(disconnectHub());

    expect((await relaunchApp(app)).store.getState()).toEqual(
      (await launchApp()).store.getState(),
    );
  });

  it('stops the background task and the observers', async () => {
    const app = await launchConnectedApp(['heartRate']);

    await app.store.dispatch(disconnectHub());

    expect(app.backgroundScheduler.intervalMinutes).toBeNull();
    expect(app.healthSource.observedIdentifiers).toEqual([]);
  });

  it('fails without erasing anything if the keychain is inaccessible', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.keychain.isAccessible = false;

    expect(await app.store.dispatch(disconnectHub())).toBe('keychain');
    expect(app.store.getState().config.isSetupComplete).toBe(true);
  });
});

describe('a keychain item at launch', () => {
  it('is deleted if an earlier install left it', async () => {
    const services = createFakeServices();
    services.keychain.syncUrl = SYNC_URL;

    await launchApp(services);

    expect(services.keychain.syncUrl).toBeNull();
  });

  it('is kept if storage is unreadable', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.storage.isReadable = false;

    await relaunchApp(app);

    expect(app.keychain.syncUrl).toBe(SYNC_URL);
  });

  it('does not undo setup if it is inaccessible', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.keychain.isAccessible = false;

    const {store} = await relaunchApp(app);

    expect(store.getState().config).toMatchObject({
      isSetupComplete: true,
      connectionState: 'connected',
    });
  });
});
