import {createFakeServices} from '../fakes/createFakeServices';
import {createSample} from '../support/samples';
import {
  getFirstPayload,
  launchConnectedApp,
  runSyncToEnd,
} from '../support/testApp';

describe('a daily total', () => {
  it('runs from local midnight to the end of the newest sample', async () => {
    const payload = await getFirstPayload('stepCount', [
      createSample(418, '2027-01-09T09:00', '2027-01-09T09:10'),
      createSample(6000, '2027-01-09T07:00', '2027-01-09T08:00'),
    ]);

    expect(payload.values).toEqual([
      {
        type: 'stepCount',
        value: 6418,
        unit: 'count',
        start: '2027-01-09T00:00:00+01:00',
        end: '2027-01-09T09:10:00+01:00',
      },
    ]);
  });

  it("is HealthKit's merged statistic, not the sum of the sources", async () => {
    const services = createFakeServices();
    services.healthSource.setMergedTotal(
      'stepCount',
      Date.parse('2027-01-09T00:00'),
      12_800,
    );
    const samples = [
      {...createSample(12_500, '2027-01-09T08:00'), sourceName: 'Watch'},
      {...createSample(12_200, '2027-01-09T08:00'), sourceName: 'iPhone'},
    ];

    const payload = await getFirstPayload('stepCount', samples, services);

    expect(payload.values).toMatchObject([{value: 12_800}]);
  });

  it('falls after a deletion', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.healthSource.addSample(
      'stepCount',
      createSample(5638, '2027-01-09T08:00'),
    );
    const sample = app.healthSource.addSample(
      'stepCount',
      createSample(30, '2027-01-09T09:00'),
    );
    await runSyncToEnd(app);
    app.healthSource.deleteSample('stepCount', sample);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.at(-1)).toMatchObject({
      value: 5638,
      start: '2027-01-09T00:00:00+01:00',
    });
  });

  it('is corrected for yesterday after a deletion', async () => {
    const app = await launchConnectedApp(['dietaryWater']);
    app.healthSource.addSample(
      'dietaryWater',
      createSample(250, '2027-01-08T08:00'),
    );
    const sample = app.healthSource.addSample(
      'dietaryWater',
      createSample(25_000, '2027-01-08T09:00'),
    );
    await runSyncToEnd(app);
    app.healthSource.deleteSample('dietaryWater', sample);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.at(-2)).toMatchObject({
      value: 250,
      start: '2027-01-08T00:00:00+01:00',
    });
  });

  it('is also sent for the earlier date of a new sample', async () => {
    const payload = await getFirstPayload('stepCount', [
      createSample(200, '2027-01-09T08:00'),
      createSample(900, '2027-01-08T22:00'),
    ]);

    expect(payload.values).toMatchObject([
      {
        value: 900,
        start: '2027-01-08T00:00:00+01:00',
        end: '2027-01-08T22:00:00+01:00',
      },
      {
        value: 200,
        start: '2027-01-09T00:00:00+01:00',
        end: '2027-01-09T08:00:00+01:00',
      },
    ]);
  });

  it('is sent for at most 7 earlier dates', async () => {
    const app = await launchConnectedApp(['stepCount']);
    app.healthSource.addSample(
      'stepCount',
      createSample(800, '2027-01-12T12:00'),
    );
    app.healthSource.addSample(
      'stepCount',
      createSample(700, '2027-01-13T12:00'),
    );
    app.clock.setTime(Date.parse('2027-01-20T09:00'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.map(value => value.value)).toEqual([700, 0]);
  });

  it('is 0 if the type has only older samples', async () => {
    const payload = await getFirstPayload('stepCount', [
      createSample(900, '2026-12-01T12:00'),
    ]);

    expect(payload.values).toMatchObject([
      {
        value: 0,
        start: '2027-01-09T00:00:00+01:00',
        end: '2027-01-09T00:00:00+01:00',
      },
    ]);
  });

  it('is in kilometers for a walking distance', async () => {
    const payload = await getFirstPayload('distanceWalkingRunning', [
      createSample(5236, '2027-01-09T08:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 5.24, unit: 'km'}]);
  });

  it('starts at 15:00 UTC of the previous date in Tokyo', async () => {
    setTimeZone('Asia/Tokyo');
    const services = createFakeServices(Date.parse('2026-09-14T07:30'));
    const samples = [
      createSample(1000, '2026-09-13T14:59Z'),
      createSample(40, '2026-09-13T15:00Z'),
    ];

    const payload = await getFirstPayload('stepCount', samples, services);

    expect(payload.values.at(-1)).toMatchObject({
      value: 40,
      start: '2026-09-14T00:00:00+09:00',
    });
  });

  it('covers 25 hours on the day that daylight saving time ends', async () => {
    const services = createFakeServices(Date.parse('2026-10-25T23:50'));
    const samples = [
      createSample(100, '2026-10-25T00:10'),
      createSample(20, '2026-10-25T23:40'),
    ];

    const payload = await getFirstPayload('stepCount', samples, services);

    expect(payload.values).toMatchObject([
      {
        value: 120,
        start: '2026-10-25T00:00:00+02:00',
        end: '2026-10-25T23:40:00+01:00',
      },
    ]);
  });
});

describe('a daily average or maximum', () => {
  it("is today's maximum for the UV index", async () => {
    const payload = await getFirstPayload('uvExposure', [
      createSample(5, '2027-01-09T08:00'),
      createSample(2, '2027-01-09T09:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 5}]);
  });

  it("is HealthKit's average for a sound level", async () => {
    const payload = await getFirstPayload('headphoneAudioExposure', [
      createSample(60, '2027-01-09T07:00', '2027-01-09T08:00'),
      createSample(80, '2027-01-09T08:00', '2027-01-09T09:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 77, unit: 'dBASPL'}]);
  });

  it('is not sent as 0 for a day without samples', async () => {
    const payload = await getFirstPayload('headphoneAudioExposure', [
      createSample(60, '2027-01-05T07:00'),
    ]);

    expect(payload.values).toMatchObject([
      {value: 60, start: '2027-01-05T00:00:00+01:00'},
    ]);
  });

  it("is cleared when today's only sample is deleted", async () => {
    const app = await launchConnectedApp(['uvExposure']);
    app.healthSource.addSample(
      'uvExposure',
      createSample(3, '2027-01-08T12:00'),
    );
    const sample = app.healthSource.addSample(
      'uvExposure',
      createSample(9, '2027-01-09T09:00'),
    );
    await runSyncToEnd(app);
    app.healthSource.deleteSample('uvExposure', sample);

    const {payload} = await runSyncToEnd(app);

    expect(payload).toMatchObject({
      clearedTypes: ['uvExposure'],
      values: [{value: 3}],
    });
  });
});
