import {isTypeId} from '../../protocol/catalog';
import {getTypeMetrics} from '../metrics';
import type {HubState} from '../state/HubState';

/** Removes the records and history of `typeIds`. Unknown ids are ignored. */
export function clearTypes(
  state: HubState,
  typeIds: readonly string[],
): HubState {
  const records = {...state.records};
  const deletedRecords = {...state.deletedRecords};
  const history = {...state.history};

  for (const typeId of typeIds.filter(isTypeId)) {
    delete records[typeId];
    delete deletedRecords[typeId];
    for (const metric of getTypeMetrics(typeId)) {
      delete history[metric.id];
    }
  }

  return {...state, records, deletedRecords, history};
}
