import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "../support/college";
import { getButton, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

/** Asha Rao was present two days ago and absent yesterday. */
async function createMarkedClass(college: College) {
  const created = await college.createClass();
  const { course, section, student, faculty } = created;
  for (const [dayOffset, status] of [
    [-2, "present"],
    [-1, "absent"],
  ] as const) {
    const body = {
      courseId: course.id,
      sectionId: section.id,
      date: college.getDate(dayOffset),
      baseUpdatedAt: null,
      records: [{ studentId: student.id, status }],
    };
    await getData(faculty.api.PUT("/attendance/sheet", { body }));
  }
  return created;
}

async function openReports(page: Page, college: College) {
  await signIn(page, college.admin);
  await page.getByRole("tab", { name: "Reports" }).click();
}

test("an admin drills down from a section to a student, and finds a correction in the history", async ({
  page,
  college,
}) => {
  await createMarkedClass(college);
  await openReports(page, college);

  await tapButton(page, /^CSE 3A, 50.0%/);
  await tapButton(page, /^Operating Systems, 50.0%/);
  await tapButton(page, /^Asha Rao/);
  await tapButton(page, /Absent$/);
  await page.getByRole("radio", { name: "Asha Rao, Late" }).click();
  await tapButton(page, "Save");
  await expect(page.getByText("2 of 2 classes")).toBeVisible();
  await tapButton(page, "Change history");

  await expect(getButton(page, /Absent to Late/)).toContainText(college.admin.name);
});

test("an admin exports the students below the minimum", async ({ page, college }) => {
  await createMarkedClass(college);
  await openReports(page, college);
  await tapButton(page, /Student below 75%/);
  await expect(getButton(page, /^Asha Rao, 50.0%/)).toBeVisible();

  const downloadEvent = page.waitForEvent("download");
  await tapButton(page, "Export as a spreadsheet");
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(`Attendance shortage ${college.getDate()}.xlsx`);
  expect((await readFile(await download.path())).includes("xl/worksheets/sheet1.xml")).toBe(true);
});

test("a faculty member chooses a course for the register", async ({ page, college }) => {
  const { faculty } = await createMarkedClass(college);
  await signIn(page, faculty);
  await page.goto("/reports/overview");

  await tapButton(page, "Register");
  await tapButton(page, "Choose a course");
  await page.getByRole("radio", { name: /Operating Systems/ }).click();

  await expect(page.getByRole("img", { name: /^Asha Rao, .*, Absent$/ })).toBeVisible();
});
