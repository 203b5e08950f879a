import { ALL_QUERY_KEYS } from "@/api/queries";
import type { Course, CourseLink, Term } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { joinNames } from "@/components/joinText";
import { defineWrite, UNSAVED_VERSION, type Write, type WriteField } from "@/sync/write";

import { toCourseValues, type CourseValues } from "./courseForm";

/** The records that the ids of `CourseValues` refer to. */
interface CourseReferences {
  term: Term | undefined;
  faculty: CourseLink[];
  sections: CourseLink[];
}

type CoursePreview = Omit<Course, "id" | "tenantId" | "updatedAt">;

function buildPreview(
  values: CourseValues,
  { term, faculty, sections }: CourseReferences,
): CoursePreview {
  return {
    ...values,
    faculty,
    sections,
    termName: term?.name ?? null,
    startsOn: term?.startsOn ?? null,
    endsOn: term?.endsOn ?? null,
    status: term?.status ?? "current",
  };
}

function buildFields(course: CoursePreview): WriteField[] {
  return [
    { label: "Code", value: course.code, serverPath: ["code"] },
    { label: "Title", value: course.title, serverPath: ["title"] },
    { label: "Term", value: course.termName ?? "", serverPath: ["termName"] },
    { label: "Faculty", value: joinNames(course.faculty), serverPath: ["faculty", "name"] },
    { label: "Sections", value: joinNames(course.sections), serverPath: ["sections", "name"] },
  ];
}

export function buildCreateCourseWrite(
  id: string,
  values: CourseValues,
  references: CourseReferences,
): Write<"post", "/courses"> {
  const preview = buildPreview(values, references);
  return defineWrite({
    method: "post",
    path: "/courses",
    body: { id, ...values },
    record: { type: "course", id },
    action: "create",
    title: `Add course ${values.code}`,
    fields: buildFields(preview),
    preview: { id, ...preview, updatedAt: UNSAVED_VERSION },
    invalidates: ALL_QUERY_KEYS,
  });
}

export function buildUpdateCourseWrite(
  course: Course,
  values: CourseValues,
  references: CourseReferences,
): Write<"patch", "/courses/{id}"> {
  const params = { path: { id: course.id } };
  const preview = buildPreview(values, references);
  return defineWrite({
    method: "patch",
    path: "/courses/{id}",
    params,
    body: { ...getChangedValues(toCourseValues(course), values), baseUpdatedAt: course.updatedAt },
    record: { type: "course", id: course.id },
    action: "update",
    title: `Edit course ${course.code}`,
    fields: buildFields(preview),
    review: { path: "/courses/{id}", params },
    preview,
    resultQueryKey: ["/courses/{id}", params],
    invalidates: ALL_QUERY_KEYS,
  });
}

export function buildDeleteCourseWrite(course: Course): Write<"delete", "/courses/{id}"> {
  const path = { id: course.id };
  return defineWrite({
    method: "delete",
    path: "/courses/{id}",
    params: { path, query: { baseUpdatedAt: course.updatedAt } },
    record: { type: "course", id: course.id },
    action: "delete",
    title: `Delete course ${course.code}`,
    fields: buildFields(course),
    review: { path: "/courses/{id}", params: { path } },
    invalidates: ALL_QUERY_KEYS,
  });
}
