import {getDataType, isDailyType} from '../../protocol/catalog';
import {getLocalDate} from '../../protocol/timestamps';
import type {HealthRecord} from './HubState';

export function isDailyRecord(record: HealthRecord): boolean {
  return isDailyType(getDataType(record.type));
}

/** Returns the local date that `record` belongs to. */
export function getRecordDate(record: HealthRecord): string {
  return getLocalDate(isDailyRecord(record) ? record.start : record.end);
}

/** A daily record is valid on its own date only; any other stays valid until it is replaced. */
export function isValidOnDate(record: HealthRecord, date: string): boolean {
  return !isDailyRecord(record) || getLocalDate(record.start) === date;
}

/** Whether travel has moved every sample of a daily average or extreme to the date of `pastRecord`. */
export function isMovedToPastDate(
  record: HealthRecord | undefined,
  pastRecord: HealthRecord,
): boolean {
  const {aggregation} = getDataType(pastRecord.type);
  if (!record || aggregation === 'sum' || aggregation === 'latest') {
    return false;
  }
  return (
    Date.parse(record.end) <= Date.parse(pastRecord.end) &&
    getRecordDate(record) > getRecordDate(pastRecord)
  );
}

/** Returns what `record` means on `date`. Another date's total is 0, and its statistic is null. */
export function getRecordOnDate(
  record: HealthRecord,
  date: string,
): HealthRecord | null {
  if (isValidOnDate(record, date)) {
    return record;
  }

  if (record.type === 'activityRings') {
    const {move, exercise, stand} = record.details;
    const details = {
      move: {...move, value: 0},
      exercise: {...exercise, value: 0},
      stand: {...stand, value: 0},
    };
    return {...record, value: 0, details};
  }

  const isTotal = getDataType(record.type).aggregation === 'sum';
  return isTotal && record.type !== 'workout' ? {...record, value: 0} : null;
}
