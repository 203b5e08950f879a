import type { User } from "../accounts";
import { getData, type ApiClient, type PostBody } from "../api";
import { mapConcurrently } from "../concurrency";
import type { DemoRecords, DemoSection, DemoTerm } from "../context";
import { createRandom } from "../random";
import { CLASS_SECTIONS, COURSES, LAB_BATCHES, type SectionName } from "./catalogue";
import { createEmail, createStudentNames } from "./names";

type Sections = DemoRecords["sections"];

function createUser(api: ApiClient, body: Omit<PostBody<"/users">, "email">): Promise<User> {
  const email = createEmail(body.name, "riverside.example");
  return getData(api.POST("/users", { body: { ...body, email } }));
}

export function getUserByName(users: User[], name: string): User {
  const user = users.find((candidate) => candidate.name === name);
  if (!user) throw new Error(`No demo user has name "${name}".`);
  return user;
}

export async function createSections(api: ApiClient): Promise<Sections> {
  const sections: Partial<Record<SectionName, DemoSection>> = {};
  for (const { name, year } of [...CLASS_SECTIONS, ...LAB_BATCHES]) {
    const { id } = await getData(api.POST("/sections", { body: { name, year } }));
    sections[name] = { id, name, students: [] };
  }
  return sections as Sections;
}

export function createFaculty(api: ApiClient): Promise<User[]> {
  const names = new Set(Object.values(COURSES).map((course) => course.facultyName));
  return mapConcurrently([...names], (name) => createUser(api, { role: "faculty", name }));
}

/** Creates every student, and fills the `students` of each of `sections`. */
export async function createStudents(
  api: ApiClient,
  sections: Sections,
  term: DemoTerm,
): Promise<User[]> {
  const unusedNames = createStudentNames(createRandom("students"));
  const termYear = Number(term.startsOn.slice(0, 4));

  for (const definition of CLASS_SECTIONS) {
    const section = sections[definition.name];
    const rollPrefix = `${(termYear - definition.year + 1) % 100}${definition.department}`;
    const batches = LAB_BATCHES.filter((batch) => batch.parent === definition.name);
    const bodies = unusedNames.splice(0, definition.studentCount).map((name, index) => ({
      role: "student" as const,
      name,
      rollNumber: rollPrefix + String(definition.firstRollIndex + index).padStart(3, "0"),
      sectionId: section.id,
      additionalSectionIds: batches
        .filter((batch) => index >= batch.startIndex && index < batch.endIndex)
        .map((batch) => sections[batch.name].id),
    }));
    section.students = await mapConcurrently(bodies, (body) => createUser(api, body));
    for (const batch of batches) {
      sections[batch.name].students = section.students.slice(batch.startIndex, batch.endIndex);
    }
  }
  return CLASS_SECTIONS.flatMap(({ name }) => sections[name].students);
}
