import { z } from "zod";

import type { Role, UserDetail } from "@/api/schema";

export const roleSchema = z.enum(["student", "faculty", "admin"]);

export const userFormSchema = z.object({
  role: roleSchema,
  name: z.string().trim().min(1, "Enter a name.").max(120, "Use 120 characters or fewer."),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, "Enter an email.")
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter an email like name@college.edu."),
  rollNumber: z.string().trim().max(40, "Use 40 characters or fewer."),
  sectionId: z.string().nullable(),
  additionalSectionIds: z.array(z.string()),
  routeId: z.string().nullable(),
  courseIds: z.array(z.string()),
});
export type UserFormValues = z.infer<typeof userFormSchema>;

/** The form's values as the API takes them. */
export type UserFields = Omit<UserFormValues, "rollNumber"> & { rollNumber: string | null };

/** The names of sections, routes and courses, by id. */
export type LabelsById = Record<string, string>;

export function createEmptyValues(role: Role, sectionId: string | null = null): UserFormValues {
  return {
    role,
    name: "",
    email: "",
    rollNumber: "",
    sectionId,
    additionalSectionIds: [],
    routeId: null,
    courseIds: [],
  };
}

export function toFormValues(user: UserDetail): UserFormValues {
  const { role, name, email, sectionId, additionalSectionIds, routeId, courseIds } = user;
  const rollNumber = user.rollNumber ?? "";
  return { role, name, email, rollNumber, sectionId, additionalSectionIds, routeId, courseIds };
}

export function getLabels(user: UserDetail): LabelsById {
  return Object.fromEntries(
    [
      [user.sectionId, user.sectionName],
      [user.routeId, user.routeName],
      ...user.additionalSections.map(({ id, name }) => [id, name]),
      ...user.courses.map(({ id, code, title }) => [id, `${code} ${title}`.trim()]),
    ].filter(([id]) => id),
  );
}

/** Drops the values of fields that the form hides for the chosen role. */
export function toUserFields(values: UserFormValues): UserFields {
  const { role, name, email, sectionId } = values;
  const isStudent = role === "student";
  return {
    role,
    name,
    email,
    rollNumber: (isStudent && values.rollNumber) || null,
    sectionId: isStudent ? sectionId : null,
    additionalSectionIds: isStudent
      ? values.additionalSectionIds.filter((id) => id !== sectionId)
      : [],
    routeId: isStudent ? values.routeId : null,
    courseIds: role === "faculty" ? values.courseIds : [],
  };
}

export function getChangedFields(user: UserDetail, values: UserFormValues): Partial<UserFields> {
  const previous = toUserFields(toFormValues(user));
  const serialize = (value: unknown): string =>
    JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
  return Object.fromEntries(
    Object.entries(toUserFields(values)).filter(
      ([field, value]) => serialize(value) !== serialize(previous[field as keyof UserFields]),
    ),
  );
}

type Placement = Pick<UserFormValues, "role" | "sectionId">;

/** What saving will do beyond the visible fields, or null. */
export function describeSideEffect(previous: Placement, next: Placement): string | null {
  if (previous.role === "student" && next.role !== "student") {
    return "They'll leave their sections and route, and lose their roll number. Their attendance stays.";
  }
  if (previous.role === "faculty" && next.role !== "faculty") {
    return "They'll be taken off their courses.";
  }
  if (previous.sectionId && previous.sectionId !== next.sectionId) {
    return "The move applies from today. Earlier attendance stays and still counts.";
  }
  return null;
}
