import {connectHub} from '../../src/store/thunks/connectHub';
import {enableTypes} from '../../src/store/thunks/typeSelection';
import {createFakeServices} from '../fakes/createFakeServices';
import {flushPromises} from '../fakes/FakeClock';
import {createSample, createWorkoutSample} from '../support/samples';
import {
  launchApp,
  launchConnectedApp,
  runSyncToEnd,
  SYNC_URL,
} from '../support/testApp';

function launchAppWithWeight() {
  const services = createFakeServices();
  services.healthSource.addSample(
    'bodyMass',
    createSample(70, '2026-12-24T07:00'),
  );

  return launchConnectedApp(['bodyMass'], services);
}

describe('a full sync', () => {
  it('follows setup', async () => {
    const app = await launchAppWithWeight();

    expect(app.hubClient.payloads).toMatchObject([
      {values: [{type: 'bodyMass', value: 70}]},
    ]);
  });

  it('does not run before setup is complete', async () => {
    const app = await launchApp();
    await app.store.dispatch(connectHub(SYNC_URL));
    await app.store.dispatch(enableTypes(['bodyMass']));

    expect(await runSyncToEnd(app)).toMatchObject({
      attempt: null,
      payloads: [],
    });
  });

  it('follows a replacement of the URL', async () => {
    const app = await launchAppWithWeight();

    await app.store.dispatch(connectHub(`${SYNC_URL}-new`));
    await flushPromises();

    expect(app.hubClient.requests.at(-1)).toMatchObject({
      url: `${SYNC_URL}-new`,
      body: {values: [{value: 70}]},
    });
  });

  it('follows a change of the local date', async () => {
    const app = await launchAppWithWeight();
    app.clock.setTime(Date.parse('2027-01-10T00:01'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{value: 70}]);
  });

  it('follows a change of the UTC offset', async () => {
    const app = await launchAppWithWeight();
    setTimeZone('Asia/Kathmandu');

    const {payload} = await runSyncToEnd(app);

    expect(payload).toMatchObject({
      sentAt: '2027-01-09T14:15:00+05:45',
      values: [{value: 70}],
    });
  });

  it("sends today's total as 0 after midnight", async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.healthSource.addSample(
      'stepCount',
      createSample(9000, '2027-01-09T08:00'),
    );
    await runSyncToEnd(app);
    app.clock.setTime(Date.parse('2027-01-10T00:01'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([
      {value: 0, start: '2027-01-10T00:00:00+01:00'},
    ]);
  });

  it('sends the workouts of the last 48 hours again', async () => {
    const app = await launchConnectedApp(['workout']);
    for (const date of ['2027-01-07', '2027-01-08', '2027-01-09']) {
      app.healthSource.addSample(
        'workout',
        createWorkoutSample(`${date}T09:00`, `${date}T09:30`),
      );
    }
    await runSyncToEnd(app);
    app.clock.setTime(Date.parse('2027-01-10T00:01'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.map(value => value.start)).toEqual([
      '2027-01-08T09:00:00+01:00',
      '2027-01-09T09:00:00+01:00',
    ]);
  });

  it('stays due for a type whose read failed', async () => {
    const app = await launchAppWithWeight();
    app.clock.setTime(Date.parse('2027-01-10T00:01'));
    app.healthSource.failingTypeIds.add('bodyMass');
    await runSyncToEnd(app);
    app.healthSource.failingTypeIds.clear();

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{value: 70}]);
  });
});
