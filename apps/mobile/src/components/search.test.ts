import { matchesSearch } from "./search";

test.each([
  { search: "", expected: true },
  { search: " JOSE ", expected: true },
  { search: "042 rao", expected: true },
  { search: "jose 043", expected: false },
  { search: "null", expected: false },
])("search $search matches: $expected", ({ search, expected }) => {
  expect(matchesSearch(search, ["José Rao", null, "CS042"])).toBe(expected);
});
