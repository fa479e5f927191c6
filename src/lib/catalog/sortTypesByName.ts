import type {TypeId} from '../../../protocol/catalog';
import type {DisplayLocale} from '../format/DisplayLocale';

export function sortTypesByName(
  {localeTag, labels}: DisplayLocale,
  typeIds: readonly TypeId[],
): TypeId[] {
  const collator = new Intl.Collator(localeTag, {numeric: true});

  return [...typeIds].sort((first, second) =>
    collator.compare(labels.getTypeName(first), labels.getTypeName(second)),
  );
}
