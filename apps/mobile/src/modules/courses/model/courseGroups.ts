import type { Course } from "@/api/schema";

/** The heading that the course is listed under; "" for a current course. */
export function getCourseGroupTitle({ status, termName }: Course): string {
  if (status === "current") return "";
  if (status === "upcoming") return termName ? `Coming up: ${termName}` : "Coming up";
  return termName ?? "Earlier courses";
}

/** Current courses first, then by term, the latest first. The order within a group is kept. */
export function sortCoursesByGroup(courses: readonly Course[]): Course[] {
  const getStart = (course: Course): string =>
    course.status === "current" ? "" : (course.startsOn ?? "");
  return [...courses].sort(
    (left, right) =>
      Number(right.status === "current") - Number(left.status === "current") ||
      getStart(right).localeCompare(getStart(left)) ||
      getCourseGroupTitle(left).localeCompare(getCourseGroupTitle(right)),
  );
}
