import type { Course, Period, Slot, StudentClash } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { UNSAVED_VERSION } from "@/sync/write";
import { addDays, getWeekStart } from "@/time/calendar";
import { formatTimeRange, formatWeekday } from "@/time/format";

import type { SlotValues } from "./timetableForms";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function toSlotValues(slot: Slot): SlotValues {
  const { courseId, facultyId, day, start, end, room } = slot;
  return {
    courseId,
    facultyId,
    day,
    start,
    end,
    room,
    sectionIds: slot.sections.map(({ id }) => id),
  };
}

/** The slot that saving `values` will give. The first of `values.sectionIds` is the primary one. */
export function buildSlot(id: string, values: SlotValues, course: Course): Slot {
  const { sectionIds, ...fields } = values;
  const [sectionId = "", ...additionalSectionIds] = sectionIds;
  return {
    ...fields,
    id,
    tenantId: course.tenantId,
    courseCode: course.code,
    courseTitle: course.title,
    sectionId,
    additionalSectionIds,
    sections: course.sections.filter((section) => sectionIds.includes(section.id)),
    facultyName: course.faculty.find((member) => member.id === values.facultyId)?.name ?? "",
    startDate: course.startsOn,
    endDate: course.endsOn,
    updatedAt: UNSAVED_VERSION,
  };
}

/** Keeps the chosen ids that `members` contains, or else chooses its only member. */
export function chooseMemberIds(chosenIds: string[], members: { id: string }[]): string[] {
  const memberIds = members.map(({ id }) => id);
  const keptIds = chosenIds.filter((id) => memberIds.includes(id));
  return keptIds.length === 0 && memberIds.length === 1 ? memberIds : keptIds;
}

function getDateInWeek(slot: Slot, date: string): string {
  return addDays(getWeekStart(date), slot.day - 1);
}

/** The date of the slot's class in the week of `date`, or the nearest one within its term. */
export function getNearestClassDate(slot: Slot, date: string): string {
  const classDate = getDateInWeek(slot, date);
  if (slot.startDate && classDate < slot.startDate) {
    const firstDate = getDateInWeek(slot, slot.startDate);
    return firstDate < slot.startDate ? addDays(firstDate, 7) : firstDate;
  }
  if (slot.endDate && classDate > slot.endDate) {
    const lastDate = getDateInWeek(slot, slot.endDate);
    return lastDate > slot.endDate ? addDays(lastDate, -7) : lastDate;
  }
  return classDate;
}

/** The unchanged class on the date that `getNearestClassDate` gives. */
export function toPeriod(slot: Slot, date: string): Period {
  const classDate = getNearestClassDate(slot, date);
  return {
    ...slot,
    slotId: slot.id,
    date: classDate,
    originalDate: classDate,
    status: "scheduled",
    change: null,
  };
}

/** "CS301 on Mondays, 09:00–10:00" */
export function describeSlot({ courseCode, day, start, end }: Slot): string {
  return `${courseCode} on ${formatWeekday(day)}s, ${formatTimeRange(start, end)}`;
}

export function describeClashes(clashes: readonly StudentClash[]): string {
  return clashes
    .map(({ studentCount, courseTitle, start, end }) => {
      const subject = formatCount(studentCount, "student also has", "students also have");
      return `${subject} ${courseTitle} at ${formatTimeRange(start, end)}.`;
    })
    .join(" ");
}
