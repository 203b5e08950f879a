import type { Page } from "@playwright/test";
import { getData } from "@semestra/dev/demo/api";
import type { Demo } from "@semestra/dev/demo/context";

import { tapButton } from "../support/controls";
import type { Screen } from "../support/screens";

async function findNorthLoop({ logins }: Demo) {
  const { route } = await getData(logins.student.api.GET("/transport"));
  if (!route) throw new Error("The student login has no route. Load the transport demo data.");
  return route;
}

const getRoutePath = (suffix: string) => async (demo: Demo) =>
  `/routes/${(await findNorthLoop(demo)).id}${suffix}`;
const getBusPath = (suffix: string) => async (demo: Demo) =>
  `/buses/${(await findNorthLoop(demo)).buses.at(-1)?.id}${suffix}`;

async function openManualBoarding(page: Page): Promise<void> {
  await page.getByRole("tab", { name: /^Not boarded/ }).click();
  await page
    .getByRole("button", { name: /^Add a boarding for/ })
    .first()
    .click();
}

export default [
  { name: "student", role: "student", path: "/transport" },
  { name: "camera-denied", role: "student", path: "/scan", states: ["filled"] },
  { name: "routes", role: "admin", path: "/routes" },
  { name: "route", role: "admin", path: getRoutePath("") },
  { name: "edit-route", role: "admin", path: getRoutePath("/edit") },
  {
    name: "assign",
    role: "admin",
    path: getRoutePath(""),
    open: (page) => tapButton(page, "Assign students"),
  },
  { name: "bus", role: "admin", path: getBusPath("") },
  {
    name: "manage-bus",
    role: "admin",
    path: getBusPath(""),
    open: (page) => tapButton(page, "Manage bus"),
  },
  { name: "manual-boarding", role: "admin", path: getBusPath(""), open: openManualBoarding },
  { name: "code", role: "admin", path: getBusPath("/code") },
  { name: "displays", role: "admin", path: getBusPath("/displays") },
] satisfies Screen[];
