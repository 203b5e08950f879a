import type { Period } from "@/api/schema";
import { joinNames } from "@/components/joinText";
import type { SheetKey } from "@/modules/attendance/model/sheetKey";
import type { Tone } from "@/theme/palette";
import { toMinutes } from "@/time/calendar";
import { formatDate, formatTimeRange } from "@/time/format";
import type { LocalDateTime } from "@/time/zone";

const MIN_GAP_MINUTES = 45;

interface ChangeDescription {
  label: string;
  tone: Tone;
  /** One sentence for each way in which the class differs from its slot. */
  details: string[];
}

/** Identifies a class. One that was moved to another date has this id on both dates. */
export function getClassId({ slotId, originalDate }: Period): string {
  return `${slotId}/${originalDate}`;
}

export function getPeriodKey(period: Period): string {
  return `${getClassId(period)}/${period.date}`;
}

export function toSheetKey({ courseId, date, sections }: Period): SheetKey {
  return { courseId, date, sectionIds: sections.map(({ id }) => id) };
}

export function isHeld({ status }: Period): boolean {
  return status === "scheduled" || status === "changed";
}

export function isInProgress(period: Period, now: LocalDateTime): boolean {
  return (
    isHeld(period) && period.date === now.date && period.start <= now.time && now.time < period.end
  );
}

export function formatSections({ sections }: Pick<Period, "sections">): string {
  return joinNames(sections);
}

export function describeChange(period: Period): ChangeDescription | null {
  const { change } = period;
  if (!change) return null;
  if (period.status === "cancelled") return { label: "Cancelled", tone: "danger", details: [] };
  if (period.status === "moved") {
    const details = [
      `Now on ${formatDate(change.date)}, ${formatTimeRange(change.start, change.end)}.`,
    ];
    return { label: "Moved", tone: "warning", details };
  }

  const originalTime = formatTimeRange(change.originalStart, change.originalEnd);
  const differences = [
    {
      isChanged:
        period.date !== period.originalDate ||
        formatTimeRange(period.start, period.end) !== originalTime,
      label: "Rescheduled",
      detail: `Moved from ${formatDate(period.originalDate)}, ${originalTime}.`,
    },
    {
      isChanged: period.room !== change.originalRoom,
      label: "Room changed",
      detail: `Usually in ${change.originalRoom}.`,
    },
    {
      isChanged: period.facultyId !== change.originalFacultyId,
      label: "Substitute",
      detail: `Usually taught by ${change.originalFacultyName}.`,
    },
  ].filter((difference) => difference.isChanged);
  return {
    label: differences[0]?.label ?? "Changed",
    tone: "warning",
    details: differences.map((difference) => difference.detail),
  };
}

/** The period in one sentence, for screen readers. */
export function describePeriod(period: Period): string {
  const parts = [
    period.courseTitle,
    `${formatDate(period.date)}, ${formatTimeRange(period.start, period.end)}`,
    period.room,
    period.facultyName,
    formatSections(period),
    describeChange(period)?.label,
  ];
  return parts.filter(Boolean).join(", ");
}

/** Whether a long break precedes `period`, after at least one earlier entry of `dayPeriods`. */
export function hasGapBefore(period: Period, dayPeriods: readonly Period[]): boolean {
  const earlierPeriods = dayPeriods.slice(0, dayPeriods.indexOf(period));
  if (!isHeld(period) || earlierPeriods.length === 0) return false;
  const lastEnd = Math.max(...earlierPeriods.map(({ end }) => toMinutes(end)));
  return toMinutes(period.start) - lastEnd >= MIN_GAP_MINUTES;
}
