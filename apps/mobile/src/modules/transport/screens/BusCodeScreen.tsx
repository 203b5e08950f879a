import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useApi } from "@/api/account";
import { getData } from "@/api/client";
import { Screen } from "@/components/Screen";

import { BusCodePanel } from "../components/BusCodePanel";
import { StartDisplayButton } from "../components/StartDisplayButton";
import { useBusCode } from "../hooks/useBusCode";
import { formatBusName } from "../model/routeLabels";

export function BusCodeScreen(): ReactElement {
  const { busId } = useLocalSearchParams<{ busId: string }>();
  const api = useApi();
  const query = useBusCode(busId, () =>
    getData(api.GET("/buses/{id}/qr", { params: { path: { id: busId } } })),
  );
  const busNumber = query.data?.busNumber;

  return (
    <Screen
      title={busNumber ? formatBusName(busNumber) : "Boarding code"}
      onRefresh={query.refetch}
      footer={busNumber && <StartDisplayButton busId={busId} busNumber={busNumber} />}
    >
      <BusCodePanel query={query} />
    </Screen>
  );
}
