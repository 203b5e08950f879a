import type { Page } from "@playwright/test";

import { chooseCsvFile } from "../support/imports";
import type { Screen } from "../support/screens";

const ROSTER = [
  "Student name,E-mail,Roll no,Class,Password",
  "Ira Bose,ira.bose@intake.example,27CE001,Civil 1A,unused",
  "Omar Haddad,omar.haddad@intake.example,27CE002,Civil 1A,unused",
  "Lucía Romero,lucia.romero@intake.example,27CE061,Civil 1B,unused",
];
const INVALID_ROWS = ["Noor Ali,noor.ali,27CE062,Civil 1B,", "Ira B,ira.bose@intake.example,,,"];

function definePreview(name: string, lines: string[]): Screen {
  return {
    name,
    role: "admin",
    path: "/imports/users",
    open: (page: Page) => chooseCsvFile(page, lines),
    states: ["filled"],
  };
}

export default [
  { name: "kinds", role: "admin", path: "/imports", states: ["filled"] },
  { name: "choose-file", role: "admin", path: "/imports/users", states: ["filled", "offline"] },
  definePreview("preview", ROSTER),
  definePreview("preview-errors", [...ROSTER, ...INVALID_ROWS]),
  definePreview("preview-columns", ["Name,Correo,Grupo", "Ira Bose,ira.bose@intake.example,A"]),
  { name: "setup-codes", role: "admin", path: "/imports/setup-codes" },
] satisfies Screen[];
