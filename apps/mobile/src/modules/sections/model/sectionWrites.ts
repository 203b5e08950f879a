import { ALL_QUERY_KEYS } from "@/api/queries";
import type { Section } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { defineWrite, UNSAVED_VERSION, type Write, type WriteField } from "@/sync/write";

import type { SectionFormValues } from "./sectionForm";

function describeFields({ name, year }: SectionFormValues): WriteField[] {
  return [
    { label: "Name", value: name, serverPath: ["name"] },
    { label: "Year", value: year, serverPath: ["year"] },
  ];
}

function describeExistingSection({ id }: Section) {
  return {
    path: "/sections/{id}",
    record: { type: "section", id },
    review: { path: "/sections/{id}", params: { path: { id } } },
  } as const;
}

export function buildCreateSectionWrite(
  id: string,
  values: SectionFormValues,
): Write<"post", "/sections"> {
  const body = { id, name: values.name, year: Number(values.year) };
  return defineWrite({
    method: "post",
    path: "/sections",
    body,
    record: { type: "section", id },
    action: "create",
    title: `Add section ${values.name}`,
    fields: describeFields(values),
    preview: { ...body, studentCount: 0, updatedAt: UNSAVED_VERSION },
    invalidates: [["/sections"], ["/sections/{id}"], ["/home"]],
  });
}

export function buildUpdateSectionWrite(
  section: Section,
  values: SectionFormValues,
): Write<"patch", "/sections/{id}"> {
  const changes = getChangedValues(section, { name: values.name, year: Number(values.year) });
  return defineWrite({
    ...describeExistingSection(section),
    method: "patch",
    params: { path: { id: section.id } },
    body: { ...changes, baseUpdatedAt: section.updatedAt },
    action: "update",
    title: `Edit section ${section.name}`,
    fields: describeFields(values),
    preview: changes,
    // Users, courses and slots all carry section names.
    invalidates: ALL_QUERY_KEYS,
  });
}

export function buildDeleteSectionWrite(section: Section): Write<"delete", "/sections/{id}"> {
  return defineWrite({
    ...describeExistingSection(section),
    method: "delete",
    params: { path: { id: section.id }, query: { baseUpdatedAt: section.updatedAt } },
    action: "delete",
    title: `Delete section ${section.name}`,
    fields: describeFields({ name: section.name, year: String(section.year) }),
    invalidates: ALL_QUERY_KEYS,
  });
}
