import {createFakeServices} from '../fakes/createFakeServices';
import {createSample} from '../support/samples';
import {
  launchConnectedApp,
  relaunchApp,
  runSyncToEnd,
} from '../support/testApp';

describe('anchored reading', () => {
  it('sends a new sample in the payload shape', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.healthSource.addSample(
      'heartRate',
      createSample(72, '2027-01-09T09:28'),
    );

    const {payloads} = await runSyncToEnd(app);

    expect(payloads).toEqual([
      {
        version: 1,
        sentAt: '2027-01-09T09:30:00+01:00',
        values: [
          {
            type: 'heartRate',
            value: 72,
            unit: 'count/min',
            start: '2027-01-09T09:28:00+01:00',
            end: '2027-01-09T09:28:00+01:00',
          },
        ],
      },
    ]);
  });

  it('does not send a delivered sample again', async () => {
    const app = await launchConnectedApp(['bodyMass']);
    app.healthSource.addSample(
      'bodyMass',
      createSample(70, '2027-01-09T07:00'),
    );
    await runSyncToEnd(app);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toEqual([]);
  });

  it('does not send a delivered sample again after a relaunch', async () => {
    const app = await launchConnectedApp(['bodyMass']);
    app.healthSource.addSample(
      'bodyMass',
      createSample(70, '2027-01-09T07:00'),
    );
    await runSyncToEnd(app);

    const {payload} = await runSyncToEnd(await relaunchApp(app));

    expect(payload.values).toEqual([]);
  });

  it.each(['400', '404', '500', 'redirect', 'unreachable', 'hang'])(
    'sends the same values again after hub mode %s',
    async mode => {
      const app = await launchConnectedApp(['bodyMass']);
      app.healthSource.addSample(
        'bodyMass',
        createSample(71, '2027-01-09T06:00'),
      );
      await runSyncToEnd(app);
      app.healthSource.addSample(
        'bodyMass',
        createSample(70, '2027-01-09T07:00'),
      );
      app.hubClient.mode = mode;
      await runSyncToEnd(app);
      app.hubClient.mode = '200';

      const {payload} = await runSyncToEnd(app);

      expect(payload.values).toMatchObject([{type: 'bodyMass', value: 70}]);
    },
  );

  it('sends a sample that is saved hours after its date', async () => {
    const app = await launchConnectedApp(['restingHeartRate']);
    app.healthSource.addSample(
      'restingHeartRate',
      createSample(58, '2027-01-08T00:05'),
    );
    await runSyncToEnd(app);
    app.healthSource.addSample(
      'restingHeartRate',
      createSample(54, '2027-01-09T00:05'),
    );

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([
      {value: 54, end: '2027-01-09T00:05:00+01:00'},
    ]);
  });

  it('keeps the lower date bound at 48 hours before the type was enabled', async () => {
    const app = await launchConnectedApp(['bodyMass']);
    app.healthSource.addSample(
      'bodyMass',
      createSample(70, '2027-01-09T07:00'),
    );
    const queryChanges = jest.spyOn(app.healthSource, 'queryChanges');
    app.clock.setTime(Date.parse('2027-01-20T12:00'));

    await runSyncToEnd(app);

    expect(queryChanges.mock.lastCall[0].startMs).toBe(
      Date.parse('2027-01-07T09:30'),
    );
  });

  it('makes one query per enabled type when nothing is new', async () => {
    const app = await launchConnectedApp([
      'activityRings',
      'stepCount',
      'heartRate',
      'sleep',
    ]);
    app.healthSource.addSample(
      'stepCount',
      createSample(100, '2027-01-09T08:00'),
    );
    await runSyncToEnd(app);
    app.healthSource.queryCount = 0;

    await runSyncToEnd(app);

    expect(app.healthSource.queryCount).toBe(4);
  });

  it('reads changes beyond the first page', async () => {
    const app = await launchConnectedApp(['heartRate']);
    for (let index = 0; index < 4500; index++) {
      app.healthSource.addSample(
        'heartRate',
        createSample(70, '2027-01-09T09:20'),
      );
    }
    app.healthSource.addSample(
      'heartRate',
      createSample(150, '2027-01-09T09:10'),
    );

    const {payload} = await runSyncToEnd(app);

    expect(payload.values[0].details.max.value).toBe(150);
  });

  it('reads a store of two million samples with four queries and sends one value', async () => {
    const services = createFakeServices();
    for (let ageMinutes = 2_000_000; ageMinutes > 0; ageMinutes--) {
      const epochMs = services.clock.getNowMs() - ageMinutes * 60_000;
      services.healthSource.addSample('heartRate', {
        value: 70,
        startMs: epochMs,
        endMs: epochMs,
      });
    }

    const app = await launchConnectedApp(['heartRate'], services);

    expect(app.healthSource.queryCount).toBe(4);
    expect(app.hubClient.payloads[0].values).toHaveLength(1);
  });

  it('sends a sample that was saved while the previous request was in flight', async () => {
    const app = await launchConnectedApp(['bodyMass']);
    app.healthSource.addSample(
      'bodyMass',
      createSample(70, '2027-01-09T07:00'),
    );
    jest
      .spyOn(app.hubClient, 'postRequest')
      .mockImplementationOnce(async () => {
        app.healthSource.addSample(
          'bodyMass',
          createSample(69, '2027-01-09T09:30'),
        );
        return {isOk: true, httpStatus: 200};
      });
    await runSyncToEnd(app);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{value: 69}]);
  });
});
