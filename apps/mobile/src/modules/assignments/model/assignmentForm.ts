import { z } from "zod";

import type { Assignment } from "@/api/schema";
import { addDays } from "@/time/calendar";
import { toLocalDateTime } from "@/time/zone";

const DEFAULT_DAYS_UNTIL_DUE = 7;

export const longTextSchema = z.string().trim().max(20_000, "Use 20,000 characters or fewer.");

export const assignmentFormSchema = z.object({
  courseId: z.string("Choose a course.").min(1, "Choose a course."),
  title: z.string().trim().min(1, "Enter a title.").max(200, "Use 200 characters or fewer."),
  instructions: longTextSchema,
  dueDate: z.string().min(1, "Choose a date."),
  dueTime: z.string().min(1, "Choose a time."),
  maxMarks: z
    .string()
    .trim()
    .regex(/^([1-9]\d{0,2}|1000)$/, "Enter a whole number from 1 to 1000."),
});
export type AssignmentValues = z.infer<typeof assignmentFormSchema>;

export function createDefaultValues(courseId: string, today: string): AssignmentValues {
  return {
    courseId,
    title: "",
    instructions: "",
    dueDate: addDays(today, DEFAULT_DAYS_UNTIL_DUE),
    dueTime: "23:59",
    maxMarks: "10",
  };
}

export function toAssignmentValues(assignment: Assignment, timeZone: string): AssignmentValues {
  const { courseId, title, instructions, dueAt, maxMarks } = assignment;
  const { date, time } = toLocalDateTime(dueAt, timeZone);
  return { courseId, title, instructions, dueDate: date, dueTime: time, maxMarks: `${maxMarks}` };
}
