export interface ListCell<Item> {
  item: Item;
  /** Set on the first cell of a titled section. */
  sectionTitle: string | undefined;
  isSectionStart: boolean;
  isSectionEnd: boolean;
}

/** Marks the boundaries of each run of consecutive items that share a section title. */
export function buildListCells<Item>(
  items: readonly Item[],
  getSectionTitle?: (item: Item) => string,
): ListCell<Item>[] {
  const titles = items.map((item) => getSectionTitle?.(item));
  return items.map((item, index) => {
    const isSectionStart = index === 0 || titles[index] !== titles[index - 1];
    return {
      item,
      sectionTitle: isSectionStart ? titles[index] : undefined,
      isSectionStart,
      isSectionEnd: index === items.length - 1 || titles[index] !== titles[index + 1],
    };
  });
}
