import {getDataType, type TypeId} from '../../../protocol/catalog';
import {normalizeSearchText} from '../../../protocol/normalizeSearchText';
import type {DisplayLocale} from '../format/DisplayLocale';
import {sortTypesByName} from './sortTypesByName';

/**
 * Indexes the names of `typeIds`. The returned function finds the types whose name and category
 * contain every word of `query`: first names that start with it, then other names, then the rest.
 */
export function createTypeSearch(
  locale: DisplayLocale,
  typeIds: readonly TypeId[],
): (query: string) => TypeId[] {
  const {labels} = locale;
  const entries = sortTypesByName(locale, typeIds).map(typeId => ({
    typeId,
    name: normalizeSearchText(labels.getTypeName(typeId)),
    categoryName: normalizeSearchText(
      labels.getCategoryName(getDataType(typeId).category),
    ),
  }));

  return query => {
    const words = normalizeSearchText(query).trim().split(/\s+/);
    const prefix = words.join(' ');
    const prefixMatches: TypeId[] = [];
    const nameMatches: TypeId[] = [];
    const categoryMatches: TypeId[] = [];

    for (const {typeId, name, categoryName} of entries) {
      if (name.startsWith(prefix)) {
        prefixMatches.push(typeId);
      } else if (words.every(word => name.includes(word))) {
        nameMatches.push(typeId);
      } else if (
        words.every(word => name.includes(word) || categoryName.includes(word))
      ) {
        categoryMatches.push(typeId);
      }
    }
    return [...prefixMatches, ...nameMatches, ...categoryMatches];
  };
}
