import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";

import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";
import { createRide } from "../support/transport";

async function startDisplay(page: Page, busId: string): Promise<void> {
  await page.goto(`/buses/${busId}/code`);
  await tapButton(page, "Use this device on the bus");
  await tapButton(page, "Sign out and start");
  await expect(page.getByRole("button", { name: "Stop this display" })).toBeVisible();
}

async function fillStops(page: Page, names: string[]): Promise<void> {
  await page.goto("/routes");
  await tapButton(page, "Add route");
  await page.getByRole("textbox", { name: "Name" }).fill("North Loop");
  await page.getByRole("textbox", { name: "Stop 1" }).click();
  for (const [index, name] of names.entries()) {
    await expect(page.getByRole("textbox", { name: `Stop ${index + 1}` })).toBeFocused();
    await page.keyboard.type(`${name}\n`);
  }
}

test("an admin adds a route and moves a stop", async ({ page, college }) => {
  await signIn(page, college.admin);
  await fillStops(page, ["Lake View", "Old Bridge", "Market Square"]);

  await tapButton(page, "Move or remove Market Square");
  await tapButton(page, "Move up");
  await tapButton(page, "Save route");

  await expect(page.getByRole("listitem")).toHaveText(["Lake View", "Market Square", "Old Bridge"]);
});

test("a stop is reordered by dragging its handle", async ({ page, college }) => {
  await signIn(page, college.admin);
  await fillStops(page, ["Lake View", "Old Bridge"]);
  const input = page.getByRole("textbox", { name: "Stop 1" });
  const { x = 0, y = 0, height = 0 } = (await input.boundingBox()) ?? {};
  const handle = { x: x - 22, y: y + height / 2 };

  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(handle.x, handle.y + 3, { steps: 10 });
  await page.mouse.move(handle.x, handle.y + height + 16, { steps: 30 });
  await page.mouse.up();

  await expect(input).toHaveValue("Old Bridge");
});

test("an admin adds a bus", async ({ page, college }) => {
  const { routeId } = await createRide(college);
  await signIn(page, college.admin);
  await page.goto(`/routes/${routeId}`);

  await page.getByText("Add bus").click();
  await page.getByRole("textbox", { name: "Bus number" }).fill("7");
  await tapButton(page, "Save bus");

  await expect(page.getByRole("button", { name: /^Bus 7/ })).toBeVisible();
});

test("a whole section is assigned to a route", async ({ page, college }) => {
  const { routeId } = await createRide(college);
  const section = await college.createSection();
  await college.createStudent({ name: "Kiran Shah", sectionId: section.id });
  await signIn(page, college.admin);
  await page.goto(`/routes/${routeId}`);

  await tapButton(page, "Assign students");
  await tapButton(page, /^Whole sections,/);
  await page.getByRole("checkbox", { name: /CSE 3A/ }).click();
  await tapButton(page, "Done");
  await tapButton(page, "Assign to route");

  await expect(
    page.getByRole("button", { name: "Remove Kiran Shah from the route" }),
  ).toBeVisible();
});

test("a manual boarding reaches the student", async ({ page, college, openPage }) => {
  const { busId, student } = await createRide(college);
  await signIn(page, college.admin);
  await page.goto(`/buses/${busId}`);

  await page.getByRole("tab", { name: "Not boarded 1" }).click();
  await tapButton(page, `Add a boarding for ${student.name}`);
  await tapButton(page, "Add boarding");

  await expect(page.getByText("Everyone boarded")).toBeVisible();
  const studentPage = await openPage(student);
  await studentPage.goto("/transport");
  await expect(studentPage.getByText("Bus 12 · Added by staff")).toBeVisible();
});

test("a display survives a restart, without the admin's session", async ({ page, college }) => {
  const { busId } = await createRide(college);
  await signIn(page, college.admin);
  await startDisplay(page, busId);

  await page.goto("/users");

  await expect(page.getByRole("img", { name: "Boarding code" })).toBeVisible();
  await tapButton(page, "Stop this display");
  await tapButton(page, "Stop");
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
});

test("a revoked display shows no code", async ({ page, college, openPage }) => {
  const { busId } = await createRide(college);
  await signIn(page, college.admin);
  await startDisplay(page, busId);
  const adminPage = await openPage(college.admin);
  await adminPage.goto(`/buses/${busId}/displays`);

  await tapButton(adminPage, "Revoke");
  await adminPage.getByRole("alertdialog").getByRole("button", { name: "Revoke" }).click();
  await expect(adminPage.getByText("Display revoked")).toBeVisible();
  await page.reload();

  await expect(page.getByText("This display was turned off")).toBeVisible();
  const params = { path: { id: busId } };
  const displays = await getData(college.admin.api.GET("/buses/{id}/displays", { params }));
  expect(displays.items).toEqual([]);
});
