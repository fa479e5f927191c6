import {createWorkoutSample} from '../support/samples';
import {
  getFirstPayload,
  launchConnectedApp,
  runSyncToEnd,
} from '../support/testApp';

const TODAY_RUN = createWorkoutSample('2027-01-09T07:00', '2027-01-09T07:35');
const YESTERDAY_YOGA = createWorkoutSample(
  '2027-01-08T18:00',
  '2027-01-08T19:00',
  {rawActivity: 57},
);

describe('workouts', () => {
  it('sends the activity with its duration, energy and distance', async () => {
    const workout = {
      durationSeconds: 1866,
      energyKcal: 312.6,
      distanceMeters: 5204,
    };

    const payload = await getFirstPayload('workout', [{...TODAY_RUN, workout}]);

    expect(payload.values).toEqual([
      {
        type: 'workout',
        value: 'running',
        unit: '',
        start: '2027-01-09T07:00:00+01:00',
        end: '2027-01-09T07:35:00+01:00',
        details: {durationMinutes: 31.1, energyKcal: 313, distanceKm: 5.2},
      },
    ]);
  });

  it('omits the totals that were not measured', async () => {
    const payload = await getFirstPayload('workout', [
      {...TODAY_RUN, workout: {durationSeconds: 600, distanceMeters: 0}},
    ]);

    expect(payload.values[0].details).toStrictEqual({durationMinutes: 10});
  });

  it('sends an unknown activity as other', async () => {
    const payload = await getFirstPayload('workout', [
      {...TODAY_RUN, value: 999},
    ]);

    expect(payload.values).toMatchObject([{value: 'other'}]);
  });

  it('sends each new workout once, oldest first', async () => {
    const payload = await getFirstPayload('workout', [
      TODAY_RUN,
      YESTERDAY_YOGA,
    ]);

    expect(payload.values.map(value => value.value)).toEqual([
      'yoga',
      'running',
    ]);
  });

  it('does not repeat a delivered workout with a newer one', async () => {
    const app = await launchConnectedApp(['workout']);
    app.healthSource.addSample('workout', YESTERDAY_YOGA);
    await runSyncToEnd(app);
    app.healthSource.addSample('workout', TODAY_RUN);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.map(value => value.value)).toEqual(['running']);
  });

  it('ends with the latest workout after a back-dated one', async () => {
    const app = await launchConnectedApp(['workout']);
    app.healthSource.addSample('workout', TODAY_RUN);
    await runSyncToEnd(app);
    app.healthSource.addSample('workout', YESTERDAY_YOGA);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.map(value => value.value)).toEqual([
      'yoga',
      'running',
    ]);
  });

  it('sends the previous workout after the latest is deleted', async () => {
    const app = await launchConnectedApp(['workout']);
    app.healthSource.addSample('workout', YESTERDAY_YOGA);
    const sample = app.healthSource.addSample('workout', TODAY_RUN);
    await runSyncToEnd(app);
    app.healthSource.deleteSample('workout', sample);

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.map(value => value.value)).toEqual(['yoga']);
  });

  it('sends workouts that waited for weeks without a sync', async () => {
    const app = await launchConnectedApp(['workout']);
    app.healthSource.addSample('workout', YESTERDAY_YOGA);
    app.healthSource.addSample('workout', TODAY_RUN);
    app.clock.setTime(Date.parse('2027-02-01T12:00'));

    const {payload} = await runSyncToEnd(app);

    expect(payload.values.map(value => value.value)).toEqual([
      'yoga',
      'running',
    ]);
  });
});
