import type { Page } from "@playwright/test";
import type { Person } from "@semestra/dev/demo/accounts";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "../support/college";
import { pickDate, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/network";
import { signIn } from "../support/signIn";

/** A class whose period is in progress: it is between 12:00 and 13:00 in a test's college. */
async function createCurrentClass(college: College) {
  const created = await college.createClass();
  const ids = { courseId: created.course.id, sectionId: created.section.id };
  await college.createSlot({ ...ids, facultyId: created.faculty.id, start: "11:30", end: "14:00" });
  return { ...created, ids };
}

/** Signs in and waits until the rosters and the timetable have been prefetched. */
async function signInAndPrefetch(page: Page, faculty: Person) {
  const responses = ["/attendance/editable", "/timetable/periods"].map(async (path) =>
    (
      await page.waitForResponse(
        (response) => response.url().includes(path) && response.request().method() === "GET",
      )
    ).finished(),
  );
  await signIn(page, faculty);
  await Promise.all(responses);
}

function getOption(page: Page, name: string) {
  return page.getByRole("radio", { name });
}

async function markAbsent(page: Page) {
  await tapButton(page, "Mark attendance");
  await getOption(page, "Asha Rao, Absent").click();
  await tapButton(page, "Save");
  await expect(getOption(page, "Asha Rao, Absent")).toBeHidden();
}

async function expectPercentage(page: Page, percentage: string) {
  await page.goto("/attendance");
  await expect(
    page.getByRole("button", { name: `Operating Systems, ${percentage}` }),
  ).toBeVisible();
}

async function listStatuses(student: Person) {
  const { items } = await getData(student.api.GET("/attendance/records"));
  return items.map(({ status }) => status);
}

test("check 4: an absence gives 0.0% and a presence on another day 50.0%", async ({
  page,
  college,
  openPage,
}) => {
  const { faculty, student } = await createCurrentClass(college);
  await signIn(page, faculty);
  const studentPage = await openPage(student);

  await markAbsent(page);
  await expectPercentage(studentPage, "0.0%");

  await tapButton(page, "Mark attendance");
  await pickDate(page, "Date", college.getDate(-1));
  await expect(getOption(page, "Asha Rao, Present")).toBeChecked();
  await tapButton(page, "Save");
  await tapButton(page, "Save anyway");
  await expect(getOption(page, "Asha Rao, Present")).toBeHidden();
  await expectPercentage(studentPage, "50.0%");
});

test("check 5: only an admin can change a record that is 8 days old", async ({
  page,
  college,
  openPage,
}) => {
  const { faculty, student, ids } = await createCurrentClass(college);
  const date = college.getDate(-8);
  const records = [{ studentId: student.id, status: "absent" as const }];
  const body = { ...ids, date, baseUpdatedAt: null, records };
  await getData(college.admin.api.PUT("/attendance/sheet", { body }));

  await signIn(page, faculty);
  await tapButton(page, "Mark attendance");
  await pickDate(page, "Date", date);
  await expect(page.getByText("Ask an admin to change it now.")).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
  expect((await faculty.api.PUT("/attendance/sheet", { body })).error?.code).toBe(
    "edit_window_closed",
  );

  const adminPage = await openPage(college.admin);
  await adminPage.goto("/attendance/mark");
  await tapButton(adminPage, /Operating Systems/);
  await pickDate(adminPage, "Date", date);
  await expect(getOption(adminPage, "Asha Rao, Absent")).toBeChecked();
  await getOption(adminPage, "Asha Rao, Present").click();
  await tapButton(adminPage, "Save");
  await expect.poll(() => listStatuses(student)).toEqual(["present"]);
});

test("a class with two absentees takes four taps", async ({ page, college }) => {
  const { faculty, ids } = await createCurrentClass(college);
  for (const name of ["Mei Lin", "Omar Ali"]) {
    await college.createUser({ role: "student", name, sectionId: ids.sectionId });
  }
  await signIn(page, faculty);

  await tapButton(page, "Mark attendance");
  await getOption(page, "Mei Lin, Absent").click();
  await getOption(page, "Omar Ali, Absent").click();
  await tapButton(page, "Save");

  await expect(page.getByText("Attendance saved")).toBeVisible();
  const query = { ...ids, date: college.getDate() };
  const { records } = await getData(faculty.api.GET("/attendance/sheet", { params: { query } }));
  expect(records.map(({ status }) => status)).toEqual(["present", "absent", "absent"]);
});

test("check 10: attendance marked offline syncs on reconnecting", async ({
  page,
  college,
  openPage,
}) => {
  const { faculty, student } = await createCurrentClass(college);
  await signInAndPrefetch(page, faculty);
  await goOffline(page);

  await markAbsent(page);
  await expect(page.getByRole("button", { name: /You're offline.*1 unsent/ })).toBeVisible();
  expect(await listStatuses(student)).toEqual([]);

  await goOnline(page);
  await expect.poll(() => listStatuses(student)).toEqual(["absent"]);
  await expectPercentage(await openPage(student), "0.0%");
});

test("check 10: attendance marked offline survives a reload", async ({ page, college }) => {
  const { faculty, student } = await createCurrentClass(college);
  await signInAndPrefetch(page, faculty);
  await goOffline(page);
  await markAbsent(page);

  await page.reload();
  await tapButton(page, "Mark attendance");
  await expect(getOption(page, "Asha Rao, Absent")).toBeChecked();
  await expect(page.getByText("Waiting to sync").filter({ visible: true })).toBeVisible();

  await goOnline(page);
  await expect.poll(() => listStatuses(student)).toEqual(["absent"]);
});

test("a conflict keeps the server's status until Review chooses otherwise", async ({
  page,
  college,
}) => {
  const { faculty, student, ids } = await createCurrentClass(college);
  await signInAndPrefetch(page, faculty);
  await goOffline(page);
  await markAbsent(page);
  const records = [{ studentId: student.id, status: "late" as const }];
  const body = { ...ids, date: college.getDate(), baseUpdatedAt: null, records };
  await getData(college.admin.api.PUT("/attendance/sheet", { body }));

  await goOnline(page);
  await tapButton(page, /Changed elsewhere/);
  await tapButton(page, /^Review/);
  await expect(page.getByRole("dialog")).toContainText(/Asha Rao.*Absent.*Late/);
  expect(await listStatuses(student)).toEqual(["late"]);

  await tapButton(page, "Keep mine");
  await expect.poll(() => listStatuses(student)).toEqual(["absent"]);
});

test("a combined lecture and its lab batch, both marked offline, sync without a conflict", async ({
  page,
  college,
}) => {
  const section = await college.createSection();
  const lab = await college.createSection({ name: "Lab 1" });
  const faculty = await college.createFaculty();
  const student = await college.createStudent({
    sectionId: section.id,
    additionalSectionIds: [lab.id],
  });
  const course = await college.createCourse({
    facultyIds: [faculty.id],
    sectionIds: [section.id, lab.id],
  });
  await college.createSlot({
    courseId: course.id,
    sectionId: section.id,
    additionalSectionIds: [lab.id],
    facultyId: faculty.id,
    start: "11:30",
    end: "14:00",
  });
  await signInAndPrefetch(page, faculty);
  await goOffline(page);
  await markAbsent(page);

  await tapButton(page, "Mark attendance");
  await tapButton(page, /CSE 3A, Lab 1 · 1 student/);
  await tapButton(page, /CS301 · Lab 1/);
  await expect(getOption(page, "Asha Rao, Absent")).toBeChecked();
  await getOption(page, "Asha Rao, Late").click();
  await tapButton(page, "Save");
  await expect(page.getByRole("button", { name: /2 unsent/ })).toBeVisible();

  await goOnline(page);
  await expect.poll(() => listStatuses(student)).toEqual(["late"]);
});

test("discarded marks do not come back", async ({ page, college }) => {
  const { faculty } = await createCurrentClass(college);
  await signIn(page, faculty);
  await tapButton(page, "Mark attendance");
  await getOption(page, "Asha Rao, Absent").click();

  await tapButton(page, "Back");
  await tapButton(page, "Discard");
  await tapButton(page, "Mark attendance");

  await expect(getOption(page, "Asha Rao, Present")).toBeChecked();
});
