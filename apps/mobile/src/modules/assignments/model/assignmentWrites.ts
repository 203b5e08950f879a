import type { Assignment, Course } from "@/api/schema";
import { defineWrite, UNSAVED_VERSION, type Write, type WriteField } from "@/sync/write";
import { formatDateWithYear } from "@/time/format";
import { toEndOfMinuteInstant } from "@/time/zone";

import { type AssignmentValues, toAssignmentValues } from "./assignmentForm";

export const ASSIGNMENT_RECORD_TYPE = "assignment";

/** The queries that show assignments or figures derived from their submissions. */
export const ASSIGNMENT_QUERY_KEYS = [
  ["/assignments"],
  ["/assignments/{id}"],
  ["/courses/{id}/marks"],
  ["/home"],
  ["/reports/marks"],
  ["/reports/changes"],
];
const INVALIDATED_KEYS = [...ASSIGNMENT_QUERY_KEYS, ["/assignments/{id}/submissions"]];

function describeFields(values: AssignmentValues): WriteField[] {
  const due = `${formatDateWithYear(values.dueDate)}, ${values.dueTime}`;
  return [
    { label: "Title", value: values.title, serverPath: ["title"] },
    { label: "Instructions", value: values.instructions, serverPath: ["instructions"] },
    { label: "Due", value: due, serverPath: ["dueAt"], format: "dateTime" },
    { label: "Maximum marks", value: values.maxMarks, serverPath: ["maxMarks"] },
  ];
}

function toDueAt({ dueDate, dueTime }: AssignmentValues, timeZone: string): string {
  return toEndOfMinuteInstant({ date: dueDate, time: dueTime }, timeZone);
}

function describeExistingAssignment({ id }: Assignment) {
  return {
    path: "/assignments/{id}",
    record: { type: ASSIGNMENT_RECORD_TYPE, id },
    review: { path: "/assignments/{id}", params: { path: { id } } },
    invalidates: INVALIDATED_KEYS,
  } as const;
}

export function buildCreateAssignmentWrite(
  id: string,
  values: AssignmentValues,
  course: Pick<Course, "code" | "title"> | undefined,
  timeZone: string,
): Write<"post", "/assignments"> {
  const { courseId, title, instructions } = values;
  const dueAt = toDueAt(values, timeZone);
  const body = { id, courseId, title, instructions, dueAt, maxMarks: Number(values.maxMarks) };
  return defineWrite({
    method: "post",
    path: "/assignments",
    body,
    record: { type: ASSIGNMENT_RECORD_TYPE, id },
    action: "create",
    title: `Add assignment ${title}`,
    fields: describeFields(values),
    preview: {
      ...body,
      courseCode: course?.code ?? "",
      courseTitle: course?.title ?? "",
      submission: null,
      progress: null,
      updatedAt: UNSAVED_VERSION,
    },
    invalidates: INVALIDATED_KEYS,
  });
}

export function buildUpdateAssignmentWrite(
  assignment: Assignment,
  values: AssignmentValues,
  timeZone: string,
): Write<"patch", "/assignments/{id}"> {
  const saved = toAssignmentValues(assignment, timeZone);
  const isDueChanged = values.dueDate !== saved.dueDate || values.dueTime !== saved.dueTime;
  const changes = {
    ...(values.title !== saved.title && { title: values.title }),
    ...(values.instructions !== saved.instructions && { instructions: values.instructions }),
    ...(isDueChanged && { dueAt: toDueAt(values, timeZone) }),
    ...(values.maxMarks !== saved.maxMarks && { maxMarks: Number(values.maxMarks) }),
  };
  return defineWrite({
    ...describeExistingAssignment(assignment),
    method: "patch",
    params: { path: { id: assignment.id } },
    body: { ...changes, baseUpdatedAt: assignment.updatedAt },
    action: "update",
    title: `Edit assignment ${assignment.title}`,
    fields: describeFields(values),
    preview: changes,
  });
}

/** `submissionCount` is the number of submissions that the user agreed to delete. */
export function buildDeleteAssignmentWrite(
  assignment: Assignment,
  submissionCount: number,
): Write<"delete", "/assignments/{id}"> {
  return defineWrite({
    ...describeExistingAssignment(assignment),
    method: "delete",
    params: {
      path: { id: assignment.id },
      query: { baseUpdatedAt: assignment.updatedAt, submissionCount },
    },
    action: "delete",
    title: `Delete assignment ${assignment.title}`,
    fields: [{ label: "Title", value: assignment.title, serverPath: ["title"] }],
  });
}
