import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Route } from "@/api/schema";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useSyncedList } from "@/sync/usePendingWrites";

import { formatBusName } from "../model/routeLabels";

interface RouteBusesProps {
  route: Route;
  onAdd(): void;
}

export function RouteBuses({ route, onAdd }: RouteBusesProps): ReactElement {
  const buses = (useSyncedList("bus", route.buses) ?? []).filter((bus) => bus.routeId === route.id);
  return (
    <>
      <SectionHeader title="Buses" action={{ label: "Add bus", onPress: onAdd }} />
      <RowGroup>
        {buses.map((bus) => (
          <ListRow
            key={bus.id}
            icon="bus"
            title={formatBusName(bus.number)}
            subtitle="Boarding code and riders"
            trailing={
              bus.syncState && <SyncBadge state={bus.syncState} isDeleted={bus.isDeleted} />
            }
            onPress={() => router.push(`/buses/${bus.id}`)}
          />
        ))}
        {buses.length === 0 && (
          <ListRow
            icon="bus-outline"
            tint="neutral"
            title="No buses yet"
            subtitle="Each bus gets its own code for students to scan."
          />
        )}
      </RowGroup>
    </>
  );
}
