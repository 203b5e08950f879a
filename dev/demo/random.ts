import { createHash } from "node:crypto";

export interface Random {
  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  getFraction: () => number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let counter = 0;
  const getFraction = (): number =>
    createHash("sha256").update(`${seed}:${counter++}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getFraction,
    getInteger,
    pickItem: (items) => {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error("pickItem requires a non-empty items array.");
      return item;
    },
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: getFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
