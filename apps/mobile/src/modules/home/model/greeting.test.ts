import { formatGreeting } from "./greeting";

test.each([
  ["11:59", "Good morning, Asha"],
  ["12:00", "Good afternoon, Asha"],
  ["17:00", "Good evening, Asha"],
])("at %s the greeting is %s", (time, expected) => {
  expect(formatGreeting("Asha Rao", time)).toBe(expected);
});

test("an honorific is not the first name", () => {
  expect(formatGreeting("Dr. Meera Nair", "09:00")).toBe("Good morning, Meera");
});
