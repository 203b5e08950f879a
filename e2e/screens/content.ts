import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";
import type { Demo } from "@semestra/dev/demo/context";

import { addPhotos } from "../support/photos";
import type { Screen } from "../support/screens";

function getCoursePath({ courses }: Demo): string {
  return `/courses/${courses.CS301.id}`;
}

async function getItemPath({ courses, logins }: Demo, index: number): Promise<string> {
  const query = { courseId: courses.CS301.id };
  const { items } = await getData(logins.faculty.api.GET("/content", { params: { query } }));
  return `/content/${items[index]?.id}`;
}

async function fillForm(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Title" }).fill("Deadlocks");
  await page
    .getByRole("textbox", { name: "Text" })
    .fill("The four conditions, from today's class.");
  await addPhotos(page, 2);
}

export default [
  { name: "course", role: "student", path: getCoursePath },
  { name: "course", role: "faculty", path: getCoursePath },
  { name: "course-empty", role: "admin", path: ({ courses }) => `/courses/${courses.HS210.id}` },
  { name: "item-links", role: "student", path: (demo) => getItemPath(demo, 0) },
  { name: "item-photo", role: "faculty", path: (demo) => getItemPath(demo, 1) },
  {
    name: "viewer",
    role: "student",
    path: (demo) => getItemPath(demo, 2),
    open: (page) => page.getByRole("button", { name: "Photo 2 of 2" }).click(),
  },
  {
    name: "new",
    role: "faculty",
    path: (demo) => `${getCoursePath(demo)}/content/new`,
    open: fillForm,
  },
  { name: "edit", role: "faculty", path: async (demo) => `${await getItemPath(demo, 2)}/edit` },
  { name: "reorder", role: "faculty", path: (demo) => `${getCoursePath(demo)}/content/reorder` },
] satisfies Screen[];
