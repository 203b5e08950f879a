import { expect, type Page } from "@playwright/test";
import type { Person, Tenant } from "@semestra/dev/demo/accounts";

/** Picks `tenant` on the institution picker. */
export async function chooseInstitution(page: Page, tenant: Tenant): Promise<void> {
  await page.getByRole("searchbox", { name: "Search by name or code" }).fill(tenant.code);
  await page.getByRole("button", { name: tenant.name }).click();
}

/** Fills and submits the sign-in form, without waiting for the result. */
export async function submitCredentials(
  page: Page,
  { email, password }: Pick<Person, "email" | "password">,
): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Opens a fresh install of the app, signs in as `person`, and waits for the tabs. */
export async function signIn(
  page: Page,
  person: Pick<Person, "tenant" | "email" | "password">,
): Promise<void> {
  await page.goto("/");
  await chooseInstitution(page, person.tenant);
  await submitCredentials(page, person);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}
