import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Boarding, Rider } from "@/api/schema";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { DateField } from "@/components/form/DateField";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { navigateBack } from "@/components/navigateBack";
import { matchesSearch } from "@/components/search";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useSyncedList, useSyncedRecord } from "@/sync/usePendingWrites";
import { useToday } from "@/time/hooks";

import { BusActionSheet } from "../components/BusActionSheet";
import { BusSheet } from "../components/BusSheet";
import { ManualBoardingSheet } from "../components/ManualBoardingSheet";
import { RiderRow } from "../components/RiderRow";
import { useBus, useRiders } from "../hooks/busQueries";
import { groupRiders, type RiderGroups } from "../model/riders";
import { formatBusName } from "../model/routeLabels";

type GroupName = keyof RiderGroups;

const GROUP_LABELS: Record<GroupName, string> = { boarded: "Boarded", notBoarded: "Not boarded" };

function renderEmptyState(groupName: GroupName, riderCount: number, search: string): ReactElement {
  if (riderCount === 0) {
    const message = "Assign students on the route's screen.";
    return <EmptyState icon="people-outline" title="No students on this route" message={message} />;
  }
  if (search) {
    const message = "Check the spelling, or look in the other list.";
    return <EmptyState icon="search-outline" title="No student matches" message={message} />;
  }
  if (groupName === "boarded") {
    const message = "Students appear here when they scan this bus's code.";
    return <EmptyState icon="bus-outline" title="No one boarded on this day" message={message} />;
  }
  return <EmptyState icon="checkmark-done" title="Everyone boarded" />;
}

export function BusScreen(): ReactElement {
  const { busId } = useLocalSearchParams<{ busId: string }>();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [groupName, setGroupName] = useState<GroupName>("boarded");
  const [search, setSearch] = useState("");
  const [isChoosingAction, setIsChoosingAction] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [boardingRider, setBoardingRider] = useState<Rider | null>(null);

  const busQuery = useBus(busId);
  const bus = useSyncedRecord("bus", busId, busQuery.data);
  const ridersQuery = useRiders(busId, date);
  const riders = ridersQuery.data;
  const queuedBoardings = useSyncedList<Boarding>("boarding", [], (item) => item.date === date);
  const groups = bus && riders && groupRiders(riders, queuedBoardings ?? [], busId);
  const isEditable = bus !== undefined && !bus.isDeleted;

  return (
    <>
      <ListScreen
        title={bus ? formatBusName(bus.number) : "Bus"}
        eyebrow={bus?.routeName}
        actions={
          isEditable && (
            <IconButton
              icon="ellipsis-horizontal"
              label="Manage bus"
              onPress={() => setIsChoosingAction(true)}
            />
          )
        }
        query={bus ? ridersQuery : busQuery}
        onRefresh={() => Promise.all([busQuery.refetch(), ridersQuery.refetch()])}
        listHeader={
          bus && (
            <>
              <DateField label="Riders on" value={date} onChange={setDate} maximumDate={today} />
              <SegmentedControl
                label="Riders"
                value={groupName}
                onChange={setGroupName}
                options={(["boarded", "notBoarded"] as const).map((value) => ({
                  value,
                  label: `${GROUP_LABELS[value]} ${groups?.[value].length ?? ""}`.trim(),
                }))}
              />
              <SearchField label="Search students" value={search} onChangeText={setSearch} />
            </>
          )
        }
        items={groups?.[groupName].filter(({ rider }) =>
          matchesSearch(search, [rider.name, rider.rollNumber]),
        )}
        getKey={({ rider }) => rider.studentId}
        renderItem={(status) => (
          <RiderRow status={status} onAddBoarding={() => setBoardingRider(status.rider)} />
        )}
        empty={renderEmptyState(groupName, riders?.length ?? 0, search)}
        footer={
          isEditable && (
            <Button
              label="Show boarding code"
              icon="qr-code"
              onPress={() => router.push(`/buses/${busId}/code`)}
            />
          )
        }
      />
      {bus && isChoosingAction && (
        <BusActionSheet
          bus={bus}
          onEdit={() => setIsEditing(true)}
          onClose={() => setIsChoosingAction(false)}
        />
      )}
      {bus && isEditing && (
        <BusSheet
          bus={bus}
          routeId={bus.routeId}
          onClose={() => setIsEditing(false)}
          onDeleted={navigateBack}
        />
      )}
      {bus && boardingRider && (
        <ManualBoardingSheet
          bus={bus}
          rider={boardingRider}
          date={date}
          onClose={() => setBoardingRider(null)}
        />
      )}
    </>
  );
}
