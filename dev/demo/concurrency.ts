const BATCH_SIZE = 8;

/** Maps `items` in order, with at most `BATCH_SIZE` calls of `callback` in flight. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  callback: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    const batch = items.slice(index, index + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map((item) => callback(item)))));
  }
  return results;
}
