import type { Href } from "expo-router";

import type { GetParams } from "@/api/queries";
import { addDays } from "@/time/calendar";

export type ReportFilter = NonNullable<GetParams<"/reports/attendance">["query"]>;
export type DateRange = Pick<ReportFilter, "from" | "to">;
export type ReportName =
  | "overview"
  | "shortage"
  | "unmarked"
  | "register"
  | "marks"
  | "boardings"
  | "changes";

/** The offsets are in days from today, and both are inclusive. */
export const DATE_PRESETS = {
  today: { label: "Today", fromOffset: 0, toOffset: 0 },
  past7Days: { label: "Past 7 days", fromOffset: -7, toOffset: -1 },
  past30Days: { label: "Past 30 days", fromOffset: -30, toOffset: -1 },
} as const;

export type DatePreset = (typeof DATE_PRESETS)[keyof typeof DATE_PRESETS];

/** `range` is a key of `DATE_PRESETS`. */
export type ReportParams = { [Key in keyof ReportFilter]: string } & { range?: string };

export function getPresetRange({ fromOffset, toOffset }: DatePreset, today: string): DateRange {
  return { from: addDays(today, fromOffset), to: addDays(today, toOffset) };
}

export function findPreset({ from, to }: DateRange, today: string): DatePreset | undefined {
  return Object.values(DATE_PRESETS).find((preset) => {
    const range = getPresetRange(preset, today);
    return range.from === from && range.to === to;
  });
}

export function parseReportParams(params: ReportParams, today: string): ReportFilter {
  const { termId, from, to, sectionId, courseId, range } = params;
  const preset = Object.entries(DATE_PRESETS).find(([key]) => key === range)?.[1];
  return {
    termId,
    sectionId,
    courseId,
    ...(preset ? getPresetRange(preset, today) : { from, to }),
  };
}

export function getReportHref(name: ReportName, filter: ReportFilter): Href {
  const params = Object.fromEntries(Object.entries(filter).filter(([, value]) => value));
  return { pathname: `/reports/${name}`, params };
}

/** The course's attendance screen has no date filter, so a date range opens the register. */
export function getCourseHref(filter: ReportFilter & { courseId: string }): Href {
  const { courseId, sectionId, from } = filter;
  if (from) return getReportHref("register", filter);
  return `/courses/${courseId}/attendance?sectionId=${sectionId ?? ""}`;
}
