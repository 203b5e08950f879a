import { slot } from "@test/timetableFixtures";

import { chooseMemberIds, getNearestClassDate } from "./slots";

test.each([
  [{}, "2027-01-11"],
  [{ startDate: "2027-02-03" }, "2027-02-08"],
  [{ endDate: "2026-12-23" }, "2026-12-21"],
])("with the term %j the nearest Monday class is on %s", (term, expected) => {
  expect(getNearestClassDate({ ...slot, ...term }, "2027-01-14")).toBe(expected);
});

test("a course's only member replaces a choice that is not a member", () => {
  expect(chooseMemberIds(["other"], [{ id: "a" }])).toEqual(["a"]);
});

test("nobody is chosen among several members", () => {
  expect(chooseMemberIds([], [{ id: "a" }, { id: "b" }])).toEqual([]);
});
