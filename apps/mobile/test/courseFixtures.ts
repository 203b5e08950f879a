import type { Course, Term } from "@/api/schema";

import { faculty, riverside } from "./fixtures";

export const springTerm: Term = {
  id: "term-spring",
  tenantId: riverside.id,
  name: "Spring 2027",
  startsOn: "2027-01-04",
  endsOn: "2027-05-28",
  status: "current",
  courseCount: 1,
  updatedAt: "v1",
};

export const autumnTerm: Term = {
  ...springTerm,
  id: "term-autumn",
  name: "Autumn 2027",
  startsOn: "2027-07-19",
  endsOn: "2027-11-26",
  status: "upcoming",
  courseCount: 0,
};

/** Builds a current course of `springTerm`. */
export function createCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: "course-1",
    tenantId: riverside.id,
    code: "CS301",
    title: "Operating Systems",
    facultyIds: [faculty.id],
    faculty: [{ id: faculty.id, name: faculty.name }],
    sectionIds: ["section-1"],
    sections: [{ id: "section-1", name: "CSE 3A" }],
    termId: springTerm.id,
    termName: springTerm.name,
    startsOn: springTerm.startsOn,
    endsOn: springTerm.endsOn,
    status: "current",
    updatedAt: "v1",
    ...overrides,
  };
}
