import { getInitials } from "./initials";

test.each([
  ["Asha Rao", "AR"],
  ["Dr. Meera Nair", "MN"],
  ["josé maría álvarez", "JÁ"],
  ["Sukarno", "S"],
  ["  ", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
