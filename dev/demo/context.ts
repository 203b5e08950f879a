import type { Pool } from "pg";

import type { Person, Tenant, User } from "./accounts";
import type { ApiClient } from "./api";
import type { CourseCode, SectionName } from "./base/catalogue";
import type { Calendar } from "./calendar";
import type { Random } from "./random";

export interface DemoTerm {
  id: string;
  startsOn: string;
  endsOn: string;
}

export interface DemoSection {
  id: string;
  name: SectionName;
  /** In roll-number order. */
  students: User[];
}

export interface DemoCourse {
  id: string;
  code: CourseCode;
  title: string;
  faculty: User;
  sections: DemoSection[];
  students: User[];
}

export interface DemoSlot {
  id: string;
  course: DemoCourse;
  /** More than one for a combined lecture. */
  sections: DemoSection[];
  faculty: User;
  day: number;
  start: string;
  end: string;
  room: string;
}

/** The records of Riverside College that every feature builds on. Serialisable as JSON. */
export interface DemoRecords {
  tenant: Tenant;
  term: DemoTerm;
  students: User[];
  faculty: User[];
  sections: Record<SectionName, DemoSection>;
  courses: Record<CourseCode, DemoCourse>;
  slots: DemoSlot[];
}

export interface Demo extends DemoRecords {
  logins: Record<User["role"], Person>;
  calendar: Calendar;
}

/** The argument of the default export of each file in `features/`. */
export interface DemoContext extends Demo {
  /** Returns a client that is signed in as `user`. The first call per user hashes a password. */
  getClient: (user: User) => Promise<ApiClient>;
  /** For backdating and bulk history, which the API does not offer. */
  sql: Pool;
  /** Seeded by the feature's name, so one feature's data never shifts another's. */
  random: Random;
}
