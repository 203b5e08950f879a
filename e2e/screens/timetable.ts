import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";
import type { Demo } from "@semestra/dev/demo/context";

import type { Screen } from "../support/screens";

function getMondayPath({ calendar, sections }: Demo): string {
  const monday = calendar.getDate(1 - calendar.getWeekday(0));
  return `/timetable?date=${monday}&sectionId=${sections["CSE 3A"].id}`;
}

async function getHolidayPath({ calendar, logins }: Demo): Promise<string> {
  const today = calendar.getDate(0);
  const params = { query: { year: Number(today.slice(0, 4)) } };
  const { items } = await getData(logins.student.api.GET("/holidays", { params }));
  return `/timetable?date=${items.find(({ date }) => date >= today)?.date ?? today}`;
}

function openWeek(page: Page): Promise<void> {
  return page.getByRole("tab", { name: "Week" }).click();
}

function openPeriod(page: Page, time: string): Promise<void> {
  return page.getByRole("button", { name: `, ${time}–` }).click();
}

async function openPeriodForm(page: Page, name: string): Promise<void> {
  await openPeriod(page, "09:00");
  await page.getByRole("button", { name }).click();
}

export default [
  { name: "day", role: "student", path: "/timetable" },
  { name: "day", role: "admin", path: "/timetable" },
  {
    name: "week",
    role: "student",
    path: "/timetable",
    open: openWeek,
  },
  { name: "holiday", role: "student", path: getHolidayPath },
  { name: "holiday-week", role: "student", path: getHolidayPath, open: openWeek },
  {
    name: "next-week",
    role: "faculty",
    path: ({ calendar }) => `/timetable?date=${calendar.getDate(12)}`,
  },
  {
    name: "period",
    role: "student",
    path: getMondayPath,
    open: (page) => openPeriod(page, "11:30"),
  },
  { name: "period", role: "admin", path: getMondayPath, open: (page) => openPeriod(page, "10:15") },
  {
    name: "change",
    role: "faculty",
    path: getMondayPath,
    open: (page) => openPeriodForm(page, "Change this class"),
  },
  {
    name: "cancel",
    role: "faculty",
    path: getMondayPath,
    open: (page) => openPeriodForm(page, "Cancel this class"),
  },
  { name: "new-slot", role: "admin", path: "/slots/new", states: ["filled"] },
  { name: "edit-slot", role: "admin", path: ({ slots }) => `/slots/${slots[0]?.id}` },
] satisfies Screen[];
