export type ListEntry<Item> =
  | {type: 'section'; key: string; title: string; isFirst: boolean}
  | {type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean};

/** Flattens `items` into rows, with a section entry wherever the section title changes. */
export function createListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSectionTitle?: (item: Item) => string,
): ListEntry<Item>[] {
  const titles = items.map(item => getSectionTitle?.(item));
  return items.flatMap((item, index) => {
    const key = getKey(item);
    const title = titles[index];
    const isFirst = index === 0 || titles[index - 1] !== title;
    const isLast = index === items.length - 1 || titles[index + 1] !== title;
    const row: ListEntry<Item> = {type: 'row', key, item, isFirst, isLast};
    return isFirst && title !== undefined
      ? [
          {type: 'section', key: `section:${key}`, title, isFirst: index === 0},
          row,
        ]
      : [row];
  });
}
