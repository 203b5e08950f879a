import type { Page } from "@playwright/test";
import { activateUser, type Person } from "@semestra/dev/demo/accounts";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "../support/college";
import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/network";
import { signIn } from "../support/signIn";

const MONDAY_CLASS = /^Operating Systems, Mon .* 09:00–10:00, B-204, Dr. Meera Nair, CSE 3A/;
const ANY_CLASS = /^Operating Systems, /;

function fillField(page: Page, name: string, value: string): Promise<void> {
  return page.getByRole("textbox", { name, exact: true }).fill(value);
}

async function chooseOption(page: Page, field: string, option: RegExp): Promise<void> {
  await tapButton(page, new RegExp(`^${field},`));
  await page.getByRole("radio", { name: option }).click();
}

async function checkOption(page: Page, field: string, option: RegExp): Promise<void> {
  await tapButton(page, new RegExp(`^${field},`));
  await page.getByRole("checkbox", { name: option }).click();
  await tapButton(page, "Done");
}

async function openCreateForm(page: Page, name: string): Promise<void> {
  await tapButton(page, "Create");
  await page.getByRole("dialog", { name: "Create" }).getByRole("button", { name }).click();
}

function openTimetable(page: Page): Promise<void> {
  return page.getByRole("tab", { name: "Timetable" }).click();
}

async function fillMondaySlot(page: Page, course: RegExp): Promise<void> {
  await chooseOption(page, "Course", course);
  await expect(page.getByRole("button", { name: "Sections, CSE" })).toBeVisible();
  await page.getByRole("radio", { name: "Monday", exact: true }).click();
  await fillField(page, "Room", "B-204");
}

async function findPerson(college: College, role: "student" | "faculty"): Promise<Person> {
  const params = { query: { role } };
  const [user] = (await getData(college.admin.api.GET("/users", { params }))).items;
  if (!user) throw new Error(`the tenant has no user with role ${role}`);
  return activateUser(college.admin, user);
}

/** A class with a slot from 09:00 to 10:00 in B-204, today unless `day` is given. */
async function createScheduledClass(college: College, day = college.getWeekday()) {
  const { course, section, faculty, student } = await college.createClass();
  await college.createSlot({
    courseId: course.id,
    sectionId: section.id,
    facultyId: faculty.id,
    day,
  });
  return { faculty, student };
}

test("check 2: the faculty member and the student see the admin's slot", async ({
  page,
  college,
  openPage,
}) => {
  await signIn(page, college.admin);
  await openTimetable(page);
  await tapButton(page, "Add a section");
  await tapButton(page, "Add section");
  await fillField(page, "Name", "CSE 3A");
  await fillField(page, "Year of study", "3");
  await tapButton(page, "Save section");
  await expect(page.getByRole("dialog")).toBeHidden();
  await tapButton(page, "Back");

  await openCreateForm(page, "Faculty member");
  await fillField(page, "Full name", "Dr. Meera Nair");
  await fillField(page, "Email", "meera@college.example");
  await tapButton(page, "Add user");
  await tapButton(page, "Done");

  await openCreateForm(page, "Student");
  await fillField(page, "Full name", "Asha Rao");
  await fillField(page, "Email", "asha@college.example");
  await chooseOption(page, "Section", /CSE 3A/);
  await tapButton(page, "Add user");
  await tapButton(page, "Done");

  await page.getByRole("tab", { name: "Home" }).click();
  await openCreateForm(page, "Course");
  await fillField(page, "Code", "CS301");
  await fillField(page, "Title", "Operating Systems");
  await checkOption(page, "Faculty", /Meera Nair/);
  await checkOption(page, "Sections", /CSE 3A/);
  await tapButton(page, "Save course");

  await openCreateForm(page, "Timetable slot");
  await fillMondaySlot(page, /CS301/);
  await tapButton(page, "Save slot");
  await expect(page.getByRole("button", { name: MONDAY_CLASS })).toBeVisible();

  for (const role of ["faculty", "student"] as const) {
    const personPage = await openPage(await findPerson(college, role));
    await openTimetable(personPage);
    await personPage.getByRole("radio", { name: /^Monday/ }).click();
    await expect(personPage.getByRole("button", { name: MONDAY_CLASS })).toBeVisible();
  }
});

test("check 3: a second slot in the same room is rejected", async ({ page, college }) => {
  await createScheduledClass(college, 1);
  const section = await college.createSection({ name: "CSE 3B" });
  const faculty = await college.createUser({ role: "faculty", name: "Imran Khan" });
  await college.createCourse({
    code: "CS302",
    title: "Database Systems",
    facultyIds: [faculty.id],
    sectionIds: [section.id],
  });
  await signIn(page, college.admin);
  await openTimetable(page);
  await tapButton(page, "Add slot");
  await fillMondaySlot(page, /CS302/);
  await tapButton(page, /^Starts,/);
  await page.getByTestId("date-time-input").fill("09:30");
  await tapButton(page, "Done");
  await expect(page.getByRole("button", { name: "Ends, 10:30" })).toBeVisible();

  await tapButton(page, "Save slot");

  await expect(page.getByRole("alert")).toContainText(
    "CS302 would overlap Operating Systems (CS301) on Monday, 09:00–10:00. Already booked: room B-204.",
  );
});

test("a student sees a class that the faculty member cancelled", async ({
  page,
  college,
  openPage,
}) => {
  const { faculty, student } = await createScheduledClass(college);
  await signIn(page, faculty);
  await openTimetable(page);
  await tapButton(page, ANY_CLASS);
  await tapButton(page, /^Cancel this class/);
  await fillField(page, "Reason (optional)", "Away at a conference");

  await tapButton(page, "Cancel class");

  await expect(page.getByText("Class cancelled")).toBeVisible();
  const studentPage = await openPage(student);
  await openTimetable(studentPage);
  await expect(
    studentPage.getByRole("button", { name: /^Operating Systems, .*Cancelled/ }),
  ).toContainText("Away at a conference");
});

test("a room change made offline syncs and can be undone", async ({ page, college }) => {
  const { faculty } = await createScheduledClass(college);
  await signIn(page, faculty);
  await openTimetable(page);
  await tapButton(page, ANY_CLASS);
  await goOffline(page);
  await tapButton(page, /^Change this class/);
  await fillField(page, "Room", "A-110");
  await tapButton(page, "Save change");
  const changedClass = page.getByRole("button", {
    name: /^Operating Systems, .*A-110.*Room changed/,
  });
  await expect(changedClass).toContainText("Waiting to sync");
  await goOnline(page);
  await expect(changedClass).not.toContainText("Waiting to sync");

  await changedClass.click();
  await tapButton(page, /^Restore as scheduled/);
  await tapButton(page, "Restore");

  await expect(page.getByRole("button", { name: /^Operating Systems, .*B-204/ })).toBeVisible();
});

test("an admin finds a slot by its room and deletes it", async ({ page, college }) => {
  await createScheduledClass(college);
  await signIn(page, college.admin);
  await openTimetable(page);
  await tapButton(page, /^View by,/);
  await tapButton(page, "Room");
  await page.getByRole("radio", { name: "B-204" }).click();
  await expect(page.getByRole("button", { name: "Room, B-204" })).toBeVisible();
  await tapButton(page, ANY_CLASS);
  await tapButton(page, /^Edit weekly slot/);

  await tapButton(page, "Delete slot");
  await tapButton(page, "Delete");

  await expect(page.getByRole("heading", { name: "No classes today" })).toBeVisible();
});

test("a swipe shows next week's classes offline", async ({ page, college }) => {
  const { student } = await createScheduledClass(college);
  const nextMonday = college.getDate(8 - college.getWeekday());
  const prefetch = page.waitForResponse(
    (response) =>
      response.url().includes(`periods?from=${nextMonday}`) && response.status() === 200,
  );
  await signIn(page, student);
  await (await prefetch).finished();
  await goOffline(page);
  await openTimetable(page);
  await page.getByRole("radio", { name: /^Saturday/ }).hover();

  await page.mouse.down();
  await page.mouse.move(40, 160, { steps: 20 });
  await page.mouse.up();

  const dayOfMonth = Number(college.getDate(7).slice(-2));
  await expect(
    page.getByRole("button", { name: new RegExp(`^Operating Systems, \\w+ ${dayOfMonth} `) }),
  ).toBeVisible();
});
