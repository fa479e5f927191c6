import type {SleepSummary, WorkoutValue} from '../../protocol/payload';
import type {MetricValue} from '../metrics/Metric';
import type {HubState, WakeUp} from '../state/HubState';

/** A change that crosses every threshold between `baseline` and `value`. */
export interface ValueChange {
  baseline: number;
  value: number;
}

export interface ThresholdEvent extends ValueChange {
  kind: 'valueRose' | 'valueFell';
  metricId: string;
  timestamp: string;
  /** The changes in the same direction that the same request already reported. */
  earlierChanges: ValueChange[];
}

export interface ValueUpdatedEvent {
  kind: 'valueUpdated';
  metricId: string;
  value: MetricValue;
  timestamp: string;
}

export interface WorkoutEndedEvent {
  kind: 'workoutEnded';
  workout: WorkoutValue;
  /** The activities under which other sources' records of this workout were already reported. */
  earlierActivities: string[];
}

/** Something that happened. Each Flow's arguments decide whether it starts that Flow. */
export type HubEvent =
  | ThresholdEvent
  | ValueUpdatedEvent
  | WorkoutEndedEvent
  | {kind: 'wokeUp'; summary: SleepSummary; earlierWakeUps: WakeUp[]}
  | {kind: 'sleepUpdated'; summary: SleepSummary}
  | {kind: 'silenceGrew'; previousHours: number; hours: number}
  | {kind: 'dataResumed'; hours: number};

export interface StateTransition {
  state: HubState;
  events: HubEvent[];
}
