/** Returns an index in `0..colorCount` that depends only on `id`. */
export function hashToIndex(id: string, colorCount: number): number {
  let hash = 0;
  for (const character of id) {
    hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  }
  return hash % colorCount;
}

/**
 * Gives each id its hashed index, or the next free one after a collision. An index is reused only
 * after all `colorCount` indexes are taken. The order of `ids` does not affect the result.
 */
export function assignColorIndexes(
  ids: readonly string[],
  colorCount: number,
): Map<string, number> {
  const indexById = new Map<string, number>();
  const takenIndexes = new Set<number>();
  for (const id of [...new Set(ids)].sort()) {
    if (takenIndexes.size === colorCount) takenIndexes.clear();
    let index = hashToIndex(id, colorCount);
    while (takenIndexes.has(index)) index = (index + 1) % colorCount;
    takenIndexes.add(index);
    indexById.set(id, index);
  }
  return indexById;
}
