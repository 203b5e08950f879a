import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { formatRelativeDate, formatTime } from "@/time/format";
import { useTimeZone, useToday } from "@/time/hooks";

import { StudentRoute } from "../components/StudentRoute";
import { TodayCard } from "../components/TodayCard";
import { useBoardings, useStudentTransport } from "../hooks/boardingQueries";
import { formatMonthDayCount } from "../model/boardingLabels";
import { formatBusName } from "../model/routeLabels";

export function TransportScreen(): ReactElement {
  const today = useToday();
  const timeZone = useTimeZone();
  const transportQuery = useStudentTransport();
  const boardingsQuery = useBoardings();
  const transport = transportQuery.data;
  const route = transport?.route;
  const hasHistory = Boolean(route || boardingsQuery.data?.length);

  return (
    <ListScreen
      title="Transport"
      query={transport ? boardingsQuery : transportQuery}
      onRefresh={() => Promise.all([transportQuery.refetch(), boardingsQuery.refetch()])}
      listHeader={
        transport && (
          <>
            {route ? (
              <>
                <TodayCard route={route} />
                <StudentRoute route={route} />
              </>
            ) : (
              <EmptyState
                icon="bus-outline"
                title="Not assigned to a route"
                message="If you take the college bus, ask your college office to add you to its route."
              />
            )}
            {hasHistory && (
              <SectionHeader
                title="History"
                detail={formatMonthDayCount(transport.monthDayCount)}
              />
            )}
          </>
        )
      }
      items={transport && boardingsQuery.data}
      getKey={(boarding) => boarding.id}
      renderItem={(boarding) => (
        <ListRow
          icon="bus"
          title={formatRelativeDate(boarding.date, today)}
          subtitle={`${formatBusName(boarding.busNumber)}${boarding.manual ? " · Added by staff" : ""}`}
          value={formatTime(boarding.scannedAt, timeZone)}
        />
      )}
      empty={
        route && (
          <Card>
            <Text color="secondary">No boardings yet. Each ride appears here after you scan.</Text>
          </Card>
        )
      }
      footer={
        route && <Button label="Scan to board" icon="scan" onPress={() => router.push("/scan")} />
      }
    />
  );
}
