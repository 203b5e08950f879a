import type { Locator, Page } from "@playwright/test";
import { type ApiClient, getData } from "@semestra/dev/demo/api";
import { drawHandwrittenPage, uploadPhoto } from "@semestra/dev/demo/photos";

import { expect, test } from "../support/fixtures";
import { goOffline, goOnline } from "../support/network";
import { addPhotos, chooseFiles } from "../support/photos";
import { signIn } from "../support/signIn";

async function openCourse(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Courses" }).click();
  await page.getByRole("button", { name: /Operating Systems/ }).click();
  await expect(page.getByRole("heading", { name: "Operating Systems" })).toBeVisible();
}

async function fillNewContent(page: Page, title: string, photoCount: number): Promise<void> {
  await page.getByRole("button", { name: "Add content" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await addPhotos(page, photoCount);
}

function createContent(
  api: ApiClient,
  courseId: string,
  title: string,
  attachmentIds: string[] = [],
) {
  return getData(api.POST("/content", { body: { courseId, title, body: "", attachmentIds } }));
}

async function listContent(api: ApiClient, courseId: string) {
  return (await getData(api.GET("/content", { params: { query: { courseId } } }))).items;
}

async function listTitles(api: ApiClient, courseId: string): Promise<string[]> {
  return (await listContent(api, courseId)).map((item) => item.title);
}

async function expectLoadedImage(container: Locator): Promise<void> {
  await expect(container.locator("img").last()).toHaveJSProperty("naturalWidth", 900);
}

function countLocalPhotos(page: Page): Promise<number> {
  return page.evaluate(async () => (await (await caches.open("document")).keys()).length);
}

test("content with photos reaches the student", async ({ page, college, openPage }) => {
  const { faculty, student } = await college.createClass();
  await signIn(page, faculty);
  await openCourse(page);
  await expect(page.getByText("No content yet")).toBeVisible();

  await fillNewContent(page, "Deadlocks", 2);
  await page.getByRole("textbox", { name: "Text" }).fill("See https://example.com/locks.");
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(page.getByText("Content published")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add content" })).toBeVisible();

  const studentPage = await openPage(student);
  await openCourse(studentPage);
  await studentPage.getByRole("button", { name: /Deadlocks.*2 photos/ }).click();
  await expect(studentPage.getByRole("link", { name: "https://example.com/locks" })).toBeVisible();
  await studentPage.getByRole("button", { name: "Photo 1 of 2" }).click();
  const viewer = studentPage.getByRole("dialog", { name: "Photos" });
  await viewer.getByRole("button", { name: "Next photo" }).click();
  await expect(viewer.getByText("2 of 2")).toBeVisible();
  await expectLoadedImage(viewer);
});

test("content that is added offline survives a restart and syncs with its photo", async ({
  page,
  college,
}) => {
  const { faculty, course } = await college.createClass();
  await signIn(page, faculty);
  await openCourse(page);
  await goOffline(page);

  await fillNewContent(page, "Deadlocks", 1);
  await page.getByRole("button", { name: "Publish" }).click();
  const card = page.getByRole("button", { name: /Deadlocks/ });
  await expect(card).toContainText("Waiting to sync");
  await page.reload();
  await expectLoadedImage(card);
  await goOnline(page);

  await expect(card).not.toContainText("Waiting to sync");
  const [item] = await listContent(faculty.api, course.id);
  expect(item?.attachmentIds).toHaveLength(1);
  await expect.poll(() => countLocalPhotos(page)).toBe(0);
});

test("a student reads an unopened item and its photo offline", async ({ page, college }) => {
  const { faculty, student, course } = await college.createClass();
  const photoId = await uploadPhoto(faculty.api, drawHandwrittenPage(["Deadlocks"]));
  await createContent(faculty.api, course.id, "Deadlocks", [photoId]);
  await signIn(page, student);
  await openCourse(page);
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open("cache")).keys()).length))
    .toBe(2);

  await goOffline(page);
  await page.getByRole("button", { name: /Deadlocks/ }).click();

  await expect(page.getByRole("heading", { name: "Deadlocks" })).toBeVisible();
  await expectLoadedImage(page.getByRole("button", { name: "Photo 1 of 1" }));
});

test("dragging an item changes the order for students", async ({ page, college }) => {
  const { faculty, student, course } = await college.createClass();
  for (const title of ["Processes", "Threads", "Syllabus"]) {
    await createContent(faculty.api, course.id, title);
  }
  await signIn(page, faculty);
  await openCourse(page);
  await page.getByRole("button", { name: "Reorder" }).click();

  const handles = page.getByTestId("drag-handle");
  const saveButton = page.getByRole("button", { name: "Save order" });
  await handles.first().hover();
  const topY = (await handles.first().boundingBox())?.y ?? 0;
  await handles.last().hover();
  await page.mouse.down();
  // The row follows the pointer once the gesture is active, and the other rows then make room.
  await expect(async () => {
    await page.mouse.move(40, topY + 20, { steps: 10 });
    await page.mouse.move(40, topY, { steps: 10 });
    expect((await handles.first().boundingBox())?.y).toBeGreaterThan(topY + 20);
  }).toPass();
  await page.mouse.up();
  await saveButton.click();

  await expect(page.getByText("Order saved")).toBeVisible();
  expect(await listTitles(student.api, course.id)).toEqual(["Syllabus", "Processes", "Threads"]);
});

test("an item is added, edited and reordered offline without a conflict", async ({
  page,
  college,
}) => {
  const { faculty, course } = await college.createClass();
  await createContent(faculty.api, course.id, "Processes");
  await signIn(page, faculty);
  await openCourse(page);
  await expect(page.getByRole("button", { name: /Processes/ })).toBeVisible();
  await goOffline(page);

  await fillNewContent(page, "Sylabus", 1);
  await page.getByRole("button", { name: "Publish" }).click();
  await page.getByRole("button", { name: /Sylabus/ }).click();
  await page.getByRole("button", { name: "Edit content" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Syllabus");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Syllabus" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Reorder" }).click();
  await page.getByRole("button", { name: "Move Syllabus up" }).click();
  await page.getByRole("button", { name: "Save order" }).click();
  await goOnline(page);

  await expect.poll(() => listTitles(faculty.api, course.id)).toEqual(["Syllabus", "Processes"]);
});

test("a file that is not a photo is refused and the draft is kept", async ({ page, college }) => {
  const { faculty } = await college.createClass();
  await signIn(page, faculty);
  await openCourse(page);
  await fillNewContent(page, "Deadlocks", 1);

  await chooseFiles(page, [Buffer.from("plain text")]);

  await expect(page.getByText(/Couldn't add a photo/)).toBeVisible();
  await expect(page.getByText("Draft saved on this phone")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Deadlocks");
  await expectLoadedImage(page.getByRole("button", { name: "Photo 1 of 1" }));
});
