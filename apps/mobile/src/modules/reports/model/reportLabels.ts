import type { RecordChange, ReportTotals, TrendUnit } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { STATUS_LABELS, STATUSES } from "@/modules/attendance/model/status";
import { formatDate, formatDateRange, formatMonth } from "@/time/format";

export function describeReportTotals({ attendedCount, totalCount }: ReportTotals): string {
  return `${attendedCount.toLocaleString("en")} of ${totalCount.toLocaleString("en")} attended`;
}

export function formatSheetCount({ sheetCount }: ReportTotals): string {
  return formatCount(sheetCount, "class", "classes");
}

export function formatTrendInterval(unit: TrendUnit, startsOn: string): string {
  switch (unit) {
    case "day":
      return formatDate(startsOn);
    case "week":
      return `Week of ${formatDateRange(startsOn, startsOn)}`;
    case "month":
      return formatMonth(startsOn);
  }
}

function formatChangeValue(value: string): string {
  const status = STATUSES.find((candidate) => candidate === value);
  return status ? STATUS_LABELS[status] : value;
}

/** "Absent to Present", "Marks 6 to 7.5" or "Graded 7.5" */
export function describeChange({ field, oldValue, newValue }: RecordChange): string {
  if (oldValue === null) return `Graded ${newValue}`;
  const change = `${formatChangeValue(oldValue)} to ${formatChangeValue(newValue)}`;
  return field === "marks" ? `Marks ${change}` : change;
}

export function describeChangedRecord(change: RecordChange): string {
  const { courseCode, classDate, assignmentTitle } = change;
  const record = classDate ? formatDate(classDate) : (assignmentTitle ?? "Deleted assignment");
  return joinDetails(courseCode, record);
}
