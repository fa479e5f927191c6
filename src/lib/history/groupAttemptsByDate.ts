import type {Section} from '../format/flattenSections';
import type {SyncAttempt} from '../sync/SyncAttempt';
import {formatLocalDate} from '../time/localTime';

/** Returns a section for each local date, `YYYY-MM-DD`, in the order of `attempts`. */
export function groupAttemptsByDate(
  attempts: readonly SyncAttempt[],
): Section<string, SyncAttempt>[] {
  const attemptsByDate = new Map<string, SyncAttempt[]>();

  for (const attempt of attempts) {
    const date = formatLocalDate(attempt.startedAtMs);
    const dateAttempts = attemptsByDate.get(date) ?? [];
    dateAttempts.push(attempt);
    attemptsByDate.set(date, dateAttempts);
  }
  return Array.from(attemptsByDate, ([id, items]) => ({id, items}));
}
