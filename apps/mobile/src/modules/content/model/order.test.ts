import { applyOrder } from "./order";

const [a, b, c] = [{ id: "a" }, { id: "b" }, { id: "c" }];

test("unlisted items follow the listed ones", () => {
  expect(applyOrder([a, b, c], ["c"])).toEqual([c, a, b]);
});

test("the id of a deleted item is ignored", () => {
  expect(applyOrder([a, b], ["deleted", "b", "a"])).toEqual([b, a]);
});
