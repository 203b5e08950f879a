import { pickDate } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

test("a new closure is marked on a timetable whose holidays were cached", async ({
  page,
  college,
}) => {
  const { section, faculty, course } = await college.createClass();
  await college.createSlot({ courseId: course.id, sectionId: section.id, facultyId: faculty.id });
  await signIn(page, college.admin);
  const holidaysResponse = page.waitForResponse(/\/holidays\?year=/);
  await page.getByRole("tab", { name: "Timetable" }).click();
  await holidaysResponse;

  await page.goto("/holidays");
  await page.getByRole("button", { name: "Add closure" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Founders' Day");
  await pickDate(page, "First day", college.getDate());
  await pickDate(page, "Last day", college.getDate());
  await page.getByRole("button", { name: "Save closure" }).click();
  await expect(page.getByText("Closure saved")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Timetable" }).click();

  await expect(page.getByText("Founders' Day").filter({ visible: true }).first()).toBeVisible();
});

test("an admin corrects the date of a public holiday", async ({ page, college }) => {
  const year = college.getDate().slice(0, 4);
  await signIn(page, college.admin);
  await page.goto("/holidays");

  await page.getByRole("button", { name: "Republic Day" }).click();
  await pickDate(page, "Date", `${year}-01-27`);
  await page.getByRole("button", { name: "Save holiday" }).click();

  await expect(page.getByRole("button", { name: /27.*Republic Day.*Moved from/ })).toBeVisible();
});
