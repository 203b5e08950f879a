import { expect, type Page } from "@playwright/test";
import { drawHandwrittenPage } from "@semestra/dev/demo/photos";

export async function chooseFiles(page: Page, images: readonly Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photos" }).click();
  await (
    await fileChooser
  ).setFiles(
    images.map((buffer, index) => ({
      name: `page-${index + 1}.png`,
      mimeType: "image/png",
      buffer,
    })),
  );
}

/** Adds `count` handwritten pages to the open photo field, and waits until they are stored. */
export async function addPhotos(page: Page, count: number): Promise<void> {
  const removeButtons = page.getByRole("button", { name: /^Remove photo/ });
  const initialCount = await removeButtons.count();
  const pages = Array.from({ length: count }, (_, index) =>
    drawHandwrittenPage([`Page ${initialCount + index + 1}`, "The relation is in 2NF."]),
  );
  await chooseFiles(page, pages);
  await expect(removeButtons).toHaveCount(initialCount + count);
}
