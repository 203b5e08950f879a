import { getData } from "@semestra/dev/demo/api";

import { pickDate } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

test("a rollover gives the incoming cohort next term's course", async ({
  page,
  college,
  openPage,
}) => {
  const { section, faculty, course } = await college.createClass();
  await college.createSlot({ courseId: course.id, sectionId: section.id, facultyId: faculty.id });
  const juniorSection = await college.createSection({ name: "CSE 2A", year: 2 });
  const junior = await college.createStudent({ name: "Kiran Shah", sectionId: juniorSection.id });
  const body = { name: "First term", startsOn: college.getDate(-60), endsOn: college.getDate(10) };
  await getData(college.admin.api.POST("/terms", { body }));
  await signIn(page, college.admin);
  await page.goto("/terms");

  await page.getByRole("button", { name: "Roll over to the next term" }).click();
  await page.getByText("Add a new term").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Second term");
  await pickDate(page, "First day", college.getDate(20));
  await pickDate(page, "Last day", college.getDate(120));
  await page.getByRole("button", { name: "Save term" }).click();
  await expect(page.getByRole("button", { name: "Next term, Second term" })).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).click();

  for (const [sectionName, destination] of [
    ["CSE 3A", "Leaving"],
    ["CSE 2A", "CSE 3A"],
  ]) {
    await page.getByRole("button", { name: sectionName }).click();
    await page.getByRole("radio", { name: destination }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await page.getByRole("button", { name: "Preview rollover" }).click();
  await expect(page.getByText("1 timetable slot")).toBeVisible();
  await expect(page.getByText("1 course without a term will join First term")).toBeVisible();
  await page.getByRole("button", { name: "Roll over", exact: true }).click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByRole("button", { name: /Second term.*1 course/ })).toBeVisible();

  const juniorPage = await openPage(junior);
  await juniorPage.getByRole("tab", { name: "Courses" }).click();
  await expect(juniorPage.getByText("Coming up: Second term")).toBeVisible();
  await expect(juniorPage.getByRole("button", { name: "Operating Systems" })).toHaveCount(1);
});
