import type {TypeId} from '../../protocol/catalog';
import type {SleepSummary, SyncPayload} from '../../protocol/payload';
import {getTypeMetrics} from '../metrics';
import {isMovedToPastDate, isValidOnDate} from '../state/dailyRecords';
import {mergeHistory} from '../state/history';
import type {HealthRecord, HubState} from '../state/HubState';

interface RecordUpdate extends Pick<HubState, 'records' | 'history'> {
  /** The records that became their type's current value. */
  currentRecords: HealthRecord[];
  /** The daily figures of other dates than today. */
  pastRecords: HealthRecord[];
}

function createSleepRecord(summary: SleepSummary): HealthRecord {
  const {asleepMinutes: value, bedtime: start, wakeTime: end} = summary;
  return {type: 'sleep', value, start, end, details: summary};
}

function groupRecordsByType({
  values,
  sleep,
  earlierNights = [],
}: SyncPayload): Map<TypeId, HealthRecord[]> {
  const recordsByType = new Map<TypeId, HealthRecord[]>();

  for (const value of values) {
    const records = recordsByType.get(value.type) ?? [];
    records.push(value);
    recordsByType.set(value.type, records);
  }

  if (sleep) {
    recordsByType.set(
      'sleep',
      [...earlierNights, sleep].map(createSleepRecord),
    );
  }

  return recordsByType;
}

/** Merges the payload's values into the records and the history. */
export function updateRecords(
  state: HubState,
  payload: SyncPayload,
  today: string,
): RecordUpdate {
  const records = {...state.records};
  const history = {...state.history};
  const currentRecords: HealthRecord[] = [];

  for (const [typeId, typeRecords] of groupRecordsByType(payload)) {
    for (const metric of getTypeMetrics(typeId)) {
      if (metric.valueKind === 'number') {
        history[metric.id] = mergeHistory(state, metric, typeRecords, today);
      }
    }

    const lastRecord = typeRecords.at(-1);
    const currentRecord = typeRecords.findLast(record =>
      isValidOnDate(record, today),
    );
    if (currentRecord) {
      records[typeId] = currentRecord;
      currentRecords.push(currentRecord);
    } else if (lastRecord && isMovedToPastDate(records[typeId], lastRecord)) {
      records[typeId] = lastRecord;
    }
  }

  const pastRecords = payload.values.filter(
    value => !isValidOnDate(value, today),
  );
  return {records, history, currentRecords, pastRecords};
}
