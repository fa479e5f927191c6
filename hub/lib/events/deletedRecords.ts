import {parseInterval} from '../../protocol/Interval';
import {isDailyRecord} from '../state/dailyRecords';
import type {HealthRecord, HubState} from '../state/HubState';
import {EVENT_RETENTION_MS, type EventContext} from './EventContext';
import {isSameOccurrence} from './isSameOccurrence';

// A tracker rewrites a sample by deleting it and saving another, and a sync can run in between.

export function isSameMeasurement(
  left: HealthRecord,
  right: HealthRecord,
): boolean {
  return isSameOccurrence(
    parseInterval(left.start, left.end),
    parseInterval(right.start, right.end),
  );
}

/** Returns the deleted record that `current` rewrites, or else the stored record of its type. */
export function findReplacedRecord(
  current: HealthRecord,
  state: HubState,
): HealthRecord | undefined {
  const deletedRecord = state.deletedRecords[current.type];

  return deletedRecord && isSameMeasurement(deletedRecord, current)
    ? deletedRecord
    : state.records[current.type];
}

/** A record was deleted on the phone if an older one replaces it. */
export function updateDeletedRecords(
  currentRecords: readonly HealthRecord[],
  {state, hubNowMs}: EventContext,
): HubState['deletedRecords'] {
  const deletedRecords = Object.fromEntries(
    Object.entries(state.deletedRecords).filter(
      ([, {end}]) => hubNowMs - Date.parse(end) <= EVENT_RETENTION_MS,
    ),
  );

  for (const current of currentRecords) {
    const replaced = findReplacedRecord(current, state);
    if (!replaced || isDailyRecord(current)) {
      continue;
    }

    if (replaced === state.deletedRecords[current.type]) {
      delete deletedRecords[current.type];
    } else if (
      Date.parse(current.end) < Date.parse(replaced.end) &&
      !isSameMeasurement(replaced, current)
    ) {
      deletedRecords[current.type] = replaced;
    }
  }

  return deletedRecords;
}
