import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { BusDisplay } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useSyncedList } from "@/sync/usePendingWrites";
import { useWrite } from "@/sync/useWrite";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { StartDisplayButton } from "../components/StartDisplayButton";
import { useBus, useDisplays } from "../hooks/busQueries";
import { buildRevokeDisplayWrite } from "../model/busWrites";
import { formatBusName } from "../model/routeLabels";

export function DisplaysScreen(): ReactElement {
  const { busId } = useLocalSearchParams<{ busId: string }>();
  const now = useNow();
  const write = useWrite();
  const bus = useBus(busId).data;
  const query = useDisplays(busId);
  const displays = useSyncedList("busDisplay", query.data);

  async function confirmRevoke(display: BusDisplay): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Revoke this display?",
      message: "It stops showing codes within 30 seconds. An admin can set it up again.",
      confirmLabel: "Revoke",
      destructive: true,
    });
    if (!isConfirmed) return;
    await write(buildRevokeDisplayWrite(display), { successMessage: "Display revoked" });
  }

  return (
    <ListScreen
      title="Displays"
      eyebrow={bus && formatBusName(bus.number)}
      query={query}
      items={displays}
      getKey={(display) => display.id}
      renderItem={(display) => (
        <ListRow
          icon="tablet-portrait"
          title={`Set up by ${display.createdByName}`}
          subtitle={`Added: ${formatInstant(display.createdAt, now)}\nLast seen: ${formatInstant(display.lastSeenAt, now)}`}
          action={
            display.syncState ? (
              <SyncBadge state={display.syncState} isDeleted={display.isDeleted} />
            ) : (
              <Button
                label="Revoke"
                variant="dangerSoft"
                size="small"
                onPress={() => void confirmRevoke(display)}
              />
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="tablet-portrait-outline"
          title="No displays yet"
          message="A display is a phone or tablet that stays on the bus and shows its code, with nobody signed in."
        />
      }
      footer={bus && <StartDisplayButton busId={busId} busNumber={bus.number} />}
    />
  );
}
