import {
  createRawSleepSample,
  createSample,
  createWorkoutSample,
} from '../support/samples';
import {startPhoneAndHub} from './startPhoneAndHub';

describe('a resting heart rate that the Watch rewrites', () => {
  let system;

  const createTodaySample = (rate, endTime) =>
    createSample(rate, '2027-01-09T00:05', `2027-01-09T${endTime}`);

  beforeEach(async () => {
    system = await startPhoneAndHub('restingHeartRate', {
      triggerId: 'value_above_threshold',
      argumentValues: {numericMetric: {id: 'restingHeartRate'}, threshold: 70},
    });
    system.addSample(createSample(55, '2027-01-08T00:05', '2027-01-08T20:00'));
    await system.runSyncAt('2027-01-08T21:00');
  });

  it('fires once if a sync runs between the deletion and the new sample', async () => {
    const sample = system.addSample(createTodaySample(72, '09:00'));
    await system.runSyncAt('2027-01-09T09:05');

    system.deleteSample(sample);
    await system.runSyncAt('2027-01-09T12:00');
    system.addSample(createTodaySample(73, '12:00'));
    await system.runSyncAt('2027-01-09T12:15');

    expect(system.hub.getFiredTokens()).toMatchObject([{value: 72}]);
  });

  it('fires if the new sample ends earlier than the one that it replaces', async () => {
    const sample = system.addSample(createTodaySample(68, '09:00'));
    await system.runSyncAt('2027-01-09T09:05');

    system.deleteSample(sample);
    system.addSample(createTodaySample(72, '08:55'));
    await system.runSyncAt('2027-01-09T09:20');

    expect(system.hub.getFiredTokens()).toMatchObject([{value: 72}]);
  });
});

it('does not report a night again that a tracker deletes and saves unchanged', async () => {
  const {hub, addSample, deleteSample, runSyncAt} = await startPhoneAndHub(
    'sleep',
    {triggerId: 'sleep_updated', argumentValues: {}},
  );
  addSample(
    createRawSleepSample('core', '2027-01-08T00:00', '2027-01-08T07:00'),
  );
  await runSyncAt('2027-01-08T07:05');
  const night = addSample(
    createRawSleepSample('core', '2027-01-09T00:00', '2027-01-09T06:30'),
  );
  await runSyncAt('2027-01-09T06:35');

  deleteSample(night);
  await runSyncAt('2027-01-09T06:40');
  addSample(night);
  await runSyncAt('2027-01-09T06:41');

  expect(hub.getFiredTokens()).toMatchObject([{wakeTime: '06:30'}]);
});

it('reports a night that a tracker shortens at both ends', async () => {
  const {hub, addSample, deleteSample, runSyncAt} = await startPhoneAndHub(
    'sleep',
    {triggerId: 'value_updated', argumentValues: {metric: {id: 'sleep'}}},
  );
  const night = addSample(
    createRawSleepSample('core', '2027-01-08T23:00', '2027-01-09T06:30'),
  );
  await runSyncAt('2027-01-09T06:35');

  deleteSample(night);
  addSample(
    createRawSleepSample('core', '2027-01-08T23:20', '2027-01-09T05:50'),
  );
  await runSyncAt('2027-01-09T06:50');

  expect(hub.getFiredTokens()).toMatchObject([{value: 390}]);
});

it("keeps the week's nights while a tracker rewrites the only recent one", async () => {
  const {hub, addSample, deleteSample, runSyncAt} =
    await startPhoneAndHub('sleep');
  addSample(
    createRawSleepSample('core', '2027-01-08T00:00', '2027-01-08T07:00'),
  );
  const night = addSample(
    createRawSleepSample('core', '2027-01-11T00:00', '2027-01-11T06:00'),
  );
  await runSyncAt('2027-01-11T06:05');

  deleteSample(night);
  await runSyncAt('2027-01-11T06:40');
  addSample(night);
  await runSyncAt('2027-01-11T06:41');

  expect(hub.getHistory('sleep').slice(-4)).toEqual([420, null, null, 360]);
});

it('updates the last workout once for one workout from two sources', async () => {
  const {hub, addSample, runSyncAt} = await startPhoneAndHub('workout', {
    triggerId: 'value_updated',
    argumentValues: {metric: {id: 'workout'}},
  });
  addSample(createWorkoutSample('2027-01-08T10:00', '2027-01-08T10:30'));
  await runSyncAt('2027-01-08T10:35');

  addSample(createWorkoutSample('2027-01-09T10:00', '2027-01-09T10:31'));
  await runSyncAt('2027-01-09T10:35');
  addSample(createWorkoutSample('2027-01-09T10:01', '2027-01-09T10:33'));
  await runSyncAt('2027-01-09T10:40');

  expect(hub.getFiredTokens()).toMatchObject([{time: '10:31'}]);
});
