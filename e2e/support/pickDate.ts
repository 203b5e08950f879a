import type { Page } from "@playwright/test";

/** Sets the date field named `label` to `date` ("YYYY-MM-DD"). */
export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole("button", { name: `${label},` }).click();
  await page.getByTestId("date-time-input").fill(date);
  await page.getByRole("button", { name: "Done" }).click();
}
