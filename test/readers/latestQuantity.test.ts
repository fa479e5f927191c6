import {createSample} from '../support/samples';
import {
  getFirstPayload,
  launchConnectedApp,
  runSyncToEnd,
} from '../support/testApp';

describe('a discrete quantity', () => {
  it("stays today's when last week's is saved later", async () => {
    const payload = await getFirstPayload('bodyMass', [
      createSample(70, '2027-01-09T07:00'),
      createSample(72, '2027-01-02T07:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 70}]);
  });

  it('is sent however old it is, with the UTC offset of its date', async () => {
    const payload = await getFirstPayload('height', [
      createSample(181, '2019-07-01T10:00'),
    ]);

    expect(payload.values).toMatchObject([
      {value: 181, end: '2019-07-01T10:00:00+02:00'},
    ]);
  });

  it('ignores a sample dated on a future day', async () => {
    const payload = await getFirstPayload('bodyMass', [
      createSample(70, '2027-01-09T07:00'),
      createSample(99, '2072-01-09T07:00'),
    ]);

    expect(payload.values).toMatchObject([{value: 70}]);
  });

  it('goes back to the previous sample after a deletion', async () => {
    const app = await launchConnectedApp(['bodyMass']);
    app.healthSource.addSample(
      'bodyMass',
      createSample(70, '2027-01-02T07:00'),
    );
    const sample = app.healthSource.addSample(
      'bodyMass',
      createSample(700, '2027-01-09T07:00'),
    );
    await runSyncToEnd(app);
    app.healthSource.deleteSample('bodyMass', sample);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values).toMatchObject([{value: 70}]);
  });

  it.each([
    {typeId: 'bodyFatPercentage', quantity: 0.044, value: 4.4, unit: '%'},
    {typeId: 'oxygenSaturation', quantity: 0.97, value: 97, unit: '%'},
    {typeId: 'bloodAlcoholContent', quantity: 0.00025, value: 0.025, unit: '%'},
    {typeId: 'walkingSpeed', quantity: 1.4, value: 5, unit: 'km/h'},
    {typeId: 'runningStrideLength', quantity: 1.005, value: 1.01, unit: 'm'},
  ])(
    'sends $quantity of $typeId as $value $unit',
    async ({typeId, quantity, value, unit}) => {
      const payload = await getFirstPayload(typeId, [
        createSample(quantity, '2027-01-09T07:00'),
      ]);

      expect(payload.values).toMatchObject([{value, unit}]);
    },
  );
});

describe('heart rate', () => {
  it('carries the extremes of the new samples', async () => {
    const payload = await getFirstPayload('heartRate', [
      createSample(58, '2027-01-09T09:00'),
      createSample(141, '2027-01-09T09:10'),
      createSample(80, '2027-01-09T09:20'),
    ]);

    expect(payload.values).toMatchObject([
      {
        value: 80,
        details: {
          min: {value: 58, timestamp: '2027-01-09T09:00:00+01:00'},
          max: {value: 141, timestamp: '2027-01-09T09:10:00+01:00'},
        },
      },
    ]);
  });

  it('carries two points of each 5 minutes of a workout', async () => {
    const payload = await getFirstPayload('heartRate', [
      createSample(90, '2027-01-09T09:00'),
      createSample(170, '2027-01-09T09:01'),
      createSample(150, '2027-01-09T09:05'),
      createSample(140, '2027-01-09T09:06'),
      createSample(130, '2027-01-09T09:07'),
      createSample(100, '2027-01-09T09:10'),
    ]);

    expect(payload.values[0].details.otherPoints).toEqual([
      {value: 150, timestamp: '2027-01-09T09:05:00+01:00'},
      {value: 130, timestamp: '2027-01-09T09:07:00+01:00'},
    ]);
  });

  it('has no details if the other new samples are over 90 minutes old', async () => {
    const payload = await getFirstPayload('heartRate', [
      createSample(141, '2027-01-09T07:59'),
      createSample(80, '2027-01-09T09:20'),
    ]);

    expect(payload.values[0]).not.toHaveProperty('details');
  });

  it('is not hidden by a sample from a device whose clock is an hour ahead', async () => {
    const payload = await getFirstPayload('heartRate', [
      createSample(72, '2027-01-09T10:10'),
      createSample(150, '2027-01-09T09:29'),
    ]);

    expect(payload.values).toMatchObject([{value: 150}]);
  });

  it('does not repeat a delivered peak', async () => {
    const app = await launchConnectedApp(['heartRate']);
    app.healthSource.addSample(
      'heartRate',
      createSample(141, '2027-01-09T09:10'),
    );
    await runSyncToEnd(app);
    app.healthSource.addSample(
      'heartRate',
      createSample(80, '2027-01-09T09:30'),
    );

    const {payload} = await runSyncToEnd(app);

    expect(payload.values[0]).not.toHaveProperty('details');
  });
});
