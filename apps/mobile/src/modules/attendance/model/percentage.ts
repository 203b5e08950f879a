import type { AttendanceSummary, CourseAttendance, OverallAttendance } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import type { Tone } from "@/theme/palette";

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? "—" : `${percentage.toFixed(1)}%`;
}

export function getAttendanceTone({ isBelowMinimum }: { isBelowMinimum: boolean }): Tone {
  return isBelowMinimum ? "warning" : "primary";
}

export function describeMargin(course: CourseAttendance, minimum: number): string | null {
  const { isCurrent, isBelowMinimum, classesToAttend, classesToSpare } = course;
  if (isBelowMinimum) {
    if (!isCurrent || classesToAttend === null) return `Below ${minimum}%`;
    return `Attend the next ${classesToAttend === 1 ? "class" : classesToAttend} to reach ${minimum}%`;
  }
  if (!isCurrent || classesToSpare === null) return null;
  return classesToSpare === 0
    ? "No classes to spare"
    : `${formatCount(classesToSpare, "class", "classes")} to spare`;
}

/** Returns text such as "14 of 20 · Attend the next 4 to reach 75%". */
export function describeCourseAttendance(course: CourseAttendance, minimum: number): string {
  if (course.totalCount === 0) return "No classes marked yet";
  const counts = `${course.attendedCount} of ${course.totalCount}`;
  return joinDetails(counts, describeMargin(course, minimum));
}

export function describeTotals({ attendedCount, totalCount }: OverallAttendance): string {
  return totalCount === 0
    ? "No classes marked yet"
    : `${attendedCount} of ${formatCount(totalCount, "class", "classes")}`;
}

/** How many current courses are below the minimum. Undefined before the first record. */
export function describeStanding({
  overall,
  items,
}: AttendanceSummary): { label: string; tone: Tone } | undefined {
  if (overall.totalCount === 0) return undefined;
  const belowCount = items.filter((course) => course.isCurrent && course.isBelowMinimum).length;
  if (belowCount === 0) return { label: "On track", tone: "primary" };
  return {
    label: `${formatCount(belowCount, "course")} below`,
    tone: "warning",
  };
}
