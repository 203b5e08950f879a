import { moveItem } from "./moveItem";

test.each([
  { fromIndex: 0, toIndex: 2, expected: ["b", "c", "a"] },
  { fromIndex: 1, toIndex: 0, expected: ["b", "a", "c"] },
  { fromIndex: 1, toIndex: 2, expected: ["a", "c", "b"] },
])("an item moves from index $fromIndex to $toIndex", ({ fromIndex, toIndex, expected }) => {
  expect(moveItem(["a", "b", "c"], fromIndex, toIndex)).toEqual(expected);
});
