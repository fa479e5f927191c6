import {parseStoredState} from '../../hub/lib/state/HubState';
import stateV1 from '../fixtures/hub-state-v1.json';
import {createFullPayload} from './support/createFullPayload';
import {createSteps, createWorkout} from './support/payloads';
import {startTestHub} from './support/TestHub';

async function startHubWithState(state) {
  const hub = await startTestHub();
  hub.clock.setTime(Date.parse('2027-01-09T08:10:00+01:00'));
  await hub.device.setStoreValue('state', state);
  await hub.restart();
  return hub;
}

describe('format version 1', () => {
  it('opens whole', () => {
    expect(parseStoredState(stateV1)).toEqual(stateV1);
  });

  it('restores its values', async () => {
    const hub = await startHubWithState(stateV1);

    expect(Object.fromEntries(hub.device.capabilities)).toMatchObject({
      health_stepCount: 6418,
      health_heartRate: 140,
      health_headache: 'Mild',
      health_activityRings_move: 72,
      health_sleep: 480,
      health_workout_distanceKm: 5.2,
    });
  });

  it('remembers what has fired', async () => {
    const hub = await startHubWithState(stateV1);

    await hub.sendValues('08:15', createWorkout('running', '07:20', '07:55'));

    expect(hub.getFiredTriggerIds()).toEqual([]);
  });
});

describe.each([
  {name: 'newer', state: {...stateV1, formatVersion: 2}},
  {name: 'damaged', state: {...stateV1, records: 'damaged'}},
])('a $name state', ({state}) => {
  it('is not overwritten by a request', async () => {
    const hub = await startHubWithState(state);

    await expect(hub.sendValues('09:00')).rejects.toMatchObject({
      statusCode: 503,
    });

    expect(hub.device.getStoreValue('state')).toEqual(state);
  });

  it('is reported on the device', async () => {
    const hub = await startHubWithState(state);

    expect(hub.device.warning).toContain('cannot be read');
  });

  it('is replaced when the user erases the health data', async () => {
    const hub = await startHubWithState(state);

    await hub.healthDevice.eraseHealthData();
    await hub.sendValues('09:00', createSteps(7000, '08:55'));

    expect(hub.getValue('stepCount')).toBe(7000);
  });
});

describe('with every type for a month', () => {
  let hub;

  beforeAll(async () => {
    hub = await startTestHub();
    hub.device.storeWriteCount = 0;

    for (let day = 1; day <= 30; day += 1) {
      const date = `2027-01-${String(day).padStart(2, '0')}`;
      await hub.postPayload(createFullPayload(date, 12_345.67 + day));
    }
  });

  it('writes the store once per request', () => {
    expect(hub.device.storeWriteCount).toBe(30);
  });

  it('keeps the state under 128 KB', () => {
    const json = JSON.stringify(hub.device.getStoreValue('state'));

    expect(Buffer.byteLength(json)).toBeLessThan(128_000);
  });
});
