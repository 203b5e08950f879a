import type { Screen } from "../support/screens";

export default [
  { name: "student", role: "student", path: "/" },
  { name: "faculty", role: "faculty", path: "/" },
  { name: "admin", role: "admin", path: "/" },
  { name: "fresh-tenant", role: "admin", path: "/", states: ["empty"] },
] satisfies Screen[];
