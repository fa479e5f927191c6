import {HOUR_MS, MINUTE_MS} from '../../../protocol/durations';
import type {SyncAttempt} from '../sync/SyncAttempt';

const HOUR_COUNT = 24;

export type ResultCounts = Record<SyncAttempt['result'], number>;

export interface HourBucket extends ResultCounts {
  startMs: number;
}

interface HourlyCounts {
  /** Oldest first. The last one is the current hour. */
  buckets: HourBucket[];
  totals: ResultCounts;
  /** The number of attempts in the fullest bucket. */
  peakCount: number;
}

/** Setting the minutes of a `Date` would pick the wrong one of two hours that daylight saving time repeats. */
function getHourStartMs(epochMs: number): number {
  return (
    epochMs - new Date(epochMs).getMinutes() * MINUTE_MS - (epochMs % MINUTE_MS)
  );
}

/** Counts the results of the current local hour and the 23 before it. */
export function countAttemptsByHour(
  attempts: readonly SyncAttempt[],
  nowMs: number,
): HourlyCounts {
  const firstStartMs = getHourStartMs(nowMs) - (HOUR_COUNT - 1) * HOUR_MS;
  const totals = {ok: 0, failed: 0, skipped: 0};
  const buckets = Array.from({length: HOUR_COUNT}, (_, index) => ({
    startMs: firstStartMs + index * HOUR_MS,
    ...totals,
  }));

  for (const {startedAtMs, result} of attempts) {
    const bucket = buckets[Math.floor((startedAtMs - firstStartMs) / HOUR_MS)];
    if (bucket) {
      bucket[result]++;
      totals[result]++;
    }
  }

  const peakCount = Math.max(
    ...buckets.map(({ok, failed, skipped}) => ok + failed + skipped),
  );
  return {buckets, totals, peakCount};
}
