import {useCallback, useDeferredValue, useMemo, useState} from 'react';

import type {Category} from '../../../protocol/catalog';
import {useLocale} from '../../contexts/LocaleProvider';
import {useAppSelector} from '../../hooks/storeHooks';
import {createTypeSearch} from '../../lib/catalog/createTypeSearch';
import {
  createCategoryRows,
  createSearchResultRows,
  groupTypesByCategory,
} from '../../lib/catalog/editorRows';

/** The rows hold no selection state: each selects its own, so a toggle leaves the list unchanged. */
export function useEditorRows() {
  const locale = useLocale();
  const typeIds = useAppSelector(state => state.session.supportedTypeIds);
  const [query, setQuery] = useState('');
  const [expandedCategories, setExpandedCategories] = useState<Category[]>([]);

  // The field shows a keystroke at once, and the next keystroke interrupts the rendering of its rows.
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== '';

  const groups = useMemo(() => groupTypesByCategory(typeIds), [typeIds]);
  const searchTypes = useMemo(
    () => createTypeSearch(locale, typeIds),
    [locale, typeIds],
  );
  const rows = useMemo(
    () =>
      isSearching
        ? createSearchResultRows(searchTypes(deferredQuery))
        : createCategoryRows(groups, expandedCategories),
    [deferredQuery, expandedCategories, groups, isSearching, searchTypes],
  );

  const toggleCategory = useCallback((category: Category) => {
    setExpandedCategories(categories =>
      categories.includes(category)
        ? categories.filter(other => other !== category)
        : [...categories, category],
    );
  }, []);

  return {rows, query, isSearching, setQuery, toggleCategory};
}
