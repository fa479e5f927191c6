import {parseInterval} from '../../protocol/Interval';
import type {WorkoutValue} from '../../protocol/payload';
import type {HubState} from '../state/HubState';
import {EVENT_RETENTION_MS, isFresh, type EventContext} from './EventContext';
import type {WorkoutEndedEvent} from './HubEvent';
import {isSameOccurrence} from './isSameOccurrence';

const MAX_WORKOUT_COUNT = 100;

/**
 * Overlapping records are one workout from several sources, which can disagree on its activity.
 * Reports each activity of a fresh workout once, starting with that of its longest record.
 */
export function detectWorkoutEvents(
  workouts: readonly WorkoutValue[],
  context: EventContext,
): {events: WorkoutEndedEvent[]} & Pick<HubState, 'reportedWorkouts'> {
  const events: WorkoutEndedEvent[] = [];
  const reportedWorkouts = context.state.reportedWorkouts.filter(
    ({endMs}) => context.hubNowMs - endMs <= EVENT_RETENTION_MS,
  );
  const freshWorkouts = workouts
    .filter(({end}) => isFresh(Date.parse(end), context))
    .sort(
      (left, right) =>
        right.details.durationMinutes - left.details.durationMinutes,
    );

  for (const workout of freshWorkouts) {
    const interval = parseInterval(workout.start, workout.end);
    const earlierActivities = reportedWorkouts
      .filter(reported => isSameOccurrence(reported, interval))
      .map(reported => reported.activity);

    if (!earlierActivities.includes(workout.value)) {
      events.push({kind: 'workoutEnded', workout, earlierActivities});
      reportedWorkouts.push({...interval, activity: workout.value});
    }
  }

  events.sort(
    (left, right) =>
      Date.parse(left.workout.end) - Date.parse(right.workout.end),
  );
  return {events, reportedWorkouts: reportedWorkouts.slice(-MAX_WORKOUT_COUNT)};
}
