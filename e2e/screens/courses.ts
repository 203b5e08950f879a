import type { Screen } from "../support/screens";

export default [
  { name: "current", role: "student", path: "/courses" },
  {
    name: "past",
    role: "student",
    path: "/courses",
    open: (page) => page.getByRole("tab", { name: "Past" }).click(),
  },
  { name: "all", role: "admin", path: "/courses/all" },
  { name: "new", role: "admin", path: "/courses/new", states: ["filled", "offline"] },
  { name: "edit", role: "admin", path: ({ courses }) => `/courses/${courses.CS301.id}/edit` },
] satisfies Screen[];
