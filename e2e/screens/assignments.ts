import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";
import type { Demo } from "@semestra/dev/demo/context";

import { addPhotos } from "../support/photos";
import type { Screen } from "../support/screens";

function createPathFinder(title: string, suffix = ""): (demo: Demo) => Promise<string> {
  return async ({ logins }) => {
    const { items } = await getData(logins.student.api.GET("/assignments"));
    const assignment = items.find((item) => item.title === title);
    if (!assignment) throw new Error(`The demo data has no assignment titled "${title}".`);
    return `/assignments/${assignment.id}${suffix}`;
  };
}

async function fillDraft(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Your answer" }).fill("The relation is in 2NF.");
  await addPhotos(page, 2);
}

function getMarksPath({ courses }: Demo): string {
  return `/courses/${courses.CS301.id}/marks`;
}

const PARTLY_GRADED = "Page replacement worksheet";

export default [
  { name: "open", role: "student", path: "/assignments" },
  { name: "graded", role: "student", path: "/assignments?status=graded" },
  { name: "answer", role: "student", path: createPathFinder("Subnetting exercises") },
  {
    name: "draft",
    role: "student",
    path: createPathFinder("Normalisation worksheet"),
    open: fillDraft,
  },
  { name: "submitted", role: "student", path: createPathFinder(PARTLY_GRADED) },
  { name: "grade", role: "student", path: createPathFinder("Semaphores: readers and writers") },
  { name: "own-marks", role: "student", path: getMarksPath },
  { name: "list", role: "faculty", path: "/assignments" },
  { name: "new", role: "faculty", path: "/assignments/new", states: ["filled"] },
  { name: "edit", role: "admin", path: createPathFinder(PARTLY_GRADED, "/edit") },
  { name: "submissions", role: "faculty", path: createPathFinder(PARTLY_GRADED) },
  { name: "grading", role: "faculty", path: createPathFinder(PARTLY_GRADED, "/grade") },
  { name: "marks", role: "faculty", path: getMarksPath },
  {
    name: "marks-scrolled",
    role: "faculty",
    path: getMarksPath,
    open: (page) =>
      page.getByRole("button", { name: /^Scheduler simulation/ }).scrollIntoViewIfNeeded(),
  },
] satisfies Screen[];
