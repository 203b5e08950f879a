import { getData } from "@semestra/dev/demo/api";

import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

test("a course that the admin creates reaches its student", async ({ page, college, openPage }) => {
  const section = await college.createSection();
  const faculty = await college.createUser({ role: "faculty", name: "Dr. Meera Nair" });
  const student = await college.createStudent({ sectionId: section.id });
  await signIn(page, college.admin);

  await page.getByRole("button", { name: "Create", exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Course" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill("CS401");
  await page.getByRole("textbox", { name: "Title" }).fill("Compilers");
  for (const [label, option] of [
    ["Faculty", faculty.name],
    ["Sections", section.name],
  ]) {
    await page.getByRole("button", { name: `${label},` }).click();
    await page.getByRole("checkbox", { name: option }).click();
    await page.getByRole("button", { name: "Done" }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await page.getByRole("button", { name: "Save course" }).click();
  await expect(page.getByText("Course saved")).toBeVisible();

  const studentPage = await openPage(student);
  await studentPage.getByRole("tab", { name: "Courses" }).click();
  await expect(
    studentPage.getByRole("button", { name: /Compilers.*Dr. Meera Nair/ }),
  ).toBeVisible();
});

test("removing a faculty member who has slots is refused in the form", async ({
  page,
  college,
}) => {
  const { section, faculty, course } = await college.createClass();
  await college.createSlot({ courseId: course.id, sectionId: section.id, facultyId: faculty.id });
  await signIn(page, college.admin);
  await page.goto("/courses/all");

  await page.getByRole("button", { name: "Edit CS301" }).click();
  await page.getByRole("button", { name: "Faculty," }).click();
  await page.getByRole("checkbox", { name: faculty.name }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save course" }).click();

  await expect(
    page.getByText("Dr. Meera Nair teaches this course on the timetable."),
  ).toBeVisible();
});

test("a deleted course leaves the list", async ({ page, college }) => {
  await college.createCourse();
  await signIn(page, college.admin);
  await page.goto("/courses/all");

  await page.getByRole("button", { name: "Edit CS301" }).click();
  await page.getByRole("button", { name: "Delete course" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("No courses yet").filter({ visible: true })).toBeVisible();
  expect((await getData(college.admin.api.GET("/courses"))).items).toEqual([]);
});
