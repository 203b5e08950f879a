import { router } from "expo-router";
import type { ReactElement } from "react";

import type { TransportStatus } from "@/api/schema";
import { ListRow } from "@/components/ListRow";
import { formatBusName } from "@/modules/transport/model/routeLabels";
import { useNow } from "@/time/hooks";
import { toLocalDateTime } from "@/time/zone";

export function TransportRow({ transport }: { transport: TransportStatus | null }): ReactElement {
  const now = useNow();
  const boarding = transport?.boardedAt ? toLocalDateTime(transport.boardedAt, now.timeZone) : null;
  const text =
    transport?.busNumber && boarding?.date === now.date
      ? {
          title: `Boarded at ${boarding.time}`,
          subtitle: `${transport.routeName} · ${formatBusName(transport.busNumber)}`,
        }
      : {
          title: "Transport",
          subtitle: transport
            ? `${transport.routeName} · No boarding today`
            : "Not assigned to a route",
        };

  return <ListRow icon="bus" {...text} onPress={() => router.push("/transport")} />;
}
