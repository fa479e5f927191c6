import axios from 'axios';

import {startStandInHub} from '../../dev/hub/startStandInHub';
import {createAxiosHubClient} from '../../src/api/createAxiosHubClient';
import {requestSync} from '../../src/store/thunks/requestSync';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  createActivitySummary,
  createRawSleepSample,
  createSample,
  createWorkoutSample,
} from '../support/samples';
import {launchConnectedApp} from '../support/testApp';

// Each test goes from a health sample, through the phone's sync and HTTP, to a Flow in the hub app.

let hub;
let phone;

beforeEach(async () => {
  const services = createFakeServices(Date.parse('2027-01-08T22:30'));
  services.healthSource.addSample(
    'heartRate',
    createSample(62, '2027-01-08T22:25'),
  );
  services.healthSource.setActivitySummary(createActivitySummary('2027-01-08'));
  hub = await startStandInHub({clock: services.clock});

  // The phone accepts only HTTPS URLs, and the stand-in hub has no certificate.
  const axiosInstance = axios.create({proxy: false});
  axiosInstance.interceptors.request.use(config => ({
    ...config,
    url: hub.syncUrl,
  }));

  phone = await launchConnectedApp(
    ['sleep', 'activityRings', 'heartRate', 'workout'],
    {...services, hubClient: createAxiosHubClient(axiosInstance)},
  );
  await syncManually('2027-01-08T22:30');
});

afterEach(() => hub.close());

async function syncManually(time) {
  phone.clock.setTime(Date.parse(time));
  await phone.store.dispatch(requestSync('manual'));
  await hub.waitUntilIdle();
}

/** Saves `sample` at its end, and reports it as HealthKit's background delivery does. */
async function saveSample(typeId, sample) {
  phone.clock.setTime(sample.endMs);
  phone.healthSource.addSample(typeId, sample);
  await phone.healthSource.fireObserver(typeId);
  await hub.waitUntilIdle();
}

it('turns on the bedroom lights on waking, and not for the half night before', async () => {
  await saveSample(
    'sleep',
    createRawSleepSample('core', '2027-01-08T23:00', '2027-01-09T03:00'),
  );
  await saveSample(
    'sleep',
    createRawSleepSample('rem', '2027-01-09T03:00', '2027-01-09T06:45'),
  );

  expect(hub.firedFlows).toMatchObject([
    {triggerId: 'sleep_ended', tokens: {wakeTime: '06:45', asleepMinutes: 465}},
  ]);
});

it('starts the coffee machine at the first unlock after sleep ends', async () => {
  phone.healthSource.isLocked = true;
  await saveSample(
    'sleep',
    createRawSleepSample('core', '2027-01-08T23:00', '2027-01-09T07:00'),
  );

  phone.healthSource.isLocked = false;
  await syncManually('2027-01-09T07:12');

  expect(hub.firedFlows).toMatchObject([
    {triggerId: 'sleep_ended', timestamp: '2027-01-09T06:12:00.000Z'},
  ]);
});

it('plays a sound when all three rings close', async () => {
  phone.healthSource.setActivitySummary(
    createActivitySummary('2027-01-09', {
      activeEnergyKcal: {value: 512, goal: 500},
      standHours: {value: 12, goal: 12},
    }),
  );

  await saveSample('heartRate', createSample(88, '2027-01-09T19:00'));

  expect(hub.firedFlows).toMatchObject([
    {
      triggerId: 'all_rings_closed',
      tokens: {move: 512, exerciseMinutes: 34, standHours: 12},
    },
  ]);
});

it('alerts when the heart rate passed 120 between two syncs', async () => {
  phone.healthSource.addSample(
    'heartRate',
    createSample(141, '2027-01-09T10:05'),
  );

  await saveSample('heartRate', createSample(90, '2027-01-09T10:15'));

  expect(hub.firedFlows).toMatchObject([
    {
      triggerId: 'heart_rate_above_threshold',
      tokens: {heartRate: 141, time: '10:05'},
    },
  ]);
});

it('reports a workout once, although its first delivery fails', async () => {
  hub.setMode('404');
  await saveSample(
    'workout',
    createWorkoutSample('2027-01-09T10:00', '2027-01-09T10:31'),
  );

  hub.setMode('200');
  await syncManually('2027-01-09T10:40');
  await syncManually('2027-01-09T10:45');

  expect(hub.firedFlows).toMatchObject([
    {
      triggerId: 'workout_ended',
      tokens: {activity: 'Running', durationMinutes: 31},
    },
  ]);
});
