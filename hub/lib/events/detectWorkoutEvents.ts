import {parseInterval, type Interval} from '../../protocol/Interval';
import type {WorkoutValue} from '../../protocol/payload';
import {EVENT_RETENTION_MS, isFresh, type EventContext} from './EventContext';
import type {HubEvent} from './HubEvent';
import {isSameOccurrence} from './isSameOccurrence';

const MAX_INTERVAL_COUNT = 100;

/** Reports each fresh workout that overlaps no known one, so two sources count as one workout. */
export function detectWorkoutEvents(
  workouts: readonly WorkoutValue[],
  context: EventContext,
): {events: HubEvent[]; workoutIntervals: Interval[]} {
  const knownIntervals = [...context.state.workoutIntervals];
  const events: HubEvent[] = [];

  for (const workout of workouts) {
    const interval = parseInterval(workout.start, workout.end);
    if (knownIntervals.some(known => isSameOccurrence(known, interval))) {
      continue;
    }

    knownIntervals.push(interval);
    if (isFresh(interval.endMs, context)) {
      events.push({kind: 'workoutEnded', workout});
    }
  }

  const workoutIntervals = knownIntervals
    .filter(({endMs}) => context.hubNowMs - endMs <= EVENT_RETENTION_MS)
    .sort((left, right) => left.endMs - right.endMs)
    .slice(-MAX_INTERVAL_COUNT);

  return {events, workoutIntervals};
}
