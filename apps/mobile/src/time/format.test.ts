import { formatDateRange, formatInstant, formatRelativeDate, formatWeekday } from "./format";

test.each([
  ["2027-01-10", "Yesterday"],
  ["2027-01-11", "Today"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-14", "Thu 14 Jan"],
  ["2026-12-14", "14 Dec 2026"],
])("on 11 January 2027, %s reads %s", (date, expected) => {
  expect(formatRelativeDate(date, "2027-01-11")).toBe(expected);
});

test.each([
  ["2027-01-11", "2027-01-11", "11 Jan"],
  ["2027-01-11", "2027-01-17", "11–17 Jan"],
  ["2027-01-25", "2027-02-07", "25 Jan – 7 Feb"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
])("the range %s to %s reads %s", (from, to, expected) => {
  expect(formatDateRange(from, to)).toBe(expected);
});

test("a due instant shows the tenant's day and minute", () => {
  const now = { date: "2027-01-11", timeZone: "Asia/Kolkata" };

  expect(formatInstant("2027-01-11T18:29:59.999Z", now)).toBe("Today, 23:59");
});

test("weekday names start at Monday", () => {
  expect([formatWeekday(1), formatWeekday(7)]).toEqual(["Monday", "Sunday"]);
});
