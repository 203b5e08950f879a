import type { Screen } from "../support/screens";

export default [
  { name: "list", role: "student", path: "/notices" },
  { name: "list", role: "admin", path: "/notices" },
  {
    name: "announcement",
    role: "student",
    path: "/notices",
    open: (page) => page.getByRole("button", { name: /Summer internship fair/ }).click(),
  },
  { name: "new-announcement", role: "admin", path: "/announcements/new", states: ["filled"] },
  {
    name: "new-announcement-sections",
    role: "admin",
    path: "/announcements/new",
    open: (page) => page.getByRole("radio", { name: "Sections" }).click(),
  },
] satisfies Screen[];
