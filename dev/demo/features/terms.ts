import { getData } from "../api";
import type { DemoContext } from "../context";

const TERM_DAY_COUNT = 16 * 7;
const BREAK_DAY_COUNT = 14;
const PAST_COURSES = [
  { code: "CS201", title: "Data Structures", facultyOf: "CS301" },
  { code: "CS202", title: "Computer Architecture", facultyOf: "CS303" },
  { code: "MA102", title: "Discrete Mathematics", facultyOf: "MA201" },
] as const;

function addDays(date: string, dayCount: number): string {
  const instant = new Date(date);
  instant.setUTCDate(instant.getUTCDate() + dayCount);
  return instant.toISOString().slice(0, 10);
}

function buildTerm(startsOn: string): { name: string; startsOn: string; endsOn: string } {
  const endsOn = addDays(startsOn, TERM_DAY_COUNT - 1);
  const formatMonth = (date: string): string =>
    new Date(date).toLocaleDateString("en-US", { month: "short", timeZone: "UTC" });
  return {
    name: `${formatMonth(startsOn)}–${formatMonth(endsOn)} ${endsOn.slice(0, 4)}`,
    startsOn,
    endsOn,
  };
}

/** Adds a past term with courses, and an empty next term to roll over into. */
export default async function loadTerms({
  courses,
  logins,
  sections,
  sql,
  tenant,
  term,
}: DemoContext): Promise<void> {
  const { api } = logins.admin;
  const nextTermBody = buildTerm(addDays(term.endsOn, BREAK_DAY_COUNT + 1));
  await getData(api.POST("/terms", { body: nextTermBody }));

  const pastTermBody = buildTerm(addDays(term.startsOn, -BREAK_DAY_COUNT - TERM_DAY_COUNT));
  const pastTerm = await getData(api.POST("/terms", { body: pastTermBody }));
  for (const { code, title, facultyOf } of PAST_COURSES) {
    const facultyIds = [courses[facultyOf].faculty.id];
    const sectionIds = [sections["CSE 3A"].id, sections["CSE 3B"].id];
    await getData(
      api.POST("/courses", { body: { code, title, termId: pastTerm.id, facultyIds, sectionIds } }),
    );
  }

  // A student does not take the courses that ended before their membership was created.
  await sql.query("UPDATE section_memberships SET created_on = $2 WHERE tenant_id = $1", [
    tenant.id,
    pastTerm.startsOn,
  ]);
}
