import type {TypeId} from '../../../protocol/catalog';
import type {DisplayLocale} from './DisplayLocale';
import {joinPhrases} from './joinPhrases';

const MAX_NAME_COUNT = 6;

/** Names the first types and counts the rest. */
export function formatTypeList(
  {labels, t}: DisplayLocale,
  typeIds: readonly TypeId[],
): string {
  const types = joinPhrases(
    t,
    typeIds.slice(0, MAX_NAME_COUNT).map(typeId => labels.getTypeName(typeId)),
  );
  const remaining = typeIds.length - MAX_NAME_COUNT;

  return remaining > 0 ? t('common:truncatedTypes', {types, remaining}) : types;
}
