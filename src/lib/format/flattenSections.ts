export interface Section<Id extends string, Item> {
  id: Id;
  items: Item[];
}

export type SectionRow<Id extends string, Item> =
  | {kind: 'title'; key: Id}
  | {kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean};

/** Returns the rows of a virtualized list. A section without items has no title row. */
export function flattenSections<Id extends string, Item>(
  sections: readonly Section<Id, Item>[],
  getItemKey: (item: Item) => string,
): SectionRow<Id, Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(({id, items}) => [
      {kind: 'title', key: id},
      ...items.map((item, index): SectionRow<Id, Item> => ({
        kind: 'item',
        key: getItemKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}
