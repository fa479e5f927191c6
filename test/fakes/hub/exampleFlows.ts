import type {FlowDefinition} from './FakeFlow';

/** The triggers of the recipes in docs/automations.md, and "any workout ended". */
export const EXAMPLE_FLOWS: FlowDefinition[] = [
  {
    triggerId: 'sleep_ended',
    argumentValues: {earliestTime: '05:00', latestTime: '12:00', sleepHours: 3},
  },
  {triggerId: 'all_rings_closed', argumentValues: {}},
  {triggerId: 'heart_rate_above_threshold', argumentValues: {heartRate: 120}},
  {triggerId: 'workout_ended', argumentValues: {activity: {id: 'any'}}},
];
