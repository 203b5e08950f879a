import type { Page } from "@playwright/test";

import type { Screen } from "../support/screens";

async function chooseDestination(
  page: Page,
  sectionName: string,
  destination: string,
): Promise<void> {
  await page.getByRole("button", { name: sectionName }).click();
  await page.getByRole("radio", { name: destination }).first().click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

async function openStudentsStep(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Continue" }).click();
  await chooseDestination(page, "CSE 2A", "CSE 3A");
  await chooseDestination(page, "CSE 4A", "Leaving");
}

async function openReviewStep(page: Page): Promise<void> {
  await openStudentsStep(page);
  await page.getByRole("button", { name: "Preview rollover" }).click();
  await page.getByRole("heading", { name: "Review" }).waitFor();
}

export default [
  { name: "list", role: "admin", path: "/terms" },
  {
    name: "sheet",
    role: "admin",
    path: "/terms",
    open: (page) => page.getByRole("button", { name: "Add term" }).click(),
  },
  { name: "rollover-terms", role: "admin", path: "/terms/rollover" },
  {
    name: "rollover-students",
    role: "admin",
    path: "/terms/rollover",
    open: openStudentsStep,
    states: ["filled"],
  },
  {
    name: "rollover-review",
    role: "admin",
    path: "/terms/rollover",
    open: openReviewStep,
    states: ["filled"],
  },
] satisfies Screen[];
