import { createPeriod } from "@test/timetableFixtures";

import { getHourRange, listGridDates, positionPeriods } from "./weekLayout";

test("a weekend day has a column only when it has a class", () => {
  const dates = listGridDates("2027-01-11", [createPeriod({ date: "2027-01-17" })], []);
  expect(dates.slice(4)).toEqual(["2027-01-15", "2027-01-17"]);
});

test("the hours grow to hold early and late classes", () => {
  const periods = [createPeriod({ start: "07:30" }), createPeriod({ end: "19:10" })];
  expect(getHourRange(periods)).toEqual({ firstHour: 7, endHour: 20 });
});

test("only simultaneous periods share the width", () => {
  const positions = positionPeriods([
    createPeriod({ start: "09:00", end: "11:00" }),
    createPeriod({ start: "09:00", end: "10:00" }),
    createPeriod({ start: "10:00", end: "11:00" }),
    createPeriod({ start: "11:00", end: "12:00" }),
  ]);
  const columns = positions.map(({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`);
  expect(columns).toEqual(["0/2", "1/2", "1/2", "0/1"]);
});
