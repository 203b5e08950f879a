import type { Page } from "@playwright/test";
import type { Demo } from "@semestra/dev/demo/context";

import type { Screen } from "../support/screens";
import { chooseInstitution, submitCredentials } from "../support/signIn";

function openSignIn(page: Page, demo: Demo): Promise<void> {
  return chooseInstitution(page, demo.logins.student.tenant);
}

export default [
  { name: "institutions", role: "signedOut", states: ["filled", "long-names", "loading", "error"] },
  { name: "sign-in", role: "signedOut", states: ["filled", "long-names"], open: openSignIn },
  {
    name: "sign-in-error",
    role: "signedOut",
    states: ["filled"],
    async open(page, demo) {
      await openSignIn(page, demo);
      await submitCredentials(page, { email: "nobody@riverside.example", password: "a password" });
    },
  },
  {
    name: "set-password",
    role: "signedOut",
    states: ["filled"],
    async open(page, demo) {
      await openSignIn(page, demo);
      await page.getByText("Use your setup code").click();
    },
  },
  {
    name: "forgot-password",
    role: "signedOut",
    states: ["filled"],
    async open(page, demo) {
      await openSignIn(page, demo);
      await page.getByText("Forgot your password?").click();
    },
  },
  { name: "profile", role: "student", path: "/profile", states: ["filled", "offline"] },
  {
    name: "change-password",
    role: "faculty",
    path: "/profile",
    states: ["filled"],
    open: (page) => page.getByRole("button", { name: "Change password" }).click(),
  },
  {
    name: "create",
    role: "admin",
    states: ["filled"],
    open: (page) => page.getByRole("button", { name: "Create", exact: true }).click(),
  },
] satisfies Screen[];
