import { createChange, createPeriod } from "@test/timetableFixtures";

import { describeChange, hasGapBefore, isInProgress } from "./periods";

test.each([
  ["08:59", false],
  ["09:00", true],
  ["10:00", false],
])("at %s a 09:00–10:00 class is in progress: %s", (time, expected) => {
  expect(isInProgress(createPeriod(), { date: "2027-01-11", time })).toBe(expected);
});

test("a cancelled class is never in progress", () => {
  const period = createPeriod({ status: "cancelled" });
  expect(isInProgress(period, { date: "2027-01-11", time: "09:30" })).toBe(false);
});

test.each([
  [{ room: "A-110" }, "Room changed"],
  [{ facultyId: "substitute" }, "Substitute"],
  [{ start: "08:00", room: "A-110" }, "Rescheduled"],
])("the change %j is labelled %s", (fields, expected) => {
  const period = createPeriod({ ...fields, status: "changed", change: createChange() });
  expect(describeChange(period)?.label).toBe(expected);
});

test.each([
  ["10:15", false],
  ["10:45", true],
])("a class at %s follows a gap: %s", (start, expected) => {
  const period = createPeriod({ start, end: "12:00" });
  expect(hasGapBefore(period, [createPeriod(), period])).toBe(expected);
});
