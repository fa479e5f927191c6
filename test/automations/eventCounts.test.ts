import {createSample} from '../support/samples';
import {startPhoneAndHub} from './startPhoneAndHub';

function startWithAlert(typeId) {
  return startPhoneAndHub(typeId, {
    triggerId: 'value_above_threshold',
    argumentValues: {numericMetric: {id: typeId}, threshold: 0},
  });
}

it.each(['numberOfTimesFallen', 'highHeartRateEvent'])(
  'fires for the first %s sample in the health store',
  async typeId => {
    const {hub, addSample, runSyncAt} = await startWithAlert(typeId);
    await runSyncAt('2027-01-09T10:05');

    addSample(createSample(1, '2027-01-09T10:00'));
    await runSyncAt('2027-01-09T10:20');

    expect(hub.getFiredTokens()).toMatchObject([{value: 1, time: '10:00'}]);
  },
);

it('fires in the morning for a first event of the night', async () => {
  const {hub, addSample, runSyncAt} = await startWithAlert('lowHeartRateEvent');
  await runSyncAt('2027-01-08T22:30');

  addSample(createSample(0, '2027-01-09T03:00'));
  await runSyncAt('2027-01-09T07:00');

  expect(hub.getFiredTokens()).toMatchObject([{time: '03:00'}]);
});

it('fires once for a fall at 23:55 that arrives after midnight', async () => {
  const {hub, addSample, deleteSample, runSyncAt} = await startWithAlert(
    'numberOfTimesFallen',
  );
  addSample(createSample(1, '2027-01-08T23:55'));
  await runSyncAt('2027-01-09T00:05');

  // A deletion makes the phone send yesterday's count again.
  deleteSample(addSample(createSample(1, '2027-01-08T12:00')));
  await runSyncAt('2027-01-09T00:20');

  expect(hub.getFiredTokens()).toMatchObject([{time: '23:55'}]);
});

it("does not fire in the morning for yesterday's fall", async () => {
  const {hub, addSample, runSyncAt} = await startWithAlert(
    'numberOfTimesFallen',
  );

  addSample(createSample(1, '2027-01-08T23:55'));
  await runSyncAt('2027-01-09T07:00');

  expect(hub.getFiredTokens()).toEqual([]);
});

it('does not fire for an old event that newly granted access reveals', async () => {
  const {hub, healthSource, addSample, runSyncAt} = await startWithAlert(
    'numberOfTimesFallen',
  );
  healthSource.deniedTypeIds.add('numberOfTimesFallen');
  addSample(createSample(1, '2027-01-09T09:00'));
  await runSyncAt('2027-01-09T15:00');

  healthSource.deniedTypeIds.clear();
  await runSyncAt('2027-01-09T15:15');

  expect(hub.getFiredTokens()).toEqual([]);
});

it('does not report the deletion of a fall as an update', async () => {
  const {hub, addSample, deleteSample, runSyncAt} = await startPhoneAndHub(
    'numberOfTimesFallen',
    {
      triggerId: 'value_updated',
      argumentValues: {metric: {id: 'numberOfTimesFallen'}},
    },
  );
  addSample(createSample(1, '2026-06-01T12:00'));
  const fall = addSample(createSample(1, '2027-01-09T09:00'));
  await runSyncAt('2027-01-09T09:05');

  deleteSample(fall);
  await runSyncAt('2027-01-09T09:30');

  expect(hub.getFiredTokens()).toMatchObject([{value: 1}]);
});

it('does not call the count of 0 after midnight a recent event', async () => {
  const {hub, addSample, runSyncAt} = await startPhoneAndHub(
    'numberOfTimesFallen',
  );
  addSample(createSample(1, '2026-06-01T12:00'));

  await runSyncAt('2027-01-09T00:05');

  expect(
    hub.runCard('value_is_recent', {
      metric: {id: 'numberOfTimesFallen'},
      ageMinutes: 30,
    }),
  ).toBe(false);
});
