import type {TypeId} from '../../../protocol/catalog';
import type {SleepSummary, SyncValue} from '../../../protocol/payload';
import type {Section} from '../format/flattenSections';

export type ValueSectionId = 'sent' | 'unsent';

interface LatestValues {
  values: Partial<Record<TypeId, SyncValue>>;
  sleep: SleepSummary | null;
}

/** Sent values come newest first. A sent night and sent rings are omitted, because each has its own card. */
export function groupTypesByValue(
  typeIds: readonly TypeId[],
  {values, sleep}: LatestValues,
): Section<ValueSectionId, TypeId>[] {
  const sentTypeIds = typeIds
    .flatMap(typeId => values[typeId] ?? [])
    .filter(value => value.type !== 'activityRings')
    .map(value => ({typeId: value.type, endMs: Date.parse(value.end)}))
    .sort((first, second) => second.endMs - first.endMs)
    .map(({typeId}) => typeId);
  const unsentTypeIds = typeIds.filter(typeId =>
    typeId === 'sleep' ? !sleep : !values[typeId],
  );

  return [
    {id: 'sent', items: sentTypeIds},
    {id: 'unsent', items: unsentTypeIds},
  ];
}
