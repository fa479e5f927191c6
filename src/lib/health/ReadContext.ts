import type {SyncValue} from '../../../protocol/payload';
import {getLocalDay, type LocalDay} from '../time/localTime';
import type {HealthSample, HealthSource} from './HealthSource';

/** How far back the figure of an earlier date is still sent. */
const PAST_DAY_COUNT = 7;

/** What the reads of one sync share. */
export interface ReadContext {
  healthSource: HealthSource;
  nowMs: number;
  today: LocalDay;
  /** The past days whose figures can be sent, oldest first, followed by `today`. */
  recentDays: LocalDay[];
}

/** Where the read of one type starts. */
export interface ReadPosition {
  /** Null if the type is newly enabled or had no data. */
  anchor: string | null;
  /** The anchored query's lower date bound. */
  lowerBoundMs: number;
  /** Whether to read the current value even if nothing changed. */
  isFullRead: boolean;
  previousValue: SyncValue | undefined;
}

/** What a reader knows of a type that has samples, and that changed or is due for a full read. */
export interface SampleChanges extends Omit<ReadPosition, 'anchor'> {
  addedSamples: HealthSample[];
  hasDeletions: boolean;
  /** The sample with the latest end date, which need not be among `addedSamples`. */
  latestSample: HealthSample;
}

export function createReadContext(
  healthSource: HealthSource,
  nowMs: number,
): ReadContext {
  const today = getLocalDay(nowMs);
  const pastDays = Array.from({length: PAST_DAY_COUNT}, (_, index) =>
    getLocalDay(nowMs, index - PAST_DAY_COUNT),
  );

  return {healthSource, nowMs, today, recentDays: [...pastDays, today]};
}
