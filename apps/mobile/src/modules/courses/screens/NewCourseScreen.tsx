import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useTerms } from "@/modules/terms/hooks/termQueries";

import { CourseForm } from "../components/CourseForm";

export function NewCourseScreen(): ReactElement {
  const params = useLocalSearchParams<{ termId?: string }>();
  const currentTerm = useTerms().terms?.find(
    (term) => term.status === "current" && !term.isDeleted,
  );
  const termId = params.termId ?? currentTerm?.id ?? null;
  return (
    <CourseForm initialValues={{ code: "", title: "", termId, facultyIds: [], sectionIds: [] }} />
  );
}
