import {isTypeId, type TypeId} from '../../protocol/catalog';
import type {SyncPayload} from '../../protocol/payload';
import {getTypeMetrics} from '../metrics';
import {getRecordDate, isDailyRecord, mergeHistory} from '../state/history';
import type {HealthRecord, HubState} from '../state/HubState';

function groupRecordsByType({
  values,
  sleep,
}: SyncPayload): Map<TypeId, HealthRecord[]> {
  const recordsByType = new Map<TypeId, HealthRecord[]>();

  for (const value of values) {
    const records = recordsByType.get(value.type) ?? [];
    records.push(value);
    recordsByType.set(value.type, records);
  }

  if (sleep) {
    const {asleepMinutes: value, bedtime: start, wakeTime: end} = sleep;
    recordsByType.set('sleep', [
      {type: 'sleep', value, start, end, details: sleep},
    ]);
  }

  return recordsByType;
}

/** Removes the records and history of `typeIds`. Unknown ids are ignored. */
export function clearTypes(
  state: HubState,
  typeIds: readonly string[],
): HubState {
  const records = {...state.records};
  const history = {...state.history};

  for (const typeId of typeIds.filter(isTypeId)) {
    delete records[typeId];
    for (const metric of getTypeMetrics(typeId)) {
      delete history[metric.id];
    }
  }

  return {...state, records, history};
}

/** Merges the payload's values. `currentRecords` lists those that became their type's current value. */
export function updateRecords(
  state: HubState,
  payload: SyncPayload,
  today: string,
): Pick<HubState, 'records' | 'history'> & {currentRecords: HealthRecord[]} {
  const records = {...state.records};
  const history = {...state.history};
  const currentRecords: HealthRecord[] = [];

  for (const [typeId, typeRecords] of groupRecordsByType(payload)) {
    for (const metric of getTypeMetrics(typeId)) {
      if (metric.valueKind === 'number') {
        history[metric.id] = mergeHistory(state, metric, typeRecords, today);
      }
    }

    const currentRecord = typeRecords.findLast(
      record => !isDailyRecord(record) || getRecordDate(record) === today,
    );
    if (currentRecord) {
      records[typeId] = currentRecord;
      currentRecords.push(currentRecord);
    }
  }

  return {records, history, currentRecords};
}
