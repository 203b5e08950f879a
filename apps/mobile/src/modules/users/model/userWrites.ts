import { ALL_QUERY_KEYS } from "@/api/queries";
import type { User, UserDetail } from "@/api/schema";
import { ROLE_LABELS } from "@/modules/auth/model/roles";
import { defineWrite, UNSAVED_VERSION, type Write, type WriteField } from "@/sync/write";

import type { LabelsById, UserFields } from "./userForm";

const FIELD_LABELS: Record<keyof UserFields, string> = {
  role: "Role",
  name: "Name",
  email: "Email",
  rollNumber: "Roll number",
  sectionId: "Section",
  additionalSectionIds: "Electives and lab batches",
  routeId: "Bus route",
  courseIds: "Courses",
};

/** Where the server's record has the names for an id field. */
const NAME_PATHS: Partial<Record<keyof UserFields, string[]>> = {
  sectionId: ["sectionName"],
  additionalSectionIds: ["additionalSections", "name"],
  routeId: ["routeName"],
  courseIds: ["courses", "code"],
};

function describeFields(fields: Partial<UserFields>, labels: LabelsById): WriteField[] {
  return (Object.keys(fields) as (keyof UserFields)[]).map((field) => {
    const namePath = NAME_PATHS[field];
    const valueLabels = field === "role" ? ROLE_LABELS : undefined;
    const texts: LabelsById | undefined = namePath ? labels : valueLabels;
    const values = [fields[field] ?? []].flat().map((value) => texts?.[value] ?? value);
    return {
      label: FIELD_LABELS[field],
      value: values.join(", "),
      serverPath: namePath ?? [field],
      valueLabels,
    };
  });
}

/** Adds the names that screens show for the ids in `fields`. */
function buildPreview(fields: Partial<UserFields>, labels: LabelsById): Partial<UserDetail> {
  const { sectionId, routeId, additionalSectionIds, courseIds } = fields;
  const getLabel = (id: string): string => labels[id] ?? "";
  return {
    ...fields,
    ...(sectionId !== undefined && { sectionName: sectionId && getLabel(sectionId) }),
    ...(routeId !== undefined && { routeName: routeId && getLabel(routeId) }),
    ...(additionalSectionIds && {
      additionalSections: additionalSectionIds.map((id) => ({ id, name: getLabel(id) })),
    }),
    ...(courseIds && {
      courses: courseIds.map((id) => ({
        id,
        code: "",
        title: getLabel(id),
        termName: null,
        slotCount: 0,
      })),
    }),
  };
}

function describeExistingUser({ id }: User) {
  return {
    path: "/users/{id}",
    record: { type: "user", id },
    review: { path: "/users/{id}", params: { path: { id } } },
    invalidates: ALL_QUERY_KEYS,
  } as const;
}

export function buildCreateUserWrite(
  id: string,
  fields: UserFields,
  labels: LabelsById,
): Write<"post", "/users"> {
  return defineWrite({
    method: "post",
    path: "/users",
    body: { id, ...fields },
    record: { type: "user", id },
    action: "create",
    title: `Add ${fields.name}`,
    fields: describeFields(fields, labels).filter((field) => field.value),
    preview: {
      ...buildPreview(fields, labels),
      id,
      disabled: false,
      hasSignedIn: false,
      timetableClashes: [],
      updatedAt: UNSAVED_VERSION,
    },
    resultQueryKey: ["/users/{id}", { path: { id } }],
    invalidates: ALL_QUERY_KEYS,
  });
}

export function buildUpdateUserWrite(
  user: User,
  changes: Partial<UserFields>,
  labels: LabelsById,
): Write<"patch", "/users/{id}"> {
  return defineWrite({
    ...describeExistingUser(user),
    method: "patch",
    params: { path: { id: user.id } },
    body: { ...changes, baseUpdatedAt: user.updatedAt },
    action: "update",
    title: `Edit ${user.name}`,
    fields: describeFields(changes, labels),
    preview: buildPreview(changes, labels),
  });
}

export function buildSetDisabledWrite(
  user: User,
  disabled: boolean,
): Write<"patch", "/users/{id}"> {
  const valueLabels = { true: "Disabled", false: "Enabled" };
  return defineWrite({
    ...describeExistingUser(user),
    method: "patch",
    params: { path: { id: user.id } },
    body: { disabled, baseUpdatedAt: user.updatedAt },
    action: "update",
    title: `${disabled ? "Disable" : "Enable"} ${user.name}`,
    fields: [
      {
        label: "Account",
        value: valueLabels[`${disabled}`],
        serverPath: ["disabled"],
        valueLabels,
      },
    ],
    preview: { disabled },
  });
}

export function buildDeleteUserWrite(user: User): Write<"delete", "/users/{id}"> {
  return defineWrite({
    ...describeExistingUser(user),
    method: "delete",
    params: { path: { id: user.id }, query: { baseUpdatedAt: user.updatedAt } },
    action: "delete",
    title: `Delete ${user.name}`,
    fields: [{ label: "Email", value: user.email, serverPath: ["email"] }],
  });
}
