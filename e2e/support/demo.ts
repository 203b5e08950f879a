import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { logIn } from "@semestra/dev/demo/accounts";
import { createCalendar } from "@semestra/dev/demo/calendar";
import type { Demo, DemoRecords } from "@semestra/dev/demo/context";
import { RIVERSIDE_LOGINS } from "@semestra/dev/demo/institutions";

import { getEnvironment } from "./environment";

function getRecordsPath(): string {
  return path.join(getEnvironment().serverConfig.dataDirectory, "demo.json");
}

export function saveDemoRecords(records: DemoRecords): Promise<void> {
  return writeFile(getRecordsPath(), JSON.stringify(records));
}

/** Returns the college that the `demo` project loaded, with new sessions for its test logins. */
export async function getDemo(): Promise<Demo> {
  const records: DemoRecords = JSON.parse(await readFile(getRecordsPath(), "utf8"));
  const { tenant } = records;
  const logins = {
    admin: await logIn(tenant, RIVERSIDE_LOGINS.admin.email),
    faculty: await logIn(tenant, RIVERSIDE_LOGINS.faculty.email),
    student: await logIn(tenant, RIVERSIDE_LOGINS.student.email),
  };
  return { ...records, logins, calendar: createCalendar(tenant.timeZone) };
}
