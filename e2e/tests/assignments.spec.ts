import type { Page } from "@playwright/test";

import {
  createClassWithAssignment,
  fetchSubmission,
  openAssignment,
  submitText,
} from "../support/assignments";
import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

function getMarksField(page: Page) {
  return page.getByRole("textbox", { name: "Marks out of 10" });
}

test("check 7: 12 marks out of 10 are not saved", async ({ page, college }) => {
  const { student, faculty, assignment } = await createClassWithAssignment(college, 1);
  await submitText(student, assignment.id, "Ten faults.");
  await openAssignment(page, faculty);
  await tapButton(page, "Grade 1 submission");

  await getMarksField(page).fill("12");
  await tapButton(page, "Save and finish");

  await expect(page.getByText("Enter marks from 0 to 10.")).toBeVisible();
  expect(await fetchSubmission(student, assignment.id)).toMatchObject({ marks: null });
});

test("a student sees the marks and feedback given in the grading flow", async ({
  page,
  college,
  openPage,
}) => {
  const { section, student, faculty, assignment } = await createClassWithAssignment(college, 1);
  const classmate = await college.createStudent({ name: "Zoya Khan", sectionId: section.id });
  await submitText(student, assignment.id, "Ten faults.");
  await submitText(classmate, assignment.id, "Nine faults.");
  await openAssignment(page, faculty);

  await tapButton(page, /^Asha Rao/);
  await getMarksField(page).fill("7,5");
  await page.getByRole("textbox", { name: "Feedback" }).fill("Show the frames.");
  await tapButton(page, "Save and next");
  await expect(page.getByRole("heading", { name: "Zoya Khan" })).toBeVisible();
  await getMarksField(page).fill("9");
  await tapButton(page, "Save and finish");
  await expect(page.getByText("All caught up")).toBeVisible();

  const studentPage = await openPage();
  await openAssignment(studentPage, student, "Graded");
  await expect(studentPage.getByText("7.5 / 10").filter({ visible: true })).toBeVisible();
  await expect(studentPage.getByText("Show the frames.", { exact: true })).toBeVisible();
});

test("work that was replaced during grading is shown before it is graded", async ({
  page,
  college,
}) => {
  const { student, faculty, assignment } = await createClassWithAssignment(college, 1);
  await submitText(student, assignment.id, "First version");
  await openAssignment(page, faculty);
  await tapButton(page, "Grade 1 submission");
  await getMarksField(page).fill("6");
  await submitText(student, assignment.id, "Second version");

  await tapButton(page, "Save and finish");
  await expect(page.getByText("Second version")).toBeVisible();
  expect(await fetchSubmission(student, assignment.id)).toMatchObject({ marks: null });
  await tapButton(page, "Save and finish");

  await expect.poll(() => fetchSubmission(student, assignment.id)).toMatchObject({ marks: 6 });
});

test("a lecturer publishes an assignment and deletes it again", async ({ page, college }) => {
  const { faculty } = await college.createClass();
  await signIn(page, faculty);
  await page.getByRole("tab", { name: "Assignments" }).click();

  await tapButton(page, "New assignment");
  await tapButton(page, /^Course, /);
  await page.getByRole("radio", { name: /Operating Systems/ }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Deadlock essay");
  await tapButton(page, "Publish");
  await tapButton(page, /Deadlock essay.*23:59/);
  await tapButton(page, "Edit assignment");
  await tapButton(page, "Delete assignment");
  await tapButton(page, "Delete");

  await expect(page.getByText("No assignments")).toBeVisible();
});
