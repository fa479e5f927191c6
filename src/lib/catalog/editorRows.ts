import {
  CATEGORIES,
  getDataType,
  type Category,
  type TypeId,
} from '../../../protocol/catalog';

export interface CategoryGroup {
  category: Category;
  typeIds: readonly TypeId[];
}

export type EditorRow =
  | {kind: 'category'; group: CategoryGroup; isExpanded: boolean}
  | {
      kind: 'type' | 'searchResult';
      typeId: TypeId;
      isFirst: boolean;
      isLast: boolean;
    };

export function groupTypesByCategory(
  typeIds: readonly TypeId[],
): CategoryGroup[] {
  return CATEGORIES.map(category => ({
    category,
    typeIds: typeIds.filter(
      typeId => getDataType(typeId).category === category,
    ),
  })).filter(group => group.typeIds.length > 0);
}

export function createCategoryRows(
  groups: readonly CategoryGroup[],
  expandedCategories: readonly Category[],
): EditorRow[] {
  return groups.flatMap(group => {
    const isExpanded = expandedCategories.includes(group.category);
    const typeIds = isExpanded ? group.typeIds : [];
    const typeRows = typeIds.map((typeId, index): EditorRow => ({
      kind: 'type',
      typeId,
      isFirst: false,
      isLast: index === typeIds.length - 1,
    }));

    return [{kind: 'category', group, isExpanded}, ...typeRows];
  });
}

export function createSearchResultRows(
  typeIds: readonly TypeId[],
): EditorRow[] {
  return typeIds.map((typeId, index) => ({
    kind: 'searchResult',
    typeId,
    isFirst: index === 0,
    isLast: index === typeIds.length - 1,
  }));
}

export function getEditorRowKey(row: EditorRow): string {
  return `${row.kind}/${row.kind === 'category' ? row.group.category : row.typeId}`;
}
