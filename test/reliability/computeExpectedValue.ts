import dayjs from 'dayjs';

import {computeSleepSummary} from '../../src/lib/sleep/computeSleepSummary';

const HOUR_MS = 3_600_000;

/** The hub keeps the last night that it received when the phone has no recent one. */
export const UNSPECIFIED = Symbol('unspecified');

function computeExpectedSleep(samples, nowMs) {
  const recentSamples = samples.filter(
    sample => sample.endMs >= nowMs - 72 * HOUR_MS,
  );
  const summary = computeSleepSummary(
    recentSamples.map(sample => ({...sample, stage: 'core'})),
  );
  const isRecent =
    summary !== null && nowMs - Date.parse(summary.wakeTime) <= 48 * HOUR_MS;

  return isRecent ? summary.asleepMinutes : UNSPECIFIED;
}

function computeExpectedRings(activitySummaries, now) {
  const recentDates = Array.from({length: 8}, (_, dayCount) =>
    now.subtract(dayCount, 'day').format('YYYY-MM-DD'),
  );
  if (!recentDates.some(date => activitySummaries.has(date))) {
    return null;
  }
  return activitySummaries.get(recentDates[0])?.closedCount ?? 0;
}

/** Derives a type's current value from the simulation's own record of the health store; null if it has none. */
export function computeExpectedValue(simulation, typeId) {
  const now = dayjs(simulation.services.clock.getNowMs());
  if (typeId === 'activityRings') {
    return computeExpectedRings(simulation.activitySummaries, now);
  }

  const samples = simulation.samples
    .filter(sample => sample.typeId === typeId)
    .sort((first, second) => first.endMs - second.endMs);
  if (samples.length === 0) {
    return null;
  }

  const todayValues = samples
    .filter(sample => now.isSame(sample.endMs, 'day'))
    .map(sample => sample.value);
  switch (typeId) {
    case 'stepCount':
      return todayValues.reduce((total, value) => total + value, 0);
    case 'uvExposure':
      return todayValues.length > 0 ? Math.max(...todayValues) : null;
    case 'sleep':
      return computeExpectedSleep(samples, now.valueOf());
    case 'workout':
      return samples.at(-1).endMs;
    default:
      return samples.at(-1).value;
  }
}
