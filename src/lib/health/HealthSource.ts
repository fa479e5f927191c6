import type {Statistic} from '../../../protocol/catalog';
import type {Unsubscribe} from '../services/Unsubscribe';

export interface WorkoutTotals {
  /** Excludes pauses, so it can be shorter than the sample's interval. */
  durationSeconds: number;
  energyKcal?: number;
  distanceMeters?: number;
}

export interface HealthSample {
  startMs: number;
  endMs: number;
  /** A quantity in the query's unit, a raw category value, or a raw `HKWorkoutActivityType`. */
  value: number;
  /** Present on workouts only. */
  workout?: WorkoutTotals;
}

export interface SampleType {
  /** The HealthKit type identifier, such as `HKQuantityTypeIdentifierStepCount`. */
  identifier: string;
  /** The `HKUnit` string; present for quantity types only. */
  unit?: string;
}

export interface ChangeQuery extends SampleType {
  /** The previous page's anchor. Null, or an anchor that cannot be decoded, starts at the first sample. */
  anchor: string | null;
  /** Excludes samples that end before this instant. */
  startMs: number;
  /** The maximum of added plus deleted samples in the page. */
  limit: number;
}

export interface ChangePage {
  /** In insertion order, which is not date order. */
  addedSamples: HealthSample[];
  /** HealthKit reports neither the date nor the value of a deleted sample. */
  deletedCount: number;
  anchor: string;
}

/** Matches samples that end at or after `startMs` and start before `endMs`. */
export interface SampleQuery extends SampleType {
  startMs?: number;
  endMs: number;
  limit?: number;
}

export interface StatisticQuery extends Required<SampleType> {
  statistic: Statistic;
  startMs: number;
  endMs: number;
}

/** An inclusive range of local Gregorian dates, each `YYYY-MM-DD`. */
export interface ActivitySummaryQuery {
  startDate: string;
  endDate: string;
}

export interface GoalProgress {
  value: number;
  /** 0 if no goal is set. */
  goal: number;
}

export interface ActivitySummary {
  /** The local Gregorian date, `YYYY-MM-DD`. */
  date: string;
  moveMode: 'activeEnergy' | 'moveTime';
  activeEnergyKcal: GoalProgress;
  moveMinutes: GoalProgress;
  exerciseMinutes: GoalProgress;
  standHours: GoalProgress;
  isPaused: boolean;
}

/**
 * The queries that HealthKit answers directly. Methods reject with a `HealthError`.
 * A type whose read access was denied looks like a type without samples.
 */
export interface HealthSource {
  isAvailable(): Promise<boolean>;

  /** Returns those of `identifiers` that this iOS version has. */
  getSupportedIdentifiers(identifiers: string[]): Promise<string[]>;

  /** Shows the permission sheet for the unanswered types. The result does not reveal the answer. */
  requestReadAuthorization(identifiers: string[]): Promise<void>;

  queryChanges(query: ChangeQuery): Promise<ChangePage>;

  /** Returns samples by descending end date. */
  querySamples(query: SampleQuery): Promise<HealthSample[]>;

  /** Returns the statistic with overlapping sources merged, or null if the range has no samples. */
  queryStatistic(query: StatisticQuery): Promise<number | null>;

  /** Returns the summaries of the dates that have one, in any order. */
  queryActivitySummaries(
    query: ActivitySummaryQuery,
  ): Promise<ActivitySummary[]>;

  /** Replaces the set of types with an observer and background delivery. It persists across launches. */
  setObservedIdentifiers(identifiers: string[]): Promise<void>;

  /**
   * Calls `listener` when an observed type changes, and once for all deliveries that were pending
   * at subscription. A delivery is acknowledged to iOS when the listener's promise settles.
   */
  subscribeToDeliveries(listener: () => Promise<void>): Unsubscribe;
}
