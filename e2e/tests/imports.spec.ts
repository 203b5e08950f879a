import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "../support/college";
import { pickDate, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { chooseCsvFile } from "../support/imports";
import { waitForMail } from "../support/mail";
import { signIn } from "../support/signIn";

const WEEK_DAY_OFFSETS = [-5, -4, -3, -2, -1];

function buildEmail(college: College, localPart: string) {
  return `${localPart}@${college.tenant.code.toLowerCase()}.example`;
}

async function importFile(page: Page, kind: string, lines: string[], expectedCount: string) {
  await tapButton(page, new RegExp(`^${kind}.+`));
  await chooseCsvFile(page, lines);
  await tapButton(page, `Import ${expectedCount}`);
  await expect(page.getByText(`${expectedCount} imported`)).toBeVisible();
}

async function importCollege(page: Page, college: College) {
  await tapButton(page, "Import");
  const users = [
    "Name,Email,Role,Roll number,Section",
    `Dr. Meera Nair,${buildEmail(college, "meera")},Faculty,,`,
    `Asha Rao,${buildEmail(college, "asha")},,1,CSE 1A`,
    `Ben Okafor,${buildEmail(college, "ben")},,2,CSE 1A`,
  ];
  await importFile(page, "Users", users, "3 users");
  await tapButton(page, "Done");
  const courses = ["Code,Title,Faculty,Sections", "CS101,Programming,Dr. Meera Nair,CSE 1A"];
  await importFile(page, "Courses", courses, "1 course");
  await tapButton(page, "Done");
  const slots = [1, 2, 3, 4, 5, 6, 7].map((day) => `CS101,${day},2:00 PM,3:00 PM,B-204`);
  await importFile(page, "Timetable", ["Course,Day,Start,End,Room", ...slots], "7 classes");
  await tapButton(page, "Done");
}

/** Mails the setup codes, and sets the faculty member's password with hers. */
async function activateFaculty(page: Page, college: College) {
  await tapButton(page, /^Setup codes/);
  await tapButton(page, "Mail the codes");
  await tapButton(page, "Mail");
  const credentials = { email: buildEmail(college, "meera"), password: "a new password" };
  const setupCode = /Setup code: (\S+)/.exec(await waitForMail(credentials.email))?.[1] ?? "";
  const body = { tenantId: college.tenant.id, setupCode, ...credentials };
  await getData(college.admin.api.POST("/auth/set-password", { body }));
  return { tenant: college.tenant, ...credentials };
}

/** Asha is absent on the first two of five days. */
async function markWeek(page: Page, college: College) {
  const { items } = await getData(college.admin.api.GET("/timetable"));
  const classQuery = `courseId=${items[0]?.courseId}&sectionIds=${items[0]?.sectionId}`;
  for (const [index, dayOffset] of WEEK_DAY_OFFSETS.entries()) {
    await page.goto(`/attendance/mark?${classQuery}&date=${college.getDate(dayOffset)}`);
    const option = page.getByRole("radio", {
      name: `Asha Rao, ${index < 2 ? "Absent" : "Present"}`,
    });
    await option.click();
    const saveResponse = page.waitForResponse((response) => response.request().method() === "PUT");
    await tapButton(page, "Save");
    expect((await saveResponse).ok()).toBe(true);
  }
}

async function cancelTodaysClass(page: Page) {
  await page.goto("/timetable");
  await tapButton(page, /^Programming, /);
  await tapButton(page, /^Cancel this class/);
  await tapButton(page, "Cancel class");
  await expect(page.getByRole("button", { name: /^Programming, .*Cancelled/ })).toBeVisible();
}

async function exportShortage(page: Page, college: College) {
  await page.goto("/reports");
  await tapButton(page, /Student below 75%/);
  await expect(page.getByRole("button", { name: /^Asha Rao, 60.0%/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Ben Okafor/ })).toBeHidden();
  const downloadEvent = page.waitForEvent("download");
  await tapButton(page, "Export as a spreadsheet");
  expect((await downloadEvent).suggestedFilename()).toBe(
    `Attendance shortage ${college.getDate()}.xlsx`,
  );
}

async function rollOverTerm(page: Page, college: College) {
  await page.goto("/terms/rollover");
  for (const [name, firstDayOffset, lastDayOffset] of [
    ["First term", -60, 10],
    ["Second term", 20, 120],
  ] as const) {
    await page.getByText("Add a new term").click();
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await pickDate(page, "First day", college.getDate(firstDayOffset));
    await pickDate(page, "Last day", college.getDate(lastDayOffset));
    await tapButton(page, "Save term");
    await expect(page.getByRole("button", { name: `term, ${name}` })).toBeVisible();
  }
  await tapButton(page, "Continue");
  await tapButton(page, "Preview rollover");
  await expect(page.getByText("7 timetable slots")).toBeVisible();
  await tapButton(page, "Roll over");
  await tapButton(page, "Confirm");
  await expect(page.getByRole("button", { name: /Second term.*1 course/ })).toBeVisible();
}

test("an empty tenant goes from import to the next term", async ({ page, college, openPage }) => {
  test.slow();
  await signIn(page, college.admin);
  const facultyPage = await openPage();

  await test.step("import", () => importCollege(page, college));
  await test.step("setup codes", async () =>
    signIn(facultyPage, await activateFaculty(page, college)));
  await test.step("a marked week", () => markWeek(facultyPage, college));
  await test.step("a cancellation", () => cancelTodaysClass(facultyPage));
  await test.step("the shortage export", () => exportShortage(page, college));
  await test.step("rollover", () => rollOverTerm(page, college));
});

test("an admin chooses the email column, and exports the new user's setup code", async ({
  page,
  college,
}) => {
  await signIn(page, college.admin);
  await page.goto("/imports/users");
  await chooseCsvFile(page, ["Name,Correo", `Asha Rao,${buildEmail(college, "asha")}`]);

  await tapButton(page, /Which column has the email/);
  await page.getByRole("radio", { name: /Correo/ }).click();
  await tapButton(page, "Import 1 user");
  await tapButton(page, /Send setup codes/);
  await tapButton(page, "Export to hand out");
  const downloadEvent = page.waitForEvent("download");
  await tapButton(page, "Export");

  expect((await downloadEvent).suggestedFilename()).toBe("Setup codes.xlsx");
});
