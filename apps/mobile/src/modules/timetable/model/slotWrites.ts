import type { Slot } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { defineWrite, type ReviewSource, type Write, type WriteField } from "@/sync/write";
import { formatWeekday } from "@/time/format";

import { formatSections } from "./periods";
import { describeSlot, WEEKDAYS } from "./slots";

export const SLOT_RECORD_TYPE = "slot";
export const TIMETABLE_QUERY_KEYS = [
  ["/timetable"],
  ["/timetable/{id}"],
  ["/timetable/{id}/student-clashes"],
  ["/timetable/periods"],
  ["/timetable/rooms"],
  ["/attendance/editable"],
  ["/home"],
  ["/reports/unmarked"],
  ["/users/{id}"],
];

function toRequestFields(slot: Slot) {
  const { courseId, sectionId, additionalSectionIds, facultyId, day, start, end, room } = slot;
  return { courseId, sectionId, additionalSectionIds, facultyId, day, start, end, room };
}

function describeFields(slot: Slot): WriteField[] {
  const dayLabels = Object.fromEntries(WEEKDAYS.map((day) => [day, formatWeekday(day)]));
  return [
    { label: "Course", value: slot.courseTitle, serverPath: ["courseTitle"] },
    { label: "Sections", value: formatSections(slot), serverPath: ["sections", "name"] },
    { label: "Faculty member", value: slot.facultyName, serverPath: ["facultyName"] },
    { label: "Day", value: formatWeekday(slot.day), serverPath: ["day"], valueLabels: dayLabels },
    { label: "Starts", value: slot.start, serverPath: ["start"] },
    { label: "Ends", value: slot.end, serverPath: ["end"] },
    { label: "Room", value: slot.room, serverPath: ["room"] },
  ];
}

function getReviewSource({ id }: Slot): ReviewSource {
  return { path: "/timetable/{id}", params: { path: { id } } };
}

export function buildCreateSlotWrite(slot: Slot): Write<"post", "/timetable"> {
  const { id } = slot;
  return defineWrite({
    method: "post",
    path: "/timetable",
    body: { id, ...toRequestFields(slot) },
    record: { type: SLOT_RECORD_TYPE, id },
    action: "create",
    title: `Add ${describeSlot(slot)}`,
    fields: describeFields(slot),
    preview: slot,
    invalidates: TIMETABLE_QUERY_KEYS,
  });
}

export function buildUpdateSlotWrite(slot: Slot, edited: Slot): Write<"patch", "/timetable/{id}"> {
  const changes = getChangedValues(slot, toRequestFields(edited));
  return defineWrite({
    method: "patch",
    path: "/timetable/{id}",
    params: { path: { id: slot.id } },
    body: { ...changes, baseUpdatedAt: slot.updatedAt },
    record: { type: SLOT_RECORD_TYPE, id: slot.id },
    action: "update",
    title: `Edit ${describeSlot(slot)}`,
    fields: describeFields(edited),
    review: getReviewSource(slot),
    preview: { ...edited, updatedAt: slot.updatedAt },
    invalidates: TIMETABLE_QUERY_KEYS,
    resultQueryKey: ["/timetable/{id}", { path: { id: slot.id } }],
  });
}

export function buildDeleteSlotWrite(slot: Slot): Write<"delete", "/timetable/{id}"> {
  return defineWrite({
    method: "delete",
    path: "/timetable/{id}",
    params: { path: { id: slot.id }, query: { baseUpdatedAt: slot.updatedAt } },
    record: { type: SLOT_RECORD_TYPE, id: slot.id },
    action: "delete",
    title: `Delete ${describeSlot(slot)}`,
    fields: describeFields(slot),
    review: getReviewSource(slot),
    invalidates: TIMETABLE_QUERY_KEYS,
  });
}
