import { randomUUID } from "node:crypto";

import type { Demo } from "@semestra/dev/demo/context";

import { tapButton } from "../support/controls";
import type { Screen } from "../support/screens";

const getStudentPath = ({ logins }: Demo): string => `/users/${logins.student.id}`;
const getSectionPath = ({ sections }: Demo): string => `/sections/${sections["CSE 3A"].id}`;

export default [
  { name: "list", role: "admin", path: "/users" },
  { name: "filters", role: "admin", path: "/users", open: (page) => tapButton(page, "Filters") },
  { name: "new", role: "admin", path: "/users/new", states: ["filled"] },
  {
    name: "added",
    role: "admin",
    path: "/users/new",
    states: ["filled"],
    async open(page) {
      await page.getByRole("textbox", { name: "Full name" }).fill("Zoya Khan");
      await page
        .getByRole("textbox", { name: "Email", exact: true })
        .fill(`zoya.${randomUUID().slice(0, 4)}@riverside.example`);
      await tapButton(page, "Add user");
      await page.getByTestId("setup-code").waitFor();
    },
  },
  { name: "student", role: "admin", path: getStudentPath },
  { name: "faculty", role: "admin", path: ({ logins }) => `/users/${logins.faculty.id}` },
  { name: "edit", role: "admin", path: (demo) => `${getStudentPath(demo)}/edit` },
  {
    name: "setup-code",
    role: "admin",
    path: getStudentPath,
    states: ["filled"],
    open: (page) => tapButton(page, /Reset password/),
  },
  {
    name: "delete",
    role: "admin",
    path: getStudentPath,
    open: (page) => tapButton(page, "Delete user"),
  },
  { name: "sections", role: "admin", path: "/sections" },
  { name: "section", role: "admin", path: getSectionPath },
  {
    name: "edit-section",
    role: "admin",
    path: getSectionPath,
    open: (page) => tapButton(page, "Edit section"),
  },
  { name: "settings", role: "admin", path: "/settings", states: ["filled", "long-names"] },
] satisfies Screen[];
