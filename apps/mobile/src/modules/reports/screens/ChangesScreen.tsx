import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { EmptyState } from "@/components/EmptyState";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { ReportList } from "../components/ReportList";
import { usePagedReport } from "../hooks/reportQueries";
import { useReportFilter } from "../hooks/useReportFilter";
import { describeChange, describeChangedRecord } from "../model/reportLabels";

export function ChangesScreen(): ReactElement {
  const { studentId, recordId } = useLocalSearchParams<{ studentId?: string; recordId?: string }>();
  const state = useReportFilter();
  const now = useNow();
  const changeQuery = { ...state.filter, studentId, recordId };
  const query = usePagedReport("/reports/changes", changeQuery);
  return (
    <ReportList
      {...state}
      title="Change history"
      eyebrow={studentId && query.data?.[0]?.studentName}
      exportPath="/reports/changes/export"
      exportQuery={changeQuery}
      query={query}
      items={query.data}
      getKey={(change) => String(change.id)}
      renderItem={(change) => {
        const recordHref =
          `/reports/changes?studentId=${change.studentId}&courseId=${change.courseId}&recordId=${change.recordId}` as const;
        return (
          <ListRow
            title={studentId ? describeChangedRecord(change) : change.studentName}
            subtitle={studentId ? undefined : describeChangedRecord(change)}
            trailing={
              <Badge
                label={describeChange(change)}
                tint={change.field === "marks" ? "info" : "primary"}
              />
            }
            onPress={recordId ? undefined : () => router.push(recordHref)}
          >
            <Text variant="caption" color="secondary">
              {joinDetails(`By ${change.actorName}`, formatInstant(change.changedAt, now))}
            </Text>
          </ListRow>
        );
      }}
      empty={
        <EmptyState
          icon="time-outline"
          title="No changes"
          message="Grading and each correction of saved attendance show here, with who did it and when."
        />
      }
    />
  );
}
