import {isSameMeasurement} from '../events/deletedRecords';
import {readNumber, type Metric} from '../metrics/Metric';
import {getRecordDate, isDailyRecord} from './dailyRecords';
import type {HealthRecord, HubState} from './HubState';

export const HISTORY_DAY_COUNT = 7;

/** A time zone change can move a sample to another date, and more sleep can move a night. */
function isReplacement(record: HealthRecord, previous: HealthRecord): boolean {
  return record.type === 'sleep'
    ? isSameMeasurement(previous, record)
    : Date.parse(previous.end) === Date.parse(record.end);
}

/** Removes the values of the samples that `samples` show to be deleted or moved. */
function removeOutdatedValues(
  valuesByDate: Map<string, number>,
  samples: readonly HealthRecord[],
  previous: HealthRecord | undefined,
): void {
  // A request has every night since its first. Of another type, it ends with the latest sample.
  const boundary = samples[0]?.type === 'sleep' ? samples[0] : samples.at(-1);
  if (!boundary) {
    return;
  }

  const boundaryDate = getRecordDate(boundary);
  for (const date of valuesByDate.keys()) {
    if (date > boundaryDate) {
      valuesByDate.delete(date);
    }
  }

  if (previous && samples.some(sample => isReplacement(sample, previous))) {
    valuesByDate.delete(getRecordDate(previous));
  }
}

/** Returns the history of `metric` after `records`, which are of its type and in time order. */
export function mergeHistory(
  state: HubState,
  metric: Metric,
  records: readonly HealthRecord[],
  today: string,
): Record<string, number> {
  const valuesByDate = new Map(Object.entries(state.history[metric.id] ?? {}));
  const samples = records.filter(record => !isDailyRecord(record));
  removeOutdatedValues(valuesByDate, samples, state.records[metric.typeId]);

  for (const record of records) {
    const date = getRecordDate(record);
    const value = readNumber(metric, record);
    if (value === null) {
      valuesByDate.delete(date);
    } else {
      valuesByDate.set(date, value);
    }
  }

  return Object.fromEntries(
    [...valuesByDate]
      .filter(([date]) => date <= today)
      .sort(([left], [right]) => (left < right ? -1 : 1))
      .slice(-HISTORY_DAY_COUNT),
  );
}
