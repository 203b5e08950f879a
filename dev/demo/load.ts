import { readdir } from "node:fs/promises";
import path from "node:path";

import pg from "pg";

import type { ServerConfig } from "../scripts/support/server";
import { activateUser, createTenant, type Person, type User } from "./accounts";
import type { ApiClient } from "./api";
import { createCourses, createTerm } from "./base/courses";
import { createFaculty, createSections, createStudents, getUserByName } from "./base/people";
import { createSlots } from "./base/timetable";
import { createCalendar, type Calendar } from "./calendar";
import type { DemoContext, DemoRecords } from "./context";
import { RIVERSIDE, RIVERSIDE_LOGINS } from "./institutions";
import { createRandom } from "./random";

const FEATURES_URL = new URL("features/", import.meta.url);

interface Feature {
  name: string;
  /** A higher value loads later. Equal values load alphabetically. */
  order: number;
  load: (context: DemoContext) => Promise<void>;
}

/** Imports the files in `features/`: all of them, or those in `featureNames`. */
async function importFeatures(featureNames?: string[]): Promise<Feature[]> {
  const features: Feature[] = [];
  for (const fileName of (await readdir(FEATURES_URL)).sort()) {
    const { name, ext } = path.parse(fileName);
    if (ext !== ".ts" || (featureNames && !featureNames.includes(name))) continue;
    const { default: load, order = 0 } = await import(new URL(fileName, FEATURES_URL).href);
    features.push({ name, order, load });
  }
  return features.sort((left, right) => left.order - right.order);
}

async function createBaseRecords(
  { api, tenant }: Person,
  calendar: Calendar,
): Promise<DemoRecords> {
  const term = await createTerm(api, calendar);
  const sections = await createSections(api);
  const faculty = await createFaculty(api);
  const students = await createStudents(api, sections, term);
  const courses = await createCourses(api, { term, faculty, sections });
  const slots = await createSlots(api, { courses, sections });
  return { tenant, term, sections, faculty, students, courses, slots };
}

/** Creates Riverside College through the server that runs at `serverUrl`. */
export async function loadDemo(
  config: ServerConfig,
  serverUrl: string,
  featureNames?: string[],
): Promise<DemoRecords> {
  const admin = await createTenant(config, serverUrl, RIVERSIDE);
  const calendar = createCalendar(RIVERSIDE.timeZone);
  const records = await createBaseRecords(admin, calendar);

  // Setting a password ends the user's other sessions, so each user is activated once.
  const peopleById = new Map([[admin.id, Promise.resolve(admin)]]);
  const getPerson = (user: User): Promise<Person> => {
    const person = peopleById.get(user.id) ?? activateUser(admin, user);
    peopleById.set(user.id, person);
    return person;
  };
  const getClient = async (user: User): Promise<ApiClient> => (await getPerson(user)).api;
  const logins = {
    admin,
    faculty: await getPerson(getUserByName(records.faculty, RIVERSIDE_LOGINS.faculty.name)),
    student: await getPerson(getUserByName(records.students, RIVERSIDE_LOGINS.student.name)),
  };

  const sql = new pg.Pool({ connectionString: config.databaseUrl });
  try {
    for (const { name, load } of await importFeatures(featureNames)) {
      await load({ ...records, logins, calendar, getClient, sql, random: createRandom(name) });
    }
    await sql.query("analyze");
  } finally {
    await sql.end();
  }
  return records;
}
