import { applyOrder, moveItem } from "./order";

const [a, b, c] = [{ id: "a" }, { id: "b" }, { id: "c" }];

test("unlisted items follow the listed ones", () => {
  expect(applyOrder([a, b, c], ["c"])).toEqual([c, a, b]);
});

test("the id of a deleted item is ignored", () => {
  expect(applyOrder([a, b], ["deleted", "b", "a"])).toEqual([b, a]);
});

test("a moved item ends at the target index", () => {
  expect(moveItem([a, b, c], 0, 2)).toEqual([b, c, a]);
});
