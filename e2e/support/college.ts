import { randomBytes } from "node:crypto";

import { activateUser, createTenant, type Person, type Tenant } from "@semestra/dev/demo/accounts";
import { getData, type PostBody } from "@semestra/dev/demo/api";
import { createEmail } from "@semestra/dev/demo/base/names";
import { createCalendar, type Calendar } from "@semestra/dev/demo/calendar";

import { getEnvironment } from "./environment";

type UserBody = PostBody<"/users">;
type NewUser = Omit<UserBody, "email"> & Partial<UserBody>;
type SlotBody = PostBody<"/timetable">;
type NewSlot = Pick<SlotBody, "courseId" | "sectionId" | "facultyId"> & Partial<SlotBody>;

/** Returns a zone where the hour is now 12, so that no test runs across the tenant's midnight. */
function getMiddayTimeZone(): string {
  // The sign in Etc/GMT names is inverted: Etc/GMT+5 is five hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

function getEmailDomain(tenantCode: string): string {
  return `${tenantCode.toLowerCase()}.example`;
}

/** One test's tenant, with builders that call the API as its admin. */
export class College {
  readonly admin: Person;
  readonly tenant: Tenant;
  readonly getDate: Calendar["getDate"];
  readonly getWeekday: Calendar["getWeekday"];
  readonly getInstant: Calendar["getInstant"];

  constructor(admin: Person) {
    const calendar = createCalendar(admin.tenant.timeZone);
    this.admin = admin;
    this.tenant = admin.tenant;
    this.getDate = calendar.getDate;
    this.getWeekday = calendar.getWeekday;
    this.getInstant = calendar.getInstant;
  }

  createSection(overrides: Partial<PostBody<"/sections">> = {}) {
    const body = { name: "CSE 3A", year: 3, ...overrides };
    return getData(this.admin.api.POST("/sections", { body }));
  }

  /** Creates a user who has no password yet. The email derives from the name. */
  createUser(user: NewUser) {
    const body = { email: createEmail(user.name, getEmailDomain(this.tenant.code)), ...user };
    return getData(this.admin.api.POST("/users", { body }));
  }

  async createPerson(user: NewUser): Promise<Person> {
    return activateUser(this.admin, await this.createUser(user));
  }

  createStudent(overrides: Partial<UserBody> = {}): Promise<Person> {
    return this.createPerson({ role: "student", name: "Asha Rao", ...overrides });
  }

  createFaculty(overrides: Partial<UserBody> = {}): Promise<Person> {
    return this.createPerson({ role: "faculty", name: "Dr. Meera Nair", ...overrides });
  }

  createCourse(overrides: Partial<PostBody<"/courses">> = {}) {
    const defaults = { code: "CS301", title: "Operating Systems", facultyIds: [], sectionIds: [] };
    return getData(this.admin.api.POST("/courses", { body: { ...defaults, ...overrides } }));
  }

  createSlot(slot: NewSlot) {
    const body = { day: this.getWeekday(), start: "09:00", end: "10:00", room: "B-204", ...slot };
    return getData(this.admin.api.POST("/timetable", { body }));
  }

  /** Creates a course with one section, one faculty member and one student, and no slot. */
  async createClass() {
    const section = await this.createSection();
    const faculty = await this.createFaculty();
    const student = await this.createStudent({ sectionId: section.id, rollNumber: "23CS002" });
    const course = await this.createCourse({ facultyIds: [faculty.id], sectionIds: [section.id] });
    return { section, faculty, student, course };
  }
}

export async function createCollege(): Promise<College> {
  const { serverConfig, serverUrl } = getEnvironment();
  const code = `T${randomBytes(3).toString("hex").toUpperCase()}`;
  const admin = await createTenant(serverConfig, serverUrl, {
    code,
    name: `Lakeside College ${code}`,
    country: "IN",
    timeZone: getMiddayTimeZone(),
    admin: { name: "Priya Desai", email: createEmail("Priya Desai", getEmailDomain(code)) },
  });
  return new College(admin);
}
