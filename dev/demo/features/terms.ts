import { getData, type PostBody } from "../api";
import { addDays } from "../calendar";
import type { DemoContext } from "../context";

const TERM_DAY_COUNT = 16 * 7;
const BREAK_DAY_COUNT = 14;
const PAST_COURSES = [
  { code: "CS251", title: "Design of Algorithms", facultyOf: "CS301" },
  { code: "CS252", title: "Computer Architecture", facultyOf: "CS303" },
  { code: "MA152", title: "Numerical Methods", facultyOf: "MA201" },
] as const;

function buildTerm(name: string, startsOn: string): PostBody<"/terms"> {
  return { name, startsOn, endsOn: addDays(startsOn, TERM_DAY_COUNT - 1) };
}

/** The names around the current term, which is "Spring" until June and "Autumn" from July. */
function getTermNames(today: string): { pastName: string; nextName: string } {
  const year = Number(today.slice(0, 4));
  return Number(today.slice(5, 7)) <= 6
    ? { pastName: `Autumn ${year - 1}`, nextName: `Summer ${year}` }
    : { pastName: `Summer ${year}`, nextName: `Winter ${year}` };
}

/** Adds a past term with courses, and an empty next term to roll over into. */
export default async function loadTerms({
  calendar,
  courses,
  logins,
  sections,
  sql,
  tenant,
  term,
}: DemoContext): Promise<void> {
  const { api } = logins.admin;
  const { pastName, nextName } = getTermNames(calendar.getDate());
  const nextTermBody = buildTerm(nextName, addDays(term.endsOn, BREAK_DAY_COUNT + 1));
  await getData(api.POST("/terms", { body: nextTermBody }));

  const pastTermBody = buildTerm(
    pastName,
    addDays(term.startsOn, -BREAK_DAY_COUNT - TERM_DAY_COUNT),
  );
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
