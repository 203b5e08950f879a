import type { Course, Period, PeriodChange, Slot } from "@/api/schema";
import { toPeriod } from "@/modules/timetable/model/slots";

import { faculty, riverside } from "./fixtures";

export const section = { id: "section-3a", name: "CSE 3A" };

export const course: Course = {
  id: "course-cs301",
  tenantId: riverside.id,
  code: "CS301",
  title: "Operating Systems",
  facultyIds: [faculty.id],
  faculty: [{ id: faculty.id, name: faculty.name }],
  sectionIds: [section.id],
  sections: [section],
  termId: null,
  termName: null,
  startsOn: null,
  endsOn: null,
  status: "current",
  updatedAt: "2027-01-01T04:00:00Z",
};

export const slot: Slot = {
  id: "slot-1",
  tenantId: riverside.id,
  courseId: course.id,
  courseCode: course.code,
  courseTitle: course.title,
  sectionId: section.id,
  additionalSectionIds: [],
  sections: [section],
  facultyId: faculty.id,
  facultyName: faculty.name,
  day: 1,
  start: "09:00",
  end: "10:00",
  room: "B-204",
  startDate: null,
  endDate: null,
  updatedAt: "2027-01-02T04:00:00Z",
};

/** The class of `slot` on Monday 11 January 2027, unless `fields` says otherwise. */
export function createPeriod(fields: Partial<Period> = {}): Period {
  return { ...toPeriod(slot, fields.date ?? "2027-01-11"), ...fields };
}

export function createChange(fields: Partial<PeriodChange> = {}): PeriodChange {
  return {
    date: "2027-01-11",
    start: slot.start,
    end: slot.end,
    originalStart: slot.start,
    originalEnd: slot.end,
    originalRoom: slot.room,
    originalFacultyId: slot.facultyId,
    originalFacultyName: slot.facultyName,
    note: null,
    ...fields,
  };
}
