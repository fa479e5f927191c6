import {createWorkout} from '../support/payloads';
import {startHubWithFlow, startTestHub} from '../support/TestHub';

const RUN = createWorkout('running', '10:00', '10:31', {distanceKm: 5.2});
const YOGA = createWorkout('yoga', '10:31', '10:45');

it("fires with the workout's figures", async () => {
  const hub = await startTestHub();

  await hub.sendValues('10:35', RUN);

  expect(hub.getFiredTokens()).toEqual([
    {
      activity: 'Running',
      durationMinutes: 31,
      energyKcal: 0,
      distanceKm: 5.2,
      time: '10:31',
    },
  ]);
});

it('fires once for one workout from two sources', async () => {
  const hub = await startTestHub();

  await hub.sendValues('10:35', RUN);
  await hub.sendValues('10:40', createWorkout('running', '10:01', '10:33'));

  expect(hub.getFiredTriggerIds()).toEqual(['workout_ended']);
});

describe('a run that a second source saves as another activity', () => {
  const COPY = createWorkout('other', '10:01', '10:29');

  it('starts "any workout" once, with the longer record', async () => {
    const hub = await startTestHub();

    await hub.sendValues('10:35', COPY, RUN);

    expect(hub.getFiredTokens()).toMatchObject([{activity: 'Running'}]);
  });

  it('starts the Flow for running although the copy arrives first', async () => {
    const hub = await startHubWithFlow('workout_ended', {
      activity: {id: 'running'},
    });

    await hub.sendValues('10:30', COPY);
    await hub.sendValues('10:35', RUN);

    expect(hub.getFiredTokens()).toMatchObject([{activity: 'Running'}]);
  });
});

it('fires for a long workout whose first hour a second source also saved', async () => {
  const hub = await startTestHub();

  await hub.sendValues('10:45', createWorkout('walking', '08:05', '09:00'));
  await hub.sendValues('11:02', createWorkout('hiking', '08:00', '11:00'));

  expect(hub.getFiredTokens()).toMatchObject([{activity: 'Hiking'}]);
});

it('fires for each of two consecutive workouts in one request', async () => {
  const hub = await startTestHub();

  await hub.sendValues('10:50', RUN, YOGA);

  expect(hub.getFiredTokens()).toMatchObject([
    {activity: 'Running'},
    {activity: 'Yoga'},
  ]);
});

it('fires for the chosen activity only', async () => {
  const hub = await startHubWithFlow('workout_ended', {activity: {id: 'yoga'}});

  await hub.sendValues('10:50', RUN, YOGA);

  expect(hub.getFiredTokens()).toMatchObject([{activity: 'Yoga'}]);
});

it('does not fire again for a workout that a deletion makes the latest', async () => {
  const hub = await startTestHub();
  await hub.sendValues('10:50', RUN, YOGA);

  await hub.sendValues('10:55', RUN);

  expect(hub.getFiredTriggerIds()).toHaveLength(2);
});

it('only updates the values when the workout arrives hours late', async () => {
  const hub = await startTestHub();

  await hub.sendValues('15:00', RUN);

  expect(hub.getFiredTriggerIds()).toEqual([]);
  expect(hub.getValue('workout')).toBe('Running');
});
