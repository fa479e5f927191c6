import {syncNow} from '../../src/store/thunks/syncNow';
import {disableTypes, enableTypes} from '../../src/store/thunks/typeSelection';
import {createFakeServices} from '../fakes/createFakeServices';
import {flushPromises} from '../fakes/FakeClock';
import {createSample} from '../support/samples';
import {launchApp, launchConnectedApp, runSyncToEnd} from '../support/testApp';

function launchAppWithDeliveredWeight() {
  const services = createFakeServices();
  services.healthSource.addSample(
    'bodyMass',
    createSample(70, '2027-01-09T07:00'),
  );

  return launchConnectedApp(['bodyMass', 'pregnancy'], services);
}

describe('enabling a type', () => {
  it('is never done by default', async () => {
    const app = await launchApp();

    expect(app.store.getState().selections).toEqual({});
  });

  it('requests no permission during setup', async () => {
    const app = await launchApp();

    await app.store.dispatch(enableTypes(['stepCount']));

    expect(app.healthSource.authorizationRequests).toEqual([]);
  });

  it('requests permission for the new type only', async () => {
    const app = await launchConnectedApp(['stepCount']);

    await app.store.dispatch(enableTypes(['stepCount', 'height']));

    expect(app.healthSource.authorizationRequests.at(-1)).toEqual([
      'HKQuantityTypeIdentifierHeight',
    ]);
  });

  it('requests both blood pressure types together', async () => {
    const app = await launchConnectedApp(['bloodPressureSystolic']);

    expect(app.healthSource.authorizationRequests).toEqual([
      [
        'HKQuantityTypeIdentifierBloodPressureSystolic',
        'HKQuantityTypeIdentifierBloodPressureDiastolic',
      ],
    ]);
  });

  it('requests permission after the open sheet has closed', async () => {
    const app = await launchConnectedApp([]);

    await Promise.all([
      app.store.dispatch(enableTypes(['height'])),
      app.store.dispatch(enableTypes(['workout'])),
    ]);

    expect(app.healthSource.authorizationRequests).toEqual([
      ['HKQuantityTypeIdentifierHeight'],
      ['HKWorkoutTypeIdentifier'],
    ]);
  });

  it('sends its current value at once', async () => {
    const app = await launchAppWithDeliveredWeight();
    app.healthSource.addSample('height', createSample(181, '2019-07-01T10:00'));

    await app.store.dispatch(enableTypes(['height']));

    expect(app.hubClient.payloads.at(-1).values).toMatchObject([
      {type: 'height', value: 181},
    ]);
  });

  it('ignores a type that this iOS version lacks', async () => {
    const services = createFakeServices();
    services.healthSource.unsupportedTypeIds.add('timeInDaylight');

    const app = await launchConnectedApp(['timeInDaylight'], services);

    expect(app.store.getState().selections).toEqual({});
  });
});

describe('disabling a type', () => {
  it('clears it on the hub', async () => {
    const app = await launchAppWithDeliveredWeight();

    await app.store.dispatch(disableTypes(['bodyMass']));

    expect(app.hubClient.payloads.at(-1).clearedTypes).toEqual(['bodyMass']);
  });

  it('clears it only once', async () => {
    const app = await launchAppWithDeliveredWeight();
    await app.store.dispatch(disableTypes(['bodyMass']));

    const {payload} = await runSyncToEnd(app);

    expect(payload).not.toHaveProperty('clearedTypes');
  });

  it('clears it later if the hub is unreachable', async () => {
    const app = await launchAppWithDeliveredWeight();
    app.hubClient.nextModes.push('unreachable');
    await app.store.dispatch(disableTypes(['bodyMass']));

    const {payload} = await runSyncToEnd(app);

    expect(payload.clearedTypes).toEqual(['bodyMass']);
  });

  it('does not name a type to the hub that was never sent', async () => {
    const app = await launchAppWithDeliveredWeight();

    await app.store.dispatch(disableTypes(['pregnancy']));

    expect(JSON.stringify(app.hubClient.payloads)).not.toContain('pregnancy');
  });

  it('removes its value from the phone even while offline', async () => {
    const app = await launchAppWithDeliveredWeight();
    app.networkStatus.setConnected(false);

    await app.store.dispatch(disableTypes(['bodyMass']));

    expect(app.store.getState().latestValues.values).toEqual({});
  });
});

describe('a permission that was never requested', () => {
  async function launchAppAfterPermissionReset() {
    const app = await launchConnectedApp(['height']);
    app.appState.setActive(false);
    app.healthSource.requestedIdentifiers.clear();
    app.healthSource.authorizationRequests.length = 0;
    await app.backgroundScheduler.runTask();
    return app;
  }

  it('is not requested in the background', async () => {
    const app = await launchAppAfterPermissionReset();

    expect(app.healthSource.authorizationRequests).toEqual([]);
  });

  it('is requested when the app opens', async () => {
    const app = await launchAppAfterPermissionReset();

    app.appState.setActive(true);
    await flushPromises();

    expect(app.healthSource.authorizationRequests).toEqual([
      ['HKQuantityTypeIdentifierHeight'],
    ]);
  });

  it('is requested before a manual sync', async () => {
    const app = await launchAppAfterPermissionReset();

    const attempt = await app.store.dispatch(syncNow());

    expect(attempt.readFailures).toEqual([]);
  });

  it('keeps setup open if the request fails', async () => {
    const services = createFakeServices();
    services.healthSource.isAuthorizationFailing = true;

    const app = await launchConnectedApp(['height'], services);

    expect(app.store.getState()).toMatchObject({
      config: {isSetupComplete: false},
      session: {permissionRequestStatus: 'failed'},
    });
  });
});
