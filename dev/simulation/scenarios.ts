import dayjs from 'dayjs';

import type {TypeId} from '../../protocol/catalog';
import {MINUTE_MS} from '../../protocol/durations';
import type {SampleEntry} from '../health/HealthEntry';
import {computeActivitySummary} from './computeActivitySummary';
import {createEntry} from './createEntry';
import type {SimulatedHealth} from './SimulatedHealth';
import {simulateRun} from './simulateRun';

const EXERCISE_DURATION_MS = 30 * MINUTE_MS;

/** Longer than the hub's heart rate cooldown, and than a run. */
const COOLDOWN_MS = 35 * MINUTE_MS;

/** The stand ring is closed by this hour. */
const EVENING_HOUR = 21;

/** The time to skip to, and the samples to add at that time. */
interface ScenarioEvent {
  timeMs: number;
  entries: SampleEntry[];
}

export interface Scenario {
  /** The example Flow that the event fires. */
  triggerId: string;
  /** The type that has to be shared. */
  typeId: TypeId;
  createEvent(knownEntries: SampleEntry[], earliestMs: number): ScenarioEvent;
}

/** Returns the first instant from `earliestMs` on that is outside `entries` and the cooldown after each. */
function findTimeAfterCooldownMs(
  entries: SampleEntry[],
  earliestMs: number,
): number {
  let timeMs = earliestMs;
  for (const entry of entries.toSorted(
    (first, second) => first.startMs - second.startMs,
  )) {
    if (entry.startMs <= timeMs) {
      timeMs = Math.max(timeMs, entry.endMs + COOLDOWN_MS);
    }
  }
  return timeMs;
}

export const WAKE_UP_SCENARIO: Scenario = {
  triggerId: 'sleep_ended',
  typeId: 'sleep',
  createEvent(knownEntries, earliestMs) {
    const wakeTimesMs = knownEntries
      .filter(
        entry => entry.typeId === 'sleep' && entry.savedAtMs >= earliestMs,
      )
      .map(entry => entry.savedAtMs);

    return {timeMs: Math.min(...wakeTimesMs), entries: []};
  },
};

export const CLOSE_RINGS_SCENARIO: Scenario = {
  triggerId: 'all_rings_closed',
  typeId: 'activityRings',
  createEvent(knownEntries, earliestMs) {
    const {activeEnergyKcal, exerciseMinutes, standHours} =
      computeActivitySummary(knownEntries, earliestMs);
    const areRingsClosed = [
      activeEnergyKcal,
      exerciseMinutes,
      standHours,
    ].every(({value, goal}) => value >= goal);

    const evening = dayjs(earliestMs)
      .add(areRingsClosed ? 1 : 0, 'day')
      .hour(EVENING_HOUR)
      .startOf('hour');
    const timeMs = Math.max(earliestMs, evening.valueOf());
    const walk = {startMs: timeMs - EXERCISE_DURATION_MS, endMs: timeMs};

    return {
      timeMs,
      entries: [
        createEntry('stepCount', 3900, walk),
        createEntry('activeEnergyBurned', 260, walk),
        createEntry('appleExerciseTime', 30, walk),
      ],
    };
  },
};

export const HIGH_HEART_RATE_SCENARIO: Scenario = {
  triggerId: 'heart_rate_above_threshold',
  typeId: 'heartRate',
  createEvent(knownEntries, earliestMs) {
    const peaks = knownEntries.filter(
      entry => entry.typeId === 'heartRate' && entry.value > 120,
    );
    const timeMs = findTimeAfterCooldownMs(peaks, earliestMs);

    return {timeMs, entries: [createEntry('heartRate', 142, timeMs)]};
  },
};

export const FINISH_RUN_SCENARIO: Scenario = {
  triggerId: 'workout_ended',
  typeId: 'workout',
  createEvent(knownEntries, earliestMs) {
    const workouts = knownEntries.filter(entry => entry.typeId === 'workout');
    const timeMs = findTimeAfterCooldownMs(
      workouts,
      earliestMs + EXERCISE_DURATION_MS,
    );

    // A simulated run that ends in the meantime is the event.
    const simulatedRun = workouts.find(
      ({endMs}) => endMs >= earliestMs && endMs <= timeMs,
    );
    if (simulatedRun) {
      return {timeMs: simulatedRun.endMs, entries: []};
    }

    const run = {startMs: timeMs - EXERCISE_DURATION_MS, endMs: timeMs};
    return {timeMs, entries: simulateRun(run)};
  },
};

/**
 * Returns the scenario's next event that the hub treats as new: it fires once per night, date or
 * workout. The event is at least a minute away, so it follows every sample that was sent.
 */
export function planScenarioEvent(
  scenario: Scenario,
  health: SimulatedHealth,
  nowMs: number,
): ScenarioEvent {
  return scenario.createEvent(health.getKnownEntries(nowMs), nowMs + MINUTE_MS);
}
