import type { Screen } from "../support/screens";

export default [
  { name: "nothing-waiting", role: "admin", path: "/sync", states: ["filled", "offline"] },
] satisfies Screen[];
