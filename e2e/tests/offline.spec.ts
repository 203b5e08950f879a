import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "../support/college";
import { getButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { goOffline, goOnline, isApiUrl } from "../support/network";
import { signIn, submitCredentials } from "../support/signIn";

function getRoomField(page: Page) {
  return page.getByRole("textbox", { name: "Room" });
}

/** Signs in as the admin and opens the form of a slot in room B-204. */
async function openSlotForm(page: Page, college: College) {
  const { course, section, faculty } = await college.createClass();
  const ids = { courseId: course.id, sectionId: section.id, facultyId: faculty.id };
  const slot = await college.createSlot(ids);
  const params = { path: { id: slot.id } };
  await signIn(page, college.admin);
  await page.goto(`/slots/${slot.id}`);
  await expect(getButton(page, /Dr\. Meera Nair/)).toBeVisible();
  return {
    slot,
    faculty,
    getServerRoom: async () =>
      (await getData(college.admin.api.GET("/timetable/{id}", { params }))).room,
    deleteOnServer: () => college.admin.api.DELETE("/timetable/{id}", { params }),
  };
}

async function saveRoom(page: Page, room: string) {
  await getRoomField(page).fill(room);
  await getButton(page, "Save slot").click();
  await expect(getRoomField(page)).toBeHidden();
}

async function signOut(page: Page) {
  await page.goto("/profile");
  await getButton(page, "Sign out").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
}

test("an offline start shows cached data and when it was synced", async ({ page, college }) => {
  await openSlotForm(page, college);
  await goOffline(page);
  await expect(getButton(page, /You're offline/)).toBeVisible();

  await page.reload();

  await expect(getRoomField(page)).toHaveValue("B-204");
  await expect(getButton(page, /You're offline · Synced \d\d:\d\d/)).toBeVisible();
});

test("a captive portal counts as offline", async ({ page, college }) => {
  const { getServerRoom } = await openSlotForm(page, college);
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route(isApiUrl, (route) =>
    route.fulfill({ headers, contentType: "text/html", body: "<h1>Campus Wi-Fi</h1>" }),
  );

  await saveRoom(page, "C-101");
  await expect(getButton(page, /You're offline · 1 unsent/)).toBeVisible();

  await page.unroute(isApiUrl);
  await expect.poll(getServerRoom).toBe("C-101");
});

test("two offline edits of one record do not conflict", async ({ page, college }) => {
  const { slot, getServerRoom } = await openSlotForm(page, college);
  await goOffline(page);
  await saveRoom(page, "C-101");
  await page.goto(`/slots/${slot.id}`);
  await expect(getRoomField(page)).toHaveValue("C-101");
  await saveRoom(page, "C-102");

  await goOnline(page);

  await expect.poll(getServerRoom).toBe("C-102");
});

test("a retry after a lost response is not a conflict", async ({ page, college }) => {
  const { getServerRoom } = await openSlotForm(page, college);
  await page.route(isApiUrl, async (route) => {
    if (route.request().method() !== "PATCH") return route.fallback();
    await route.fetch();
    return route.abort("connectionreset");
  });
  await saveRoom(page, "C-101");
  expect(await getServerRoom()).toBe("C-101");
  await page.unroute(isApiUrl);

  await getButton(page, /1 change waiting to sync/).click();
  await getButton(page, /^Retry/).click();

  await expect(page.getByText("Nothing waiting")).toBeVisible();
});

test("a rejected write shows what was entered until it is discarded", async ({ page, college }) => {
  const { deleteOnServer } = await openSlotForm(page, college);
  await goOffline(page);
  await saveRoom(page, "C-101");
  await deleteOnServer();

  await goOnline(page);
  await getButton(page, /1 change not synced/).click();
  await expect(page.getByText("C-101", { exact: true }).filter({ visible: true })).toBeVisible();

  await getButton(page, /^Discard:/).click();
  await getButton(page, "Discard").click();
  await expect(page.getByText("Nothing waiting")).toBeVisible();
});

test("an unsent write waits for its own user to sign in again", async ({ page, college }) => {
  const { faculty, getServerRoom } = await openSlotForm(page, college);
  await goOffline(page);
  await saveRoom(page, "C-101");
  await signOut(page);
  await expect(getButton(page, "Sign in")).toBeVisible();
  await goOnline(page);

  await submitCredentials(page, faculty);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await page.goto("/sync");
  await expect(page.getByText("Nothing waiting")).toBeVisible();
  expect(await getServerRoom()).toBe("B-204");

  await signOut(page);
  await submitCredentials(page, college.admin);
  await expect.poll(getServerRoom).toBe("C-101");
});
