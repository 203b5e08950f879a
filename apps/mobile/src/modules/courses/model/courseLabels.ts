import type { Course, CourseLink } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { joinDetails } from "@/components/joinText";

const MAX_LISTED_NAMES = 2;

/** "CSE 3A, CSE 3B +2", or "" without links. */
export function formatLinkNames(links: readonly CourseLink[]): string {
  const names = links.slice(0, MAX_LISTED_NAMES).map((link) => link.name);
  const remainingCount = links.length - names.length;
  return names.join(", ") + (remainingCount > 0 ? ` +${remainingCount}` : "");
}

export function toCourseOption(course: Course): PickerOption {
  return {
    value: course.id,
    label: `${course.code} ${course.title}`,
    description: joinDetails(formatLinkNames(course.sections), course.termName),
  };
}
