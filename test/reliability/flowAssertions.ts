import {MINUTE_MS} from '../../protocol/durations';
import {hasOverlap, parseInterval} from '../../protocol/Interval';

const MAX_EVENT_AGE_MS = 90 * MINUTE_MS;

/** Returns when the event of a fired Flow happened; null for a daily goal. */
function getEventInterval({triggerId, event}) {
  switch (triggerId) {
    case 'sleep_ended':
      return parseInterval(event.summary.bedtime, event.summary.wakeTime);
    case 'workout_ended':
      return parseInterval(event.workout.start, event.workout.end);
    case 'heart_rate_above_threshold':
      return parseInterval(event.timestamp, event.timestamp);
    default:
      return null;
  }
}

function isSameEvent(first, second) {
  if (first.triggerId !== second.triggerId) {
    return false;
  }

  const [firstInterval, secondInterval] = [first, second].map(getEventInterval);
  return firstInterval
    ? firstInterval.endMs === secondInterval.endMs ||
        hasOverlap(firstInterval, secondInterval)
    : first.date === second.date;
}

export function expectNoRepeatedFlow({hub: {firedFlows}}) {
  const repeatedFlows = firedFlows.filter((flow, index) =>
    firedFlows.slice(0, index).some(earlier => isSameEvent(earlier, flow)),
  );

  expect(repeatedFlows).toEqual([]);
}

export function expectNoLateFlow({hub: {firedFlows}}) {
  const lateFlows = firedFlows.filter(flow => {
    const interval = getEventInterval(flow);
    return interval && flow.firedAtMs - interval.endMs > MAX_EVENT_AGE_MS;
  });

  expect(lateFlows).toEqual([]);
}

/** Each workout that the hub accepted in time, and that overlaps no other, has started its Flow. */
export function expectNoMissedWorkoutFlow({hub}) {
  const arrivals = hub.acceptedPayloads.flatMap(({values, acceptedAtMs}) =>
    values
      .filter(value => value.type === 'workout')
      .map(({start, end}) => ({...parseInterval(start, end), acceptedAtMs})),
  );
  const firedEndsMs = hub.firedFlows
    .filter(flow => flow.triggerId === 'workout_ended')
    .map(flow => getEventInterval(flow).endMs);

  const missedWorkouts = arrivals.filter(
    workout =>
      workout.acceptedAtMs - workout.endMs <= MAX_EVENT_AGE_MS &&
      !arrivals.some(
        other => other.endMs !== workout.endMs && hasOverlap(other, workout),
      ) &&
      !firedEndsMs.includes(workout.endMs),
  );

  expect(missedWorkouts).toEqual([]);
}
