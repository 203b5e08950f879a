import type { Page } from "@playwright/test";
import type { Demo } from "@semestra/dev/demo/context";

import type { Screen } from "../support/screens";

function getSheetPath({ courses, sections, calendar }: Demo, dayOffset: number): string {
  return `/attendance/mark?courseId=${courses.CS301.id}&sectionIds=${sections["CSE 3A"].id}&date=${calendar.getDate(dayOffset)}`;
}

function getLastFridayOffset({ calendar }: Demo): number {
  return -((calendar.getWeekday() + 1) % 7) - 1;
}

async function markStudents(page: Page): Promise<void> {
  await page
    .getByRole("radio", { name: /Absent$/ })
    .nth(2)
    .click();
  await page.getByRole("radio", { name: /Late$/ }).nth(4).click();
}

export default [
  { name: "overview", role: "student", path: "/attendance" },
  {
    name: "course",
    role: "student",
    path: ({ courses }) => `/courses/${courses.MA201.id}/attendance`,
  },
  { name: "mark", role: "faculty", path: (demo) => getSheetPath(demo, getLastFridayOffset(demo)) },
  {
    name: "mark-edited",
    role: "faculty",
    path: (demo) => getSheetPath(demo, 0),
    open: markStudents,
  },
  {
    name: "mark-read-only",
    role: "faculty",
    path: (demo) => getSheetPath(demo, getLastFridayOffset(demo) - 7),
  },
  {
    name: "mark-note",
    role: "faculty",
    path: (demo) => getSheetPath(demo, 0),
    open: (page) => page.getByRole("button", { name: /note$/ }).first().click(),
  },
  {
    name: "own-classes",
    role: "faculty",
    path: (demo) => getSheetPath(demo, 0),
    open: (page) => page.getByRole("button", { name: /Operating Systems/ }).click(),
  },
  { name: "all-classes", role: "admin", path: "/attendance/mark" },
  {
    name: "course-students",
    role: "faculty",
    path: ({ courses }) => `/courses/${courses.CS301.id}/attendance`,
  },
  {
    name: "course-dates",
    role: "faculty",
    path: ({ courses }) => `/courses/${courses.CS301.id}/attendance`,
    open: (page) => page.getByRole("tab", { name: "Dates" }).click(),
  },
  {
    name: "student",
    role: "admin",
    path: ({ logins }) => `/students/${logins.student.id}/attendance`,
  },
] satisfies Screen[];
