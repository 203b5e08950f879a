import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";

import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/network";
import { signIn } from "../support/signIn";

async function openUser(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name: "Users" }).click();
  await tapButton(page, new RegExp(name));
}

async function fillNewUser(page: Page, name: string, email: string): Promise<void> {
  await page.getByRole("tab", { name: "Users" }).click();
  await tapButton(page, "Add user");
  await page.getByRole("textbox", { name: "Full name" }).fill(name);
  await page.getByRole("textbox", { name: "Email", exact: true }).fill(email);
}

test("an admin adds a student, whose setup code works", async ({ page, college }) => {
  await college.createSection();
  await signIn(page, college.admin);
  await fillNewUser(page, "Asha Rao", "asha@college.example");
  await tapButton(page, /^Section,/);
  await page.getByRole("radio", { name: /CSE 3A/ }).click();

  await tapButton(page, "Add user");

  const setupCode = await page.getByTestId("setup-code").innerText();
  const body = {
    tenantId: college.tenant.id,
    email: "asha@college.example",
    setupCode,
    password: "a new password",
  };
  const { user } = await getData(college.admin.api.POST("/auth/set-password", { body }));
  expect(user.sectionName).toBe("CSE 3A");
});

test("a duplicate email is reported in the form", async ({ page, college }) => {
  await signIn(page, college.admin);
  await fillNewUser(page, "Asha Rao", college.admin.email.toUpperCase());

  await tapButton(page, "Add user");

  await expect(page.getByText("Someone here already has this email.")).toBeVisible();
});

test("a user added offline reaches the server on reconnect", async ({ page, college }) => {
  await signIn(page, college.admin);
  await fillNewUser(page, "Asha Rao", "asha@college.example");
  await goOffline(page);
  await tapButton(page, "Add user");
  await expect(page.getByRole("button", { name: /Asha Rao/ })).toContainText("Waiting to sync");

  await goOnline(page);

  await expect(page.getByText("Waiting to sync")).toBeHidden();
  const { items } = await getData(
    college.admin.api.GET("/users", { params: { query: { search: "asha" } } }),
  );
  expect(items).toHaveLength(1);
});

test("search finds a student by roll number", async ({ page, college }) => {
  await college.createUser({ role: "student", name: "Asha Rao", rollNumber: "23CS002" });
  await college.createUser({ role: "student", name: "Ben Okafor", rollNumber: "23CS003" });
  await signIn(page, college.admin);
  await page.getByRole("tab", { name: "Users" }).click();

  await page.getByLabel("Name, email or roll number").fill("cs003");

  await expect(page.getByRole("button", { name: /Asha Rao/ })).toBeHidden();
  await expect(page.getByRole("button", { name: /Ben Okafor/ })).toBeVisible();
});

test("the filter lists users who never signed in", async ({ page, college }) => {
  await college.createStudent();
  await college.createUser({ role: "student", name: "Ben Okafor" });
  await signIn(page, college.admin);
  await page.getByRole("tab", { name: "Users" }).click();

  await tapButton(page, "Filters");
  await page.getByRole("radio", { name: "Never signed in" }).click();
  await tapButton(page, "Show users");

  await expect(page.getByRole("button", { name: /Ben Okafor/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Asha Rao/ })).toBeHidden();
});

test("an admin gives a faculty member a course", async ({ page, college }) => {
  await college.createUser({ role: "faculty", name: "Meera Nair" });
  await college.createCourse();
  await signIn(page, college.admin);
  await openUser(page, "Meera Nair");
  await tapButton(page, "Edit user");
  await tapButton(page, /^Courses,/);
  await page.getByRole("checkbox", { name: /CS301/ }).click();
  await tapButton(page, "Done");

  await tapButton(page, "Save");

  await expect(page.getByRole("button", { name: /Operating Systems.*CS301/ })).toBeVisible();
});

test("a disabled user is refused at once", async ({ page, college }) => {
  const student = await college.createStudent();
  await signIn(page, college.admin);
  await openUser(page, student.name);

  await tapButton(page, "Disable account");
  await tapButton(page, "Disable");

  await expect(page.getByText("Account disabled")).toBeVisible();
  expect((await student.api.GET("/me")).error?.code).toBe("account_disabled");
});

test("a deleted user leaves the list", async ({ page, college }) => {
  await college.createUser({ role: "student", name: "Asha Rao" });
  await signIn(page, college.admin);
  await openUser(page, "Asha Rao");

  await tapButton(page, "Delete user");
  await tapButton(page, "Delete for good");

  await expect(page.getByRole("button", { name: /Priya Desai/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Asha Rao/ })).toBeHidden();
});

test("the last admin cannot disable themselves", async ({ page, college }) => {
  await signIn(page, college.admin);
  await openUser(page, college.admin.name);

  await tapButton(page, "Disable account");
  await tapButton(page, "Disable");

  await expect(page.getByText(/This is the only active admin/)).toBeVisible();
});

test("an admin adds and deletes a section", async ({ page, college }) => {
  await signIn(page, college.admin);
  await page.goto("/sections");
  await tapButton(page, "Add section");
  await page.getByRole("textbox", { name: "Name" }).fill("ME 1A");
  await page.getByRole("textbox", { name: "Year of study" }).fill("1");
  await tapButton(page, "Save section");

  await tapButton(page, /ME 1A/);
  await tapButton(page, "Edit section");
  await tapButton(page, "Delete section");
  await tapButton(page, "Delete");

  await expect(page.getByText("No sections yet")).toBeVisible();
});

test("an admin chooses the holiday region", async ({ page, college }) => {
  await signIn(page, college.admin);
  await tapButton(page, "Profile");
  await tapButton(page, new RegExp(college.tenant.name));
  await tapButton(page, /^State or region,/);
  await page.getByRole("dialog").getByLabel("Search", { exact: true }).fill("karn");
  await page.getByRole("radio", { name: /Karn/ }).click();

  await tapButton(page, "Save");

  await expect(page.getByText("Settings saved")).toBeVisible();
  expect((await getData(college.admin.api.GET("/me"))).tenant.region).toBe("KA");
});
