import { createHmac } from "node:crypto";

import type { Locator, Page } from "@playwright/test";
import type { Person } from "@semestra/dev/demo/accounts";
import { getData } from "@semestra/dev/demo/api";

import { pointCameraAt, test } from "../support/camera";
import { tapButton } from "../support/controls";
import { expect } from "../support/fixtures";
import { goOffline } from "../support/network";
import { signIn } from "../support/signIn";
import { createRide } from "../support/transport";

async function openBusCode(adminPage: Page, busId: string): Promise<Locator> {
  await adminPage.goto(`/buses/${busId}/code`);
  return adminPage.getByRole("img", { name: "Boarding code" });
}

async function openScanner(page: Page): Promise<void> {
  await page.context().grantPermissions(["camera"]);
  await tapButton(page, "Scan to board");
}

async function listBoardings(student: Person) {
  return (await getData(student.api.GET("/boardings"))).items;
}

test("check 8: scanning the bus screen boards the student", async ({ page, college, openPage }) => {
  const { busId, student } = await createRide(college);
  await signIn(page, student);
  const requestedHostnames = new Set<string>();
  page.on("request", (request) => requestedHostnames.add(new URL(request.url()).hostname));
  await pointCameraAt(await openBusCode(await openPage(college.admin), busId));

  await openScanner(page);

  const result = page.getByRole("heading", { name: /^Boarded at/ });
  await expect(result).toBeVisible();
  const boardings = await listBoardings(student);
  expect(boardings).toMatchObject([{ busId, manual: false }]);
  const time = new Date(boardings[0]?.scannedAt ?? "").toLocaleTimeString("en-GB", {
    timeZone: college.tenant.timeZone,
    timeStyle: "short",
  });
  await expect(result).toHaveText(`Boarded at ${time}`);
  expect(["", "localhost", "127.0.0.1"]).toEqual(expect.arrayContaining([...requestedHostnames]));
});

test("check 9: a code image older than 60 seconds has expired", async ({
  page,
  college,
  openPage,
  sql,
}) => {
  const { busId, student } = await createRide(college);
  const { rows } = await sql.query("SELECT qr_secret FROM buses WHERE id = $1", [busId]);
  const message = `${busId}|${Math.floor((Date.now() - 61_000) / 30_000)}`;
  const signature = createHmac("sha256", rows[0].qr_secret).update(message).digest("hex");
  const adminPage = await openPage(college.admin);
  await adminPage.route("**/qr", async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), code: `${message}|${signature.slice(0, 16)}` };
    await route.fulfill({ response, json });
  });
  await pointCameraAt(await openBusCode(adminPage, busId));
  await signIn(page, student);

  await openScanner(page);

  await expect(page.getByRole("heading", { name: "Code expired, scan again." })).toBeVisible();
  expect(await listBoardings(student)).toEqual([]);
});

test("check 9: a second scan creates no second record", async ({ page, college, openPage }) => {
  const { busId, student } = await createRide(college);
  await signIn(page, student);
  const busCode = await openBusCode(await openPage(college.admin), busId);
  await pointCameraAt(busCode);
  await openScanner(page);
  await expect(page.getByRole("heading", { name: /^Boarded at/ })).toBeVisible();
  await pointCameraAt(busCode);

  await tapButton(page, "Scan again");

  await expect(page.getByRole("heading", { name: "Already boarded." })).toBeVisible();
  expect(await listBoardings(student)).toHaveLength(1);
});

test("an offline scan shows an error and is not queued", async ({ page, college, openPage }) => {
  const { busId, student } = await createRide(college);
  await signIn(page, student);
  await pointCameraAt(await openBusCode(await openPage(college.admin), busId));
  await goOffline(page);

  await openScanner(page);

  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  await expect(page.getByRole("button", { name: /You're offline/ })).not.toContainText("unsent");
});

test("check 12: a denied camera is explained, with a settings link", async ({ page, college }) => {
  const { student } = await createRide(college);
  await signIn(page, student);
  // An explicit empty grant denies every permission.
  await page.context().grantPermissions([]);

  await tapButton(page, "Scan to board");

  await expect(page.getByText(/needs the camera to read the code on your bus/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
});
