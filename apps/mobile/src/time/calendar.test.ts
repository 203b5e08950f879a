import {
  addDays,
  countDaysBetween,
  fromMinutes,
  getWeekDates,
  getWeekday,
  toMinutes,
} from "./calendar";

test("Monday is day 1 and Sunday is day 7", () => {
  expect([getWeekday("2027-01-11"), getWeekday("2027-01-17")]).toEqual([1, 7]);
});

test("a Sunday belongs to the week of the Monday before it", () => {
  const dates = getWeekDates("2027-01-03");

  expect([dates[0], dates.at(-1)]).toEqual(["2026-12-28", "2027-01-03"]);
});

test("adding days crosses a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("the device's daylight-saving change does not shorten a day", () => {
  expect(countDaysBetween("2027-03-14", "2027-03-15")).toBe(1);
});

test("a time converts to minutes and back", () => {
  expect([toMinutes("09:05"), fromMinutes(545)]).toEqual([545, "09:05"]);
});
