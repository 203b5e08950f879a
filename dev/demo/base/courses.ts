import { getData, type ApiClient } from "../api";
import type { Calendar } from "../calendar";
import { mapConcurrently } from "../concurrency";
import type { DemoCourse, DemoRecords, DemoTerm } from "../context";
import { COURSE_CODES, COURSES } from "./catalogue";
import { getUserByName } from "./people";

const ELAPSED_WEEK_COUNT = 8;
const TERM_WEEK_COUNT = 18;

/** Creates a term that began on the Monday `ELAPSED_WEEK_COUNT` weeks before this week's. */
export async function createTerm(api: ApiClient, calendar: Calendar): Promise<DemoTerm> {
  const startOffset = 1 - calendar.getWeekday() - ELAPSED_WEEK_COUNT * 7;
  const startsOn = calendar.getDate(startOffset);
  const endsOn = calendar.getDate(startOffset + TERM_WEEK_COUNT * 7 - 1);
  const [year, month] = calendar.getDate().split("-");
  const name = `${Number(month) <= 6 ? "Spring" : "Autumn"} ${year}`;
  const { id } = await getData(api.POST("/terms", { body: { name, startsOn, endsOn } }));
  return { id, startsOn, endsOn };
}

export async function createCourses(
  api: ApiClient,
  records: Pick<DemoRecords, "term" | "faculty" | "sections">,
): Promise<DemoRecords["courses"]> {
  const courses = await mapConcurrently(COURSE_CODES, async (code): Promise<DemoCourse> => {
    const { title, facultyName, sectionNames } = COURSES[code];
    const faculty = getUserByName(records.faculty, facultyName);
    const sections = sectionNames.map((name) => records.sections[name]);
    const body = {
      code,
      title,
      termId: records.term.id,
      facultyIds: [faculty.id],
      sectionIds: sections.map((section) => section.id),
    };
    const { id } = await getData(api.POST("/courses", { body }));
    const students = sections.flatMap((section) => section.students);
    return { id, code, title, faculty, sections, students };
  });
  return Object.fromEntries(
    courses.map((course) => [course.code, course]),
  ) as DemoRecords["courses"];
}
