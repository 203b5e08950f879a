import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { getSheetHref } from "@/modules/attendance/model/sheetKey";
import { formatRelativeDate } from "@/time/format";
import { useToday } from "@/time/hooks";

import { ReportList } from "../components/ReportList";
import { usePagedReport, useReportCounts } from "../hooks/reportQueries";
import { useReportFilter } from "../hooks/useReportFilter";

export function UnmarkedScreen(): ReactElement {
  const state = useReportFilter();
  const today = useToday();
  const query = usePagedReport("/reports/unmarked", state.filter);
  const countsQuery = useReportCounts("/reports/unmarked", state.filter);
  const classCount = countsQuery.data?.classCount;
  return (
    <ReportList
      {...state}
      title="Not marked"
      eyebrow={classCount ? formatCount(classCount, "class", "classes") : undefined}
      exportPath="/reports/unmarked/export"
      query={query}
      onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
      items={query.data}
      getKey={({ slotId, date, start }) => `${slotId}/${date}/${start}`}
      getSectionTitle={({ date }) => formatRelativeDate(date, today)}
      renderItem={(period) => (
        <ListRow
          leading={<Text variant="label">{period.start}</Text>}
          title={period.courseTitle}
          subtitle={joinDetails(period.sectionNames.join(", "), period.facultyName)}
          onPress={() => router.push(getSheetHref(period))}
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="Every class is marked"
          message="A class shows here when it ends without attendance. Holidays and cancelled classes don't count."
        />
      }
    />
  );
}
