import fc from 'fast-check';

import {getLocalDay} from '../../src/lib/time/localTime';
import {computeExpectedValue, UNSPECIFIED} from './computeExpectedValue';
import {
  expectNoLateFlow,
  expectNoMissedWorkoutFlow,
  expectNoRepeatedFlow,
} from './flowAssertions';
import {simulateActiveMorning} from './simulateActiveMorning';
import {Simulation, TYPE_IDS} from './Simulation';
import {anySequence, STEPS} from './steps';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 80);
const SEED = Number(process.env.SEED ?? 1);
const FINAL_STEPS_DURATION_MS = 20 * 60_000;
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 500;

/** An ordinary morning, and the evenings before daylight saving time starts and ends in Berlin. */
const anyStart = fc.constantFrom(
  '2027-01-09T06:00Z',
  '2027-03-27T22:00Z',
  '2026-10-24T21:00Z',
);

/** Returns the figure that `computeExpectedValue` returns; a workout is identified by its end. */
function getHubValue({hub}, typeId) {
  const record = hub.getSnapshot().getRecord(typeId);
  return (
    record && (typeId === 'workout' ? Date.parse(record.end) : record.value)
  );
}

function expectHubEqualsHealthStore(simulation) {
  expect(simulation.state.attempts[0].result).toBe('ok');

  for (const typeId of TYPE_IDS) {
    const expected =
      typeId in simulation.state.selections
        ? computeExpectedValue(simulation, typeId)
        : null;

    // Disconnect leaves the hub's data in place.
    const mayRemain =
      expected === null && simulation.orphanedTypeIds.has(typeId);
    if (expected !== UNSPECIFIED && !mayRemain) {
      expect({[typeId]: getHubValue(simulation, typeId)}).toEqual({
        [typeId]: expected,
      });
    }
  }
}

function expectEveryWorkoutDelivered({hub, expectedWorkouts}) {
  const deliveredEndsMs = hub.acceptedPayloads
    .flatMap(payload => payload.values)
    .filter(value => value.type === 'workout')
    .map(value => Date.parse(value.end));

  expect(
    [...expectedWorkouts].filter(
      workout => !deliveredEndsMs.includes(workout.endMs),
    ),
  ).toEqual([]);
}

function expectSyncUrlOnlyInKeychain({hub, services, state}) {
  const texts = JSON.stringify([
    state,
    services.storage.exportItems(),
    hub.services.loggedErrors,
    console.warn.mock.calls.flat().map(String),
  ]);

  expect(texts).not.toContain(hub.token);
}

/** The hub is compared minutes after its last sync, which has to be on the same date. */
function skipImminentMidnight(clock) {
  const {startMs} = getLocalDay(clock.getNowMs() + FINAL_STEPS_DURATION_MS);
  clock.setTime(Math.max(clock.getNowMs(), startMs));
}

/** A full sync hides a missed change. This deletes a sample, syncs as usual, and repeats an old request. */
async function simulateLateChanges(simulation) {
  const deletedSample = simulation.samples.at(-1);
  const steps = [
    {kind: 'deleteSample', index: 0},
    {kind: 'sync', trigger: 'interval'},
    {kind: 'repeatRequest', index: 2},
  ];

  for (const step of steps) {
    await simulation.runStep(() => STEPS[step.kind].apply(simulation, step));
  }

  // An anchored query reports no change before its lower bound. The next full sync corrects that.
  const anchor = simulation.state.syncProgress.anchors[deletedSample?.typeId];
  if (anchor && deletedSample.endMs < anchor.lowerBoundMs) {
    await simulation.runCleanFullSync();
  }
}

beforeEach(() => {
  // Without redux-persist's timer, state reaches storage only where the app flushes it.
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'Date', 'nextTick', 'queueMicrotask'],
  });
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.useRealTimers());

it(
  `loses nothing and repeats nothing in ${SEQUENCE_COUNT} random sequences of changes and faults`,
  async () => {
    const property = fc.asyncProperty(
      anyStart,
      anySequence,
      async (start, sequence) => {
        jest.clearAllTimers();
        console.warn.mockClear();
        setTimeZone('Europe/Berlin');
        const simulation = new Simulation(Date.parse(start));
        await simulation.startSystem();

        for (const [stepIndex, step] of sequence.entries()) {
          await simulation.runStep(() =>
            STEPS[step.kind].apply(simulation, step, stepIndex),
          );
        }
        skipImminentMidnight(simulation.services.clock);
        await simulation.runCleanFullSync();

        expectHubEqualsHealthStore(simulation);
        expectEveryWorkoutDelivered(simulation);
        expectNoRepeatedFlow(simulation);
        expectNoLateFlow(simulation);
        expectNoMissedWorkoutFlow(simulation);
        expect(simulation.leakedTypeIds).toEqual([]);
        expectSyncUrlOnlyInKeychain(simulation);

        await simulateLateChanges(simulation);
        expectHubEqualsHealthStore(simulation);

        const triggerIds = await simulateActiveMorning(simulation);
        expect(triggerIds.sort()).toEqual([
          'all_rings_closed',
          'heart_rate_above_threshold',
          'sleep_ended',
          'step_goal_reached',
          'workout_ended',
        ]);
      },
    );

    await fc.assert(property, {numRuns: SEQUENCE_COUNT, seed: SEED});
  },
  TIMEOUT_MS,
);
