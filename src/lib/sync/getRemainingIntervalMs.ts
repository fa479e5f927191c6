import {MINUTE_MS} from '../../../protocol/durations';
import {getLocalDayKey} from '../time/localTime';
import type {SyncState} from './SyncState';

/** Returns the time until the next interval sync is due; 0 if it is due. */
export function getRemainingIntervalMs(
  {lastCompleteSync, intervalMinutes}: SyncState,
  nowMs: number,
): number {
  if (lastCompleteSync?.dayKey !== getLocalDayKey(nowMs)) {
    return 0;
  }

  // The elapsed time is negative after the clock was set back.
  const elapsedMs = nowMs - lastCompleteSync.startedAtMs;
  return elapsedMs < 0
    ? 0
    : Math.max(intervalMinutes * MINUTE_MS - elapsedMs, 0);
}
