import type { Page } from "@playwright/test";
import type { Person } from "@semestra/dev/demo/accounts";
import { createApiClient, getData } from "@semestra/dev/demo/api";

import { expect, test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/network";
import { signIn } from "../support/signIn";

/** Returns once the socket is connected, which the app follows with its catch-up request. */
async function signInAndConnect(page: Page, person: Person): Promise<void> {
  await Promise.all([page.waitForResponse("**/notices?limit=50"), signIn(page, person)]);
}

async function announceToEveryone(admin: Person, title: string): Promise<void> {
  const body = { title, body: "", audience: { type: "everyone" } } as const;
  await getData(admin.api.POST("/announcements", { body }));
}

test("a grade saved through another server appears live and opens the submission", async ({
  page,
  college,
  replicaUrl,
}) => {
  const { course, faculty, student } = await college.createClass();
  const assignment = await getData(
    faculty.api.POST("/assignments", {
      body: {
        courseId: course.id,
        title: "Paging exercises",
        instructions: "",
        dueAt: college.getInstant(3, "23:59"),
        maxMarks: 10,
      },
    }),
  );
  const submission = await getData(
    student.api.POST("/submissions", {
      body: { assignmentId: assignment.id, text: "My answer", attachmentIds: [] },
    }),
  );
  await signInAndConnect(page, student);

  await getData(
    createApiClient(replicaUrl, faculty.accessToken).PUT("/submissions/{id}/grade", {
      params: { path: { id: submission.id } },
      body: { marks: 8, feedback: "Clear reasoning." },
    }),
  );
  await page.getByRole("button", { name: /^Graded/ }).click();

  await expect(page.getByText("8 / 10").filter({ visible: true })).toBeVisible();
  await expect(page.getByText("Clear reasoning.", { exact: true })).toBeVisible();
});

test("an admin's announcement reaches a section's student, who reads it", async ({
  page,
  college,
  openPage,
}) => {
  const { student } = await college.createClass();
  const studentPage = await openPage(student);
  await signIn(page, college.admin);

  await page.getByRole("button", { name: "Notices" }).click();
  await page.getByRole("button", { name: "New announcement" }).first().click();
  await page.getByRole("radio", { name: "Sections" }).click();
  await page.getByRole("button", { name: /^Sections, / }).click();
  await page.getByRole("checkbox", { name: /CSE 3A/ }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Lab coats");
  await page.getByRole("textbox", { name: /Message/ }).fill("Bring one on Friday.");
  await page.getByRole("button", { name: "Send announcement" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Send" }).click();
  await expect(page.getByRole("button", { name: /^Lab coats/ })).toBeVisible();

  await studentPage.getByRole("button", { name: "Notices, 1 unread" }).click();
  await studentPage.getByRole("button", { name: /^Unread, Lab coats/ }).click();
  const sheet = studentPage.getByRole("dialog", { name: "Lab coats" });
  await expect(sheet.getByText("To: CSE 3A")).toBeVisible();
  await expect(sheet.getByText("Bring one on Friday.")).toBeVisible();
  await sheet.getByRole("button", { name: "Close" }).click();
  await expect(studentPage.getByRole("button", { name: /^Lab coats, Bring/ })).toBeVisible();
});

test("notices sent while the phone was offline arrive on reconnecting", async ({
  page,
  college,
}) => {
  await signInAndConnect(page, await college.createStudent());
  await goOffline(page);
  await announceToEveryone(college.admin, "Sports day");
  await announceToEveryone(college.admin, "Library hours");

  await goOnline(page);

  await page.getByRole("button", { name: "2 new notices" }).click();
  await expect(page.getByRole("button", { name: /^Unread, / })).toHaveCount(2);
});

test("reading notices lowers the unread count", async ({ page, college }) => {
  const student = await college.createStudent();
  await announceToEveryone(college.admin, "Sports day");
  await announceToEveryone(college.admin, "Library hours");
  await signIn(page, student);
  await page.goto("/notices");

  await Promise.all([
    page.waitForResponse("**/notices/*/read"),
    page.getByRole("button", { name: /^Unread, Sports day/ }).click(),
  ]);
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByText("1 unread")).toBeVisible();
  await page.getByRole("button", { name: "Mark all read" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Notices", exact: true })).toBeVisible();
});

test("a timetable notice opens the timetable tab", async ({ page, college }) => {
  const { course, faculty, section, student } = await college.createClass();
  const slot = await college.createSlot({
    courseId: course.id,
    sectionId: section.id,
    facultyId: faculty.id,
    day: college.getWeekday(1),
  });
  await getData(
    college.admin.api.PUT("/timetable/{id}/periods/{date}", {
      params: { path: { id: slot.id, date: college.getDate(1) } },
      body: { cancelled: true },
    }),
  );
  await signIn(page, student);

  await page.getByRole("button", { name: /^Notices/ }).click();
  await page.getByRole("button", { name: /^Unread, .*cancelled/i }).click();

  await expect(
    page.getByText("Cancelled", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByRole("tab", { name: "Timetable", includeHidden: true })).toHaveCount(1);
});

test("a user who is disabled while connected is signed out", async ({ page, college }) => {
  const student = await college.createStudent();
  await signInAndConnect(page, student);

  await getData(
    college.admin.api.PATCH("/users/{id}", {
      params: { path: { id: student.id } },
      body: { disabled: true },
    }),
  );

  await expect(page.getByText(/account is disabled/)).toBeVisible();
});
