import type { Page } from "@playwright/test";
import type { Demo } from "@semestra/dev/demo/context";

import { goOffline, isApiUrl } from "../support/network";
import type { Screen } from "../support/screens";

function getSlotPath({ slots }: Demo): string {
  return `/slots/${slots[0]?.id}`;
}

async function saveRoomAndOpenSync(page: Page, bannerText: RegExp): Promise<void> {
  await page.getByRole("textbox", { name: "Room" }).fill("C-101");
  await page.getByRole("button", { name: "Save slot" }).click();
  await page.getByRole("tab", { name: "Home" }).waitFor();
  await page.getByRole("button", { name: bannerText }).click();
}

async function openWaitingWrite(page: Page): Promise<void> {
  await goOffline(page);
  await saveRoomAndOpenSync(page, /1 unsent/);
}

async function openConflict(page: Page): Promise<void> {
  await page.route(isApiUrl, (route) => {
    if (route.request().method() !== "PATCH") return route.fallback();
    return route.fulfill({
      status: 409,
      contentType: "application/problem+json",
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { status: 409, code: "version_conflict", title: "Changed elsewhere." },
    });
  });
  await saveRoomAndOpenSync(page, /Changed elsewhere/);
}

async function openReview(page: Page): Promise<void> {
  await openConflict(page);
  await page.getByRole("button", { name: /^Review/ }).click();
}

export default [
  { name: "nothing-waiting", role: "admin", path: "/sync", states: ["filled", "offline"] },
  { name: "waiting", role: "admin", path: getSlotPath, open: openWaitingWrite, states: ["filled"] },
  { name: "conflict", role: "admin", path: getSlotPath, open: openConflict, states: ["filled"] },
  { name: "review", role: "admin", path: getSlotPath, open: openReview, states: ["filled"] },
] satisfies Screen[];
