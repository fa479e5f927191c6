import {
  CLOSED_RINGS,
  createDailyValue,
  createHeartRate,
  createPayload,
  createRings,
  createSleep,
  createSteps,
  createWorkout,
} from './support/payloads';
import {startTestHub} from './support/TestHub';

let hub;

beforeEach(async () => {
  hub = await startTestHub();
});

function getHealthCapabilities() {
  return Object.fromEntries(
    [...hub.device.capabilities].filter(([id]) => id.startsWith('health_')),
  );
}

it('adds a capability on its first value, and no other', async () => {
  await hub.sendValues('10:00', createSteps(6418, '09:31'));

  expect(getHealthCapabilities()).toEqual({health_stepCount: 6418});
});

it('gives each part of a night its own capability', async () => {
  await hub.sendSleep('07:20', {...createSleep('07:00'), inBedMinutes: 525});

  expect(getHealthCapabilities()).toEqual({
    health_sleep: 480,
    health_sleep_inBed: 525,
    health_sleep_awake: 0,
    health_sleep_bedtime: '23:00',
    health_sleep_wakeTime: '07:00',
    health_sleep_deep: 0,
    health_sleep_core: 480,
    health_sleep_rem: 0,
    health_sleep_unspecified: 0,
  });
});

it('shows unrecorded time in bed as no value', async () => {
  await hub.sendSleep('07:20', createSleep('07:00'));

  expect(hub.getValue('sleep_inBed')).toBeNull();
});

it("shows each ring's progress in percent", async () => {
  await hub.sendValues(
    '10:00',
    createRings({move: 362, exercise: 34, stand: 4}, '10:00'),
  );

  expect(getHealthCapabilities()).toEqual({
    health_activityRings: 1,
    health_activityRings_move: 72,
    health_activityRings_exercise: 113,
    health_activityRings_stand: 33,
  });
});

it("does not keep an earlier workout's distance", async () => {
  await hub.sendValues(
    '09:00',
    createWorkout('running', '08:00', '08:30', {distanceKm: 5}),
  );

  await hub.sendValues('10:00', createWorkout('yoga', '09:10', '09:55'));

  expect(getHealthCapabilities()).toEqual({
    health_workout: 'Yoga',
    health_workout_durationMinutes: 45,
    health_workout_distanceKm: null,
  });
});

it('keeps the capability of a cleared type, without a value', async () => {
  await hub.sendValues('10:00', createSteps(6418, '09:31'));

  await hub.clearTypes('10:05', 'stepCount', 'typeOfANewerRelease');

  expect(getHealthCapabilities()).toEqual({health_stepCount: null});
});

it('restores capabilities from the state at startup', async () => {
  await hub.sendValues('10:00', createSteps(6418, '09:31'));
  await hub.device.removeCapability('health_stepCount');

  await hub.restart();

  expect(hub.getValue('stepCount')).toBe(6418);
});

it('replies without waiting for a capability to be added', async () => {
  jest
    .spyOn(hub.device, 'addCapability')
    .mockReturnValue(new Promise(() => {}));
  const payload = createPayload('10:00', [createSteps(6418, '09:31')]);

  const reply = await hub.app.receiveRequest(hub.getToken(), payload);

  expect(reply).toEqual({ok: true, droppedCount: 0});
});

it('sets the other capabilities when one fails', async () => {
  jest
    .spyOn(hub.device, 'addCapability')
    .mockRejectedValueOnce(new Error('Timeout'));

  await hub.sendValues(
    '10:00',
    createSteps(6418, '09:31'),
    createHeartRate(72, '09:58'),
  );

  expect(getHealthCapabilities()).toEqual({health_heartRate: 72});
});

it('sets capabilities before it starts a Flow', async () => {
  const valuesSeenByFlows = [];
  hub.services.flow.subscribe(() =>
    valuesSeenByFlows.push(hub.getValue('sleep')),
  );

  await hub.sendSleep('07:05', createSleep('07:00'));

  expect(valuesSeenByFlows).toEqual([480]);
});

describe('while the phone is silent', () => {
  beforeEach(() =>
    hub.sendValues(
      '22:20',
      createSteps(9000, '22:00'),
      createRings(CLOSED_RINGS, '22:20'),
      createDailyValue('headphoneAudioExposure', 71, '21:00'),
      createHeartRate(60, '22:15'),
    ),
  );

  it("keeps a total until the phone's midnight", async () => {
    await hub.advanceClockTo('23:59');

    expect(hub.getValue('stepCount')).toBe(9000);
  });

  it("resets the daily values at the phone's midnight", async () => {
    await hub.advanceClockTo('2027-01-10T00:00');

    expect(getHealthCapabilities()).toEqual({
      health_stepCount: 0,
      health_activityRings: 0,
      health_activityRings_move: 0,
      health_activityRings_exercise: 0,
      health_activityRings_stand: 0,
      health_headphoneAudioExposure: null,
      health_heartRate: 60,
    });
  });
});
