import { expect, type Page, type Route } from "@playwright/test";
import type { Person, User } from "@semestra/dev/demo/accounts";

import { createCollege } from "./college";
import { getDemo } from "./demo";
import { goOffline, isApiUrl } from "./network";
import type { Screen, ScreenState } from "./screens";
import { captureStableFrame, trackApiRequests } from "./settle";
import { signIn } from "./signIn";

const SESSION_PATH_PATTERN = /^\/(health|tenants|me|auth\/.*)$/;
const NAME_KEY_PATTERN = /^(name|title|room)$|(Name|Title)$/;
const LONG_NAME_SUFFIX = " Venkatanarasimharajuvaripeta Wolfeschlegelsteinhausen";

function respondWithServerError(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    contentType: "application/problem+json",
    headers: { "Access-Control-Allow-Origin": "*" },
    json: { status: 500, code: "internal_error", title: "Something went wrong. Try again." },
  });
}

async function respondWithLongNames(route: Route): Promise<void> {
  const response = await route.fetch();
  if (response.headers()["content-type"] !== "application/json") return route.fulfill({ response });
  const json = JSON.parse(await response.text(), (key, value) =>
    typeof value === "string" && NAME_KEY_PATTERN.test(key) ? value + LONG_NAME_SUFFIX : value,
  );
  return route.fulfill({ response, json });
}

const HANDLERS_BY_STATE: Partial<Record<ScreenState, (route: Route) => unknown>> = {
  loading: () => undefined,
  error: respondWithServerError,
  "long-names": respondWithLongNames,
};

async function createPersonInEmptyCollege(role: User["role"]): Promise<Person> {
  const college = await createCollege();
  if (role === "admin") return college.admin;
  return role === "faculty" ? college.createFaculty() : college.createStudent();
}

/** Opens `screen` in `state`, and waits until it has rendered. */
export async function openScreen(page: Page, screen: Screen, state: ScreenState): Promise<void> {
  const demo = await getDemo();
  const waitForApiRequests = trackApiRequests(page);
  const waitForRender = async (): Promise<void> => {
    await expect(page.locator("#root")).toContainText(/\S/);
    await captureStableFrame(page);
    if (state === "loading") return;
    await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
    await waitForApiRequests();
  };

  // Installed before sign-in, so that no real response reaches the app's cache.
  const handler = HANDLERS_BY_STATE[state];
  if (handler) {
    const isSignedOut = screen.role === "signedOut";
    await page.route(
      (url) => isApiUrl(url) && (isSignedOut || !SESSION_PATH_PATTERN.test(url.pathname)),
      handler,
    );
  }

  if (screen.role !== "signedOut") {
    const person =
      state === "empty" ? await createPersonInEmptyCollege(screen.role) : demo.logins[screen.role];
    await signIn(page, person);
  }
  const path = typeof screen.path === "function" ? await screen.path(demo) : (screen.path ?? "/");
  if (screen.role === "signedOut" || path !== "/") await page.goto(path);
  await waitForRender();

  if (screen.open) {
    await screen.open(page, demo);
    await waitForRender();
  }
  if (state === "offline") await goOffline(page);
  if (state === "error") {
    await expect.soft(page.getByRole("button", { name: /retry|try again/i }).first()).toBeVisible();
  }
}
