import { createCourse } from "@test/courseFixtures";

import { getCourseGroupTitle, sortCoursesByGroup } from "./courseGroups";

test("current courses come before upcoming ones, with or without a term", () => {
  const courses = [
    createCourse({ code: "A", status: "upcoming", startsOn: "2027-07-19" }),
    createCourse({ code: "B", termName: null, startsOn: null }),
    createCourse({ code: "C" }),
  ];

  expect(sortCoursesByGroup(courses).map(({ code }) => code)).toEqual(["B", "C", "A"]);
});

test("past courses are grouped by term, the latest first", () => {
  const courses = [
    createCourse({ status: "past", termName: null, startsOn: null }),
    createCourse({ status: "past", termName: "Spring 2026", startsOn: "2026-01-05" }),
    createCourse({ status: "past", termName: "Autumn 2026", startsOn: "2026-07-20" }),
  ];

  expect(sortCoursesByGroup(courses).map(getCourseGroupTitle)).toEqual([
    "Autumn 2026",
    "Spring 2026",
    "Earlier courses",
  ]);
});
