import {FakeDevice} from '../../fakes/hub/FakeDevice';
import {
  CLOSED_RINGS,
  createHeartRate,
  createPayload,
  createRings,
  createSleep,
  createTimestamp,
  createWorkout,
} from '../support/payloads';
import {startTestHub} from '../support/TestHub';

const BASELINE_PAYLOAD = createPayload('06:00', [
  createHeartRate(60, '06:00'),
  createRings({}, '06:00'),
]);
const EVENT_PAYLOAD = createPayload(
  '08:00',
  [
    createHeartRate(140, '07:55'),
    createRings(CLOSED_RINGS, '08:00'),
    createWorkout('running', '07:20', '07:55'),
  ],
  {sleep: createSleep('07:00')},
);
const RESENT_PAYLOAD = {...EVENT_PAYLOAD, sentAt: createTimestamp('08:05')};

const EACH_TRIGGER_ONCE = [
  'sleep_ended',
  'heart_rate_above_threshold',
  'workout_ended',
  'all_rings_closed',
];

let hub;

beforeEach(async () => {
  hub = await startTestHub();
  await hub.postPayload(BASELINE_PAYLOAD);
});

it('fires nothing for a replayed request', async () => {
  await hub.postPayload(EVENT_PAYLOAD);
  await hub.postPayload(EVENT_PAYLOAD);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

it('fires nothing for values that a later sync sends again', async () => {
  await hub.postPayload(EVENT_PAYLOAD);
  await hub.postPayload(RESENT_PAYLOAD);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

it('fires once for two copies of a request that arrive together', async () => {
  await Promise.all([
    hub.postPayload(EVENT_PAYLOAD),
    hub.postPayload(EVENT_PAYLOAD),
  ]);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

it('fires nothing again after a restart', async () => {
  await hub.postPayload(EVENT_PAYLOAD);

  await hub.restart();
  await hub.postPayload(RESENT_PAYLOAD);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

it('fires nothing again after an out-of-order request', async () => {
  await hub.postPayload(EVENT_PAYLOAD);

  await expect(hub.postBody(BASELINE_PAYLOAD)).rejects.toThrow(
    'outdated_request',
  );
  await hub.postPayload(RESENT_PAYLOAD);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

it('fires nothing again after the types are switched off and on', async () => {
  await hub.postPayload(EVENT_PAYLOAD);

  await hub.clearTypes(
    '08:02',
    'heartRate',
    'activityRings',
    'workout',
    'sleep',
  );
  await hub.postPayload(RESENT_PAYLOAD);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

it('fires once when the store write fails and the phone retries', async () => {
  hub.device.storeError = new Error('Store is full');
  await expect(hub.postPayload(EVENT_PAYLOAD)).rejects.toThrow('Store is full');

  hub.device.storeError = null;
  await hub.postPayload(EVENT_PAYLOAD);

  expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
});

describe("after a second person's sync", () => {
  beforeEach(async () => {
    const device = new FakeDevice(hub.services.flow, 'second', 'Second person');
    await hub.app.startDevice(device);
    hub.clock.setTime(Date.parse(EVENT_PAYLOAD.sentAt));

    await hub.postBody(EVENT_PAYLOAD, device.getStoreValue('syncToken'));
  });

  it("fires none of the first person's Flows", () => {
    expect(hub.getFiredTriggerIds()).toEqual([]);
  });

  it("still fires for the first person's simultaneous events", async () => {
    await hub.postPayload(EVENT_PAYLOAD);

    expect(hub.getFiredTriggerIds()).toEqual(EACH_TRIGGER_ONCE);
  });
});
