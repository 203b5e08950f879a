import { getData, type ApiClient } from "../api";
import { mapConcurrently } from "../concurrency";
import type { DemoRecords, DemoSlot } from "../context";
import { createRandom } from "../random";
import {
  CLASS_SECTIONS,
  COURSE_CODES,
  COURSES,
  type ClassSection,
  type CourseCode,
  type SectionName,
} from "./catalogue";

interface PlannedSlot {
  code: CourseCode;
  day: number;
  start: string;
  end: string;
  room: string;
  sectionNames: [SectionName, ...SectionName[]];
}

const WEEKDAYS = [1, 2, 3, 4, 5];
const PERIODS = [
  { start: "09:00", end: "10:00" },
  { start: "10:15", end: "11:15" },
  { start: "11:30", end: "12:30" },
  { start: "14:00", end: "15:00" },
];
const WEEKLY_SLOT_COUNT = 3;

function defineSlot(
  code: CourseCode,
  day: number,
  start: string,
  end: string,
  room: string,
  ...sectionNames: PlannedSlot["sectionNames"]
): PlannedSlot {
  return { code, day, start, end, room, sectionNames };
}

/** The weeks of the student and faculty test logins. `planSlots` fills in the other classes. */
const FIXED_SLOTS = [
  defineSlot("CS301", 1, "09:00", "10:00", "B-204", "CSE 3A"),
  defineSlot("CS302", 1, "10:15", "11:15", "A-110", "CSE 3A"),
  defineSlot("MA201", 1, "11:30", "12:30", "B-101", "CSE 3A"),
  defineSlot("CS351", 1, "14:00", "16:00", "Lab 2", "CSE 3A Lab 1"),
  defineSlot("CS303", 2, "09:00", "10:00", "B-204", "CSE 3A"),
  defineSlot("MA201", 2, "10:15", "11:15", "B-101", "CSE 3A"),
  defineSlot("HS210", 2, "11:30", "12:30", "C-12", "CSE 3A"),
  defineSlot("CS301", 2, "14:00", "15:00", "B-204", "CSE 3A"),
  defineSlot("CS302", 3, "09:00", "10:00", "A-108", "CSE 3A"),
  defineSlot("CS303", 3, "11:30", "12:30", "B-204", "CSE 3A"),
  defineSlot("MA201", 3, "13:30", "15:00", "B-101", "CSE 3A"),
  defineSlot("CS301", 4, "10:15", "11:15", "B-204", "CSE 3A"),
  defineSlot("CS302", 4, "11:30", "12:30", "A-110", "CSE 3A"),
  defineSlot("CS351", 4, "14:00", "16:00", "Lab 2", "CSE 3A Lab 2"),
  defineSlot("HS210", 5, "09:00", "11:00", "C-12", "CSE 3A", "CSE 3B"),
  defineSlot("CS301", 5, "11:30", "12:30", "B-204", "CSE 3A"),
  defineSlot("CS302", 5, "14:00", "15:00", "A-108", "CSE 3A"),
  defineSlot("CS303", 5, "15:15", "16:15", "B-204", "CSE 3A"),
  defineSlot("CS301", 1, "08:00", "09:00", "B-206", "CSE 3B"),
  defineSlot("CS301", 3, "09:00", "10:00", "B-206", "CSE 3B"),
  defineSlot("CS301", 4, "14:00", "15:00", "B-206", "CSE 3B"),
  defineSlot("CS401", 1, "11:30", "12:30", "A-301", "CSE 4A"),
  defineSlot("CS401", 3, "11:30", "12:30", "A-301", "CSE 4A"),
  defineSlot("CS401", 5, "14:00", "15:00", "A-301", "CSE 4A"),
];

/** Also holds for one course twice a day, since attendance is recorded per course and date. */
function hasConflict(left: PlannedSlot, right: PlannedSlot): boolean {
  if (left.day !== right.day) return false;
  const hasSharedSection = left.sectionNames.some((name) => right.sectionNames.includes(name));
  if (hasSharedSection && left.code === right.code) return true;
  const hasSharedFaculty = COURSES[left.code].facultyName === COURSES[right.code].facultyName;
  const hasOverlap = left.start < right.end && left.end > right.start;
  return hasOverlap && (hasSharedSection || hasSharedFaculty || left.room === right.room);
}

function listCandidateSlots(code: CourseCode, section: ClassSection): PlannedSlot[] {
  const candidates = WEEKDAYS.flatMap((day) =>
    PERIODS.map(({ start, end }) => defineSlot(code, day, start, end, section.room, section.name)),
  );
  return createRandom(`${code} ${section.name}`).shuffleItems(candidates);
}

function planSlots(): PlannedSlot[] {
  const slots = [...FIXED_SLOTS];
  for (const section of CLASS_SECTIONS.filter(({ name }) => name !== "CSE 3A")) {
    for (const code of COURSE_CODES) {
      if (!COURSES[code].sectionNames.includes(section.name)) continue;
      for (const candidate of listCandidateSlots(code, section)) {
        const existing = slots.filter(
          (slot) => slot.code === code && slot.sectionNames.includes(section.name),
        );
        if (existing.length >= WEEKLY_SLOT_COUNT) break;
        if (!slots.some((slot) => hasConflict(slot, candidate))) slots.push(candidate);
      }
    }
  }
  return slots;
}

export function createSlots(
  api: ApiClient,
  { courses, sections }: Pick<DemoRecords, "courses" | "sections">,
): Promise<DemoSlot[]> {
  return mapConcurrently(planSlots(), async ({ code, sectionNames, ...details }) => {
    const course = courses[code];
    const [sectionName, ...additionalNames] = sectionNames;
    const body = {
      ...details,
      courseId: course.id,
      facultyId: course.faculty.id,
      sectionId: sections[sectionName].id,
      additionalSectionIds: additionalNames.map((name) => sections[name].id),
    };
    const { id } = await getData(api.POST("/timetable", { body }));
    const slotSections = sectionNames.map((name) => sections[name]);
    return { ...details, id, course, faculty: course.faculty, sections: slotSections };
  });
}
