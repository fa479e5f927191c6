import {useCallback, useMemo, useState} from 'react';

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
  const isSearching = query.trim() !== '';

  const groups = useMemo(() => groupTypesByCategory(typeIds), [typeIds]);
  const searchTypes = useMemo(
    () => createTypeSearch(locale, typeIds),
    [locale, typeIds],
  );
  const rows = useMemo(
    () =>
      isSearching
        ? createSearchResultRows(searchTypes(query))
        : createCategoryRows(groups, expandedCategories),
    [expandedCategories, groups, isSearching, query, searchTypes],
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
