import { router } from "expo-router";
import type { ReactElement } from "react";

import type { MarkableClass } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { PeriodAttendanceBadge } from "@/modules/attendance/components/PeriodAttendanceBadge";
import { getSheetHref } from "@/modules/attendance/model/sheetKey";
import { countDaysBetween } from "@/time/calendar";
import { formatRelativeDate } from "@/time/format";
import { useToday } from "@/time/hooks";

export function UnmarkedClassRow({ item }: { item: MarkableClass }): ReactElement {
  const today = useToday();
  const key = { courseId: item.courseId, sectionIds: item.sectionIds, date: item.date };
  const remainingDays = countDaysBetween(today, item.editableUntil);
  const deadline =
    remainingDays === 0
      ? "Last day to mark it"
      : `${formatCount(remainingDays, "day")} left to mark it`;

  return (
    <ListRow
      icon="alert-circle"
      tint="warning"
      title={`${item.courseTitle} · ${formatRelativeDate(item.date, today)}`}
      subtitle={`${item.sectionNames.join(", ")} · ${deadline}`}
      trailing={<PeriodAttendanceBadge {...key} />}
      showChevron
      onPress={() => router.push(getSheetHref(key))}
    />
  );
}
