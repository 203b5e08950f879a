import { router } from "expo-router";
import type { ReactElement } from "react";

import type { BoardingTotals } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";

import { ReportList } from "../components/ReportList";
import { useReport } from "../hooks/reportQueries";
import { useReportFilter } from "../hooks/useReportFilter";

function BoardingTotalsRow({ row }: { row: BoardingTotals }): ReactElement {
  const href = row.busId ? (`/buses/${row.busId}` as const) : (`/routes/${row.routeId}` as const);
  return (
    <ListRow
      icon={row.busId ? "bus" : "map"}
      tint={row.busId ? "neutral" : "primary"}
      title={row.busId ? `Bus ${row.busNumber}` : "Whole route"}
      subtitle={joinDetails(
        formatCount(row.studentCount, "student"),
        row.manualCount > 0 && `${row.manualCount.toLocaleString("en")} by hand`,
        row.isDeleted && "Deleted",
      )}
      value={row.boardingCount.toLocaleString("en")}
      showChevron={!row.isDeleted}
      onPress={row.isDeleted ? undefined : () => router.push(href)}
    />
  );
}

export function BoardingsReportScreen(): ReactElement {
  const state = useReportFilter();
  const query = useReport("/reports/boardings", state.filter);
  return (
    <ReportList
      {...state}
      hasCourseFilter={false}
      title="Boardings"
      exportPath="/reports/boardings/export"
      query={query}
      items={query.data?.items}
      getKey={({ routeId, busId }) => `${routeId}/${busId}`}
      getSectionTitle={(row) => row.routeName}
      renderItem={(row) => <BoardingTotalsRow row={row} />}
      empty={
        <EmptyState
          icon="bus-outline"
          title="No boardings to show"
          message="They show here once students scan a bus code. You can also try other filters."
        />
      }
    />
  );
}
