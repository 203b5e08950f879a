import fc from "fast-check";

import { assignColorIndexes, hashToIndex } from "./colorIndexes";

const COLOR_COUNT = 8;
const SEED = { seed: 1 };

test("up to eight courses get distinct colours", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid(), { maxLength: COLOR_COUNT }), (ids) => {
      expect(new Set(assignColorIndexes(ids, COLOR_COUNT).values()).size).toBe(ids.length);
    }),
    SEED,
  );
});

test("the order of the list does not change any colour", () => {
  fc.assert(
    fc.property(fc.array(fc.uuid(), { maxLength: 30 }), (ids) => {
      expect(assignColorIndexes([...ids].reverse(), COLOR_COUNT)).toEqual(
        assignColorIndexes(ids, COLOR_COUNT),
      );
    }),
    SEED,
  );
});

test("a course without a collision keeps its hashed colour", () => {
  expect(assignColorIndexes(["course"], COLOR_COUNT).get("course")).toBe(
    hashToIndex("course", COLOR_COUNT),
  );
});
