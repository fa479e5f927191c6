import {createRawSleepSample} from '../support/samples';
import {startPhoneAndHub} from './startPhoneAndHub';

let system;

beforeEach(async () => {
  system = await startPhoneAndHub('sleep');
});

/** Saves a sample and syncs at its end. */
async function syncSleep(start, end) {
  const sample = system.addSample(createRawSleepSample('core', start, end));
  await system.runSyncAt(end);
  return sample;
}

it('lists a night once whose first part was synced before midnight', async () => {
  await syncSleep('2027-01-08T20:30', '2027-01-08T23:45');

  await syncSleep('2027-01-08T23:55', '2027-01-09T05:00');

  expect(system.hub.getHistory('sleep').slice(-2)).toEqual([null, 500]);
});

it('removes an earlier night that was deleted', async () => {
  await syncSleep('2027-01-09T00:00', '2027-01-09T07:00');
  const sample = await syncSleep('2027-01-10T00:00', '2027-01-10T11:00');
  await syncSleep('2027-01-11T00:00', '2027-01-11T06:00');

  system.deleteSample(sample);
  await system.runSyncAt('2027-01-11T12:00');

  expect(system.hub.getHistory('sleep').slice(-3)).toEqual([420, null, 360]);
});
