import { describeSelection, filterOptions } from "./pickerOptions";

const jose = { value: "1", label: "José Álvarez", description: "23CS006" };
const asha = { value: "2", label: "Asha Rao" };

test("a search ignores case, accents and word order", () => {
  expect(filterOptions([jose, asha], "ALVAREZ jose")).toEqual([jose]);
});

test("a search matches the description", () => {
  expect(filterOptions([jose, asha], "cs006")).toEqual([jose]);
});

test.each([
  [[], ""],
  [["1", "2"], "José Álvarez, Asha Rao"],
  [["2", "unknown"], "Asha Rao and 1 more"],
  [["unknown"], "1 selected"],
])("the selection %j reads %j", (values, expected) => {
  expect(describeSelection(values, [jose, asha])).toBe(expected);
});
