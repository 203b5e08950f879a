import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { SectionHeader } from "@/components/SectionHeader";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useSyncedUsers } from "@/modules/users/hooks/userQueries";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { AssignRidersSheet } from "../components/AssignRidersSheet";
import { BusSheet } from "../components/BusSheet";
import { RouteBuses } from "../components/RouteBuses";
import { RouteStudentRow } from "../components/RouteStudentRow";
import { StopList } from "../components/StopList";
import { useRoute } from "../hooks/routeQueries";
import { describeRoute } from "../model/routeLabels";

export function RouteScreen(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const routeQuery = useRoute(routeId);
  const route = useSyncedRecord("route", routeId, routeQuery.data);
  const { query: studentsQuery, users } = useSyncedUsers({ routeId, disabled: false });
  const students = route && users?.filter((user) => user.routeId === routeId && !user.isDeleted);
  const [openSheet, setOpenSheet] = useState<"bus" | "riders" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isEditable = route !== undefined && !route.isDeleted;

  return (
    <>
      <ListScreen
        title={route?.name ?? "Route"}
        eyebrow={route && describeRoute(route)}
        actions={
          isEditable && (
            <IconButton
              icon="create-outline"
              label="Edit route"
              onPress={() => router.push(`/routes/${routeId}/edit`)}
            />
          )
        }
        query={route ? studentsQuery : routeQuery}
        onRefresh={() => Promise.all([routeQuery.refetch(), studentsQuery.refetch()])}
        listHeader={
          route && (
            <>
              <SyncBadge state={route.syncState} isDeleted={route.isDeleted} />
              <RouteBuses route={route} onAdd={() => setOpenSheet("bus")} />
              <SectionHeader title="Stops" />
              <StopList stops={route.stops} />
              <SectionHeader title="Students" />
            </>
          )
        }
        items={students}
        getKey={(student) => student.id}
        renderItem={(student) => <RouteStudentRow student={student} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="No students yet"
            message="Only students who are assigned to this route can board its buses."
          />
        }
        footer={
          isEditable && (
            <Button
              label="Assign students"
              icon="person-add"
              onPress={() => setOpenSheet("riders")}
            />
          )
        }
      />
      {openSheet === "bus" && <BusSheet routeId={routeId} onClose={closeSheet} />}
      {openSheet === "riders" && route && <AssignRidersSheet route={route} onClose={closeSheet} />}
    </>
  );
}
