import type { Page } from "@playwright/test";

/** Chooses a CSV file of `lines` on an import screen, and waits for its preview. */
export async function chooseCsvFile(page: Page, lines: string[]): Promise<void> {
  const chooserEvent = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (a|another) file$/ }).click();
  const file = {
    name: "January intake.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  };
  await (await chooserEvent).setFiles(file);
  await page.getByRole("heading", { name: "Preview" }).waitFor();
}
