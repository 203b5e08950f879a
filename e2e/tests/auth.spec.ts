import type { Page } from "@playwright/test";
import type { Tenant } from "@semestra/dev/demo/accounts";
import { getData } from "@semestra/dev/demo/api";

import { expect, test } from "../support/fixtures";
import { waitForMail } from "../support/mail";
import { goOffline } from "../support/network";
import { chooseInstitution, signIn, submitCredentials } from "../support/signIn";

const NEW_PASSWORD = "a brand new password";
const SETUP_CODE_PATTERN = /Setup code: (\S+)/;

async function openSignIn(page: Page, tenant: Tenant): Promise<void> {
  await page.goto("/");
  await chooseInstitution(page, tenant);
}

async function submitSetupCode(page: Page, setupCode: string): Promise<void> {
  await page.getByRole("textbox", { name: "Setup code" }).fill(setupCode);
  await page.getByRole("textbox", { name: "New password" }).fill(NEW_PASSWORD);
  await page.getByRole("button", { name: "Set password" }).click();
}

async function expectPortal(page: Page): Promise<void> {
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

async function openProfile(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Profile" }).click();
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
}

test("check 11: a user of another institution is not found", async ({
  page,
  college,
  createCollege,
}) => {
  const otherCollege = await createCollege();
  await openSignIn(page, otherCollege.tenant);

  await submitCredentials(page, college.admin);

  await expect(page.getByText("Account not found at this institution.")).toBeVisible();
});

test("a wrong password is refused", async ({ page, college }) => {
  await openSignIn(page, college.tenant);

  await submitCredentials(page, { email: college.admin.email, password: "not my password" });

  await expect(page.getByText("Wrong email or password.")).toBeVisible();
});

test("signing in offline shows the offline message", async ({ page, college }) => {
  await openSignIn(page, college.tenant);
  await goOffline(page);

  await submitCredentials(page, college.admin);

  await expect(page.getByText(/You're offline/)).toBeVisible();
});

test("a new user sets a password with a setup code", async ({ page, college }) => {
  const { id, email } = await college.createUser({ role: "faculty", name: "Ravi Menon" });
  const { setupCode } = await getData(
    college.admin.api.POST("/users/{id}/setup-code", { params: { path: { id } } }),
  );
  await openSignIn(page, college.tenant);
  await page.getByRole("textbox", { name: "Email" }).fill(email);

  await page.getByText("Use your setup code").click();
  await submitSetupCode(page, setupCode);

  await expectPortal(page);
});

test("a forgotten password is reset with a mailed code", async ({ page, college }) => {
  const { email } = college.admin;
  await openSignIn(page, college.tenant);
  await page.getByRole("textbox", { name: "Email" }).fill(email);

  await page.getByText("Forgot your password?").click();
  await page.getByRole("button", { name: "Email me a code" }).click();
  const message = await waitForMail(email, SETUP_CODE_PATTERN);
  await submitSetupCode(page, SETUP_CODE_PATTERN.exec(message)?.[1] ?? "");

  await expectPortal(page);
});

test("a changed password signs in", async ({ page, college }) => {
  await signIn(page, college.admin);
  await openProfile(page);

  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByRole("textbox", { name: "Current password" }).fill(college.admin.password);
  await page.getByRole("textbox", { name: "New password" }).fill(NEW_PASSWORD);
  await page.getByRole("button", { name: "Save password" }).click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await signOut(page);
  await submitCredentials(page, { email: college.admin.email, password: NEW_PASSWORD });

  await expectPortal(page);
});

test("a disabled user is signed out on their next request", async ({ page, college }) => {
  const student = await college.createStudent();
  await signIn(page, student);

  await getData(
    college.admin.api.PATCH("/users/{id}", {
      params: { path: { id: student.id } },
      body: { disabled: true },
    }),
  );
  await page.reload();

  await expect(page.getByText(/signed out because your account is disabled/)).toBeVisible();
});

test("an invalid access token is refreshed without signing in again", async ({ page, college }) => {
  await signIn(page, college.admin);
  await page.route(
    "**/me",
    (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: "Bearer expired" },
      }),
    { times: 1 },
  );
  const repeatedRequest = page.waitForResponse(
    (response) => response.url().endsWith("/me") && response.ok(),
  );

  await page.reload();
  await repeatedRequest;

  await expectPortal(page);
});

test("the session survives a restart without a network", async ({ page, college }) => {
  await signIn(page, college.admin);

  await goOffline(page);
  await page.reload();

  await expectPortal(page);
});

test("the next user of a device gets their own portal", async ({ page, college }) => {
  const student = await college.createStudent();
  await signIn(page, college.admin);
  await openProfile(page);

  await signOut(page);
  await submitCredentials(page, student);

  await expect(page.getByRole("button", { name: "Scan to board" }).last()).toBeVisible();
  await expect(page.getByText("Priya")).toHaveCount(0);
});
