import { useMemo, type PropsWithChildren, type ReactElement } from "react";

import { CourseColorProvider } from "@/theme/courseColors";

import { useCourses } from "../hooks/courseQueries";

/** Gives the signed-in user's current courses distinct colours. */
export function OwnCourseColorProvider({ children }: PropsWithChildren): ReactElement {
  const courses = useCourses({ scope: "active" }).data;
  const courseIds = useMemo(
    () => (courses ?? []).filter(({ status }) => status === "current").map(({ id }) => id),
    [courses],
  );
  return <CourseColorProvider courseIds={courseIds}>{children}</CourseColorProvider>;
}
