import { courseBelowMinimum } from "@test/attendanceFixtures";

import { describeCourseAttendance, formatPercentage } from "./percentage";

test.each([
  [null, "—"],
  [0, "0.0%"],
  [83.3, "83.3%"],
])("percentage %s reads %s", (percentage, expected) => {
  expect(formatPercentage(percentage)).toBe(expected);
});

test.each([
  [{}, "14 of 20 · Attend the next 4 to reach 75%"],
  [{ classesToAttend: null }, "14 of 20 · Below 75%"],
  [{ isCurrent: false }, "14 of 20 · Below 75%"],
  [{ isBelowMinimum: false, classesToSpare: 1 }, "14 of 20 · 1 class to spare"],
  [{ isBelowMinimum: false }, "14 of 20 · No classes to spare"],
  [{ totalCount: 0 }, "No classes marked yet"],
])("a course with %j reads %s", (fields, expected) => {
  expect(describeCourseAttendance({ ...courseBelowMinimum, ...fields }, 75)).toBe(expected);
});
