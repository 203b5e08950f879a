/** Orders `items` as the server will: those in `orderedIds` first, then the rest as they are. */
export function applyOrder<Item extends { id: string }>(
  items: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  const listedItems = orderedIds.flatMap((id) => items.find((item) => item.id === id) ?? []);
  return [...listedItems, ...items.filter((item) => !orderedIds.includes(item.id))];
}
