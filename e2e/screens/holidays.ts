import type { Screen } from "../support/screens";

export default [
  { name: "list", role: "admin", path: "/holidays" },
  {
    name: "correction-sheet",
    role: "admin",
    path: "/holidays",
    open: (page) => page.getByRole("button", { name: "Republic Day" }).click(),
    states: ["filled"],
  },
] satisfies Screen[];
