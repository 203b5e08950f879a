import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { createPublicClient, getData } from "@/api/client";
import type { BusCode } from "@/api/schema";
import { confirmAction } from "@/components/confirm";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useServices, type Services } from "@/device/services";

import { BusCodePanel } from "../components/BusCodePanel";
import { isAccessEnded, useBusCode } from "../hooks/useBusCode";
import { readDisplayToken, type DisplayBus } from "../model/displayStorage";
import { formatBusName } from "../model/routeLabels";

interface DisplayScreenProps {
  bus: DisplayBus;
  onExit(): void;
}

async function fetchDisplayCode(services: Services, bus: DisplayBus): Promise<BusCode> {
  const headers = { Authorization: `Bearer ${await readDisplayToken(services)}` };
  const client = createPublicClient(services.fetch, bus.apiBaseUrl);
  return getData(client.GET("/buses/{id}/qr", { params: { path: { id: bus.busId } }, headers }));
}

/** The only screen of a device that was left on a bus. */
export function DisplayScreen({ bus, onExit }: DisplayScreenProps): ReactElement {
  const services = useServices();
  const query = useBusCode(bus.busId, () => fetchDisplayCode(services, bus));
  const busName = formatBusName(query.data?.busNumber ?? bus.busNumber);

  useEffect(() => {
    void hideAsync();
  }, []);

  async function confirmExit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Stop using this device on the bus?",
      message:
        "Students won't be able to scan here until an admin signs in and sets this device up again.",
      confirmLabel: "Stop",
      destructive: true,
    });
    if (isConfirmed) onExit();
  }

  if (isAccessEnded(query.error)) {
    return (
      <Screen variant="bare">
        <Column justify="center" style={{ flexGrow: 1 }}>
          <EmptyState
            icon="lock-closed-outline"
            tone="warning"
            title="This display was turned off"
            message={`An admin revoked it or deleted ${busName}. To show a code here again, an admin signs in and chooses Use this device on the bus.`}
            action={{ label: "Go to sign-in", onPress: onExit }}
          />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen variant="bare">
      <Row justify="space-between">
        <Text role="heading" aria-level={1} variant="title">
          {busName}
        </Text>
        <IconButton icon="power" label="Stop this display" onPress={() => void confirmExit()} />
      </Row>
      <BusCodePanel query={query} />
    </Screen>
  );
}
