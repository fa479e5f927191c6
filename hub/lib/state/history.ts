import {readNumber, type Metric} from '../metrics/Metric';
import {getRecordDate, isDailyRecord} from './dailyRecords';
import type {HealthRecord, HubState} from './HubState';

export const HISTORY_DAY_COUNT = 7;

/** Returns the history of `metric` after `records`, which are of its type and in time order. */
export function mergeHistory(
  state: HubState,
  metric: Metric,
  records: readonly HealthRecord[],
  today: string,
): Record<string, number> {
  const valuesByDate = new Map(Object.entries(state.history[metric.id] ?? {}));
  const previousRecord = state.records[metric.typeId];
  let lastDate = today;

  for (const record of records) {
    const date = getRecordDate(record);

    if (!isDailyRecord(record)) {
      // The last record is the health store's latest sample, so anything after it was deleted.
      lastDate = date;

      // A time zone change can move the same sample to another date.
      if (previousRecord && hasSameEnd(previousRecord, record)) {
        valuesByDate.delete(getRecordDate(previousRecord));
      }
    }

    const value = readNumber(metric, record);
    if (value === null) {
      valuesByDate.delete(date);
    } else {
      valuesByDate.set(date, value);
    }
  }

  return Object.fromEntries(
    [...valuesByDate]
      .filter(([date]) => date <= lastDate)
      .sort(([left], [right]) => (left < right ? -1 : 1))
      .slice(-HISTORY_DAY_COUNT),
  );
}

function hasSameEnd(left: HealthRecord, right: HealthRecord): boolean {
  return Date.parse(left.end) === Date.parse(right.end);
}
