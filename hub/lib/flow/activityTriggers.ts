import {RING_IDS, type RingId} from '../../protocol/payload';
import type {HubEvent, ThresholdEvent} from '../events/HubEvent';
import {getRingMetricId} from '../metrics/ringMetrics';
import {ANY_OPTION_ID} from './FlowArguments';
import {defineTriggerCard} from './FlowCard';
import {reachesGoal, selectThresholdEvent} from './thresholds';

const CLOSED_RING_PERCENT = 100;

function selectRingClosure(
  event: HubEvent,
): (ThresholdEvent & {ringId: RingId}) | null {
  if (event.kind !== 'valueRose' || !reachesGoal(event, CLOSED_RING_PERCENT)) {
    return null;
  }

  const ringId = RING_IDS.find(id => getRingMetricId(id) === event.metricId);
  return ringId ? {...event, ringId} : null;
}

export const ACTIVITY_TRIGGERS = [
  defineTriggerCard({
    id: 'all_rings_closed',
    argumentNames: [],
    tokenTypes: {
      move: 'number',
      exerciseMinutes: 'number',
      standHours: 'number',
    },
    selectEvent(event) {
      const rise = selectThresholdEvent(event, 'valueRose', 'activityRings');
      return rise && reachesGoal(rise, RING_IDS.length) ? rise : null;
    },
    createTokens(_, {snapshot}) {
      const rings = snapshot.getRings()?.details;
      return {
        move: rings?.move.value ?? 0,
        exerciseMinutes: rings?.exercise.value ?? 0,
        standHours: rings?.stand.value ?? 0,
      };
    },
  }),

  defineTriggerCard({
    id: 'ring_closed',
    argumentNames: ['ring'],
    tokenTypes: {ring: 'string', value: 'number', goal: 'number'},
    selectEvent: selectRingClosure,
    createTokens({ringId}, {snapshot, localizer}) {
      const ring = snapshot.getRings()?.details[ringId];
      return {
        ring: localizer.labels.getRingName(ringId),
        value: ring?.value ?? 0,
        goal: ring?.goal ?? 0,
      };
    },
    matchesFlow: ({ringId}, flowArguments) =>
      [ANY_OPTION_ID, ringId].includes(flowArguments.getDropdownId('ring')),
  }),

  defineTriggerCard({
    id: 'step_goal_reached',
    argumentNames: ['steps'],
    tokenTypes: {steps: 'number'},
    selectEvent: event => selectThresholdEvent(event, 'valueRose', 'stepCount'),
    createTokens: event => ({steps: event.value}),
    matchesFlow: (event, flowArguments) =>
      reachesGoal(event, flowArguments.getNumber('steps')),
  }),

  defineTriggerCard({
    id: 'workout_ended',
    argumentNames: ['activity'],
    tokenTypes: {
      activity: 'string',
      durationMinutes: 'number',
      energyKcal: 'number',
      distanceKm: 'number',
      time: 'string',
    },
    selectEvent: event => (event.kind === 'workoutEnded' ? event : null),
    // Homey refuses a trigger whose token is null, so a figure that was not recorded is 0.
    createTokens: ({workout}, {localizer}) => ({
      activity: localizer.labels.getValueName('workout', workout.value),
      durationMinutes: workout.details.durationMinutes,
      energyKcal: workout.details.energyKcal ?? 0,
      distanceKm: workout.details.distanceKm ?? 0,
      time: localizer.formatTimestamp(workout.end, 'time'),
    }),
    matchesFlow({workout, earlierActivities}, flowArguments) {
      const activity = flowArguments.getAutocompleteId('activity');
      return activity === ANY_OPTION_ID
        ? earlierActivities.length === 0
        : activity === workout.value;
    },
  }),
];
