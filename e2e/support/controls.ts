import type { Locator, Page } from "@playwright/test";

/** The last match, because a sheet or dialog follows the screen that it covers. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true }).last();
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Sets the date field named `label` to `date` ("YYYY-MM-DD"). */
export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await tapButton(page, new RegExp(`^${label},`));
  await page.getByTestId("date-time-input").fill(date);
  await tapButton(page, "Done");
}
