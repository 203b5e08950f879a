import type { Screen } from "../support/screens";

export default [
  { name: "overview", role: "admin", path: "/reports" },
  { name: "own-courses", role: "faculty", path: "/reports/overview?range=past7Days" },
  {
    name: "dates",
    role: "admin",
    path: "/reports",
    open: (page) => page.getByRole("button", { name: "Dates" }).click(),
  },
  { name: "shortage", role: "admin", path: "/reports/shortage" },
  { name: "unmarked", role: "admin", path: "/reports/unmarked?range=past7Days" },
  {
    name: "register",
    role: "faculty",
    path: ({ courses }) => `/reports/register?courseId=${courses.CS301.id}`,
  },
  { name: "marks", role: "admin", path: "/reports/marks" },
  { name: "boardings", role: "admin", path: "/reports/boardings" },
  { name: "changes", role: "admin", path: "/reports/changes" },
] satisfies Screen[];
