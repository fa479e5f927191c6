import {createFakeServices} from '../fakes/createFakeServices';
import savedState from '../fixtures/phone-state-v1.json';
import {launchApp, runSyncToEnd, SYNC_URL} from '../support/testApp';

/** The fixture holds the slices as objects. In storage each is a JSON string. */
function launchAppFromFixture() {
  const storedSlices = Object.entries(savedState).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  const services = createFakeServices(Date.parse('2027-01-09T09:40'));
  services.storage.items.set(
    'persist:pulsehaus',
    JSON.stringify(Object.fromEntries(storedSlices)),
  );
  services.keychain.syncUrl = SYNC_URL;

  return launchApp(services);
}

describe('a phone state of format version 1', () => {
  it('opens whole', async () => {
    const {store} = await launchAppFromFixture();

    expect(store.getState()).toEqual({
      ...savedState,
      session: expect.objectContaining({launchStatus: 'ready'}),
    });
  });

  it('continues from its anchors', async () => {
    const app = await launchAppFromFixture();
    const queryChanges = jest.spyOn(app.healthSource, 'queryChanges');

    await runSyncToEnd(app);

    expect(queryChanges).toHaveBeenCalledWith(
      expect.objectContaining({
        identifier: 'HKQuantityTypeIdentifierHeartRate',
        anchor: '2',
      }),
    );
  });
});
