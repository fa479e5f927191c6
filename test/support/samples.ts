import {SLEEP_SAMPLE_STAGES} from '../../src/lib/sleep/SleepSample';

// Times are ISO 8601. Without an offset they are local, in Europe/Berlin unless the test sets a zone.

export function createSample(value, start, end = start) {
  return {value, startMs: Date.parse(start), endMs: Date.parse(end)};
}

/** Creates the input of `computeSleepSummary`. */
export function createSleepSample(stage, start, end) {
  return {stage, startMs: Date.parse(start), endMs: Date.parse(end)};
}

/** Creates a sleep sample as HealthKit stores it. */
export function createRawSleepSample(stage, start, end) {
  return createSample(SLEEP_SAMPLE_STAGES.indexOf(stage), start, end);
}

/** Creates a run, unless `rawActivity` is another `HKWorkoutActivityType`. */
export function createWorkoutSample(
  start,
  end,
  {rawActivity = 37, ...totals} = {},
) {
  const sample = createSample(rawActivity, start, end);
  const durationSeconds = (sample.endMs - sample.startMs) / 1000;

  return {...sample, workout: {durationSeconds, ...totals}};
}

/** Creates a summary whose exercise ring alone is closed. */
export function createActivitySummary(date, overrides = {}) {
  return {
    date,
    moveMode: 'activeEnergy',
    activeEnergyKcal: {value: 362, goal: 500},
    moveMinutes: {value: 0, goal: 0},
    exerciseMinutes: {value: 34, goal: 30},
    standHours: {value: 4, goal: 12},
    isPaused: false,
    ...overrides,
  };
}
