import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Bus } from "@/api/schema";
import { ActionSheet } from "@/components/ActionSheet";
import { confirmAction } from "@/components/confirm";
import { useWrite } from "@/sync/useWrite";

import { buildReplaceSecretWrite } from "../model/busWrites";
import { formatBusName } from "../model/routeLabels";

interface BusActionSheetProps {
  bus: Bus;
  onEdit(): void;
  onClose(): void;
}

export function BusActionSheet({ bus, onEdit, onClose }: BusActionSheetProps): ReactElement {
  const write = useWrite();

  async function confirmReplaceSecret(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Reset the boarding codes?",
      message:
        "Codes shown so far stop working at once. Displays show a new code within 30 seconds. To shut out a lost device, revoke it under Displays.",
      confirmLabel: "Reset",
      destructive: true,
    });
    if (!isConfirmed) return;
    await write(buildReplaceSecretWrite(bus), { successMessage: "Boarding codes reset" });
  }

  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={formatBusName(bus.number)}
      subtitle={bus.routeName}
      actions={[
        {
          label: "Edit bus",
          description: "Change its number or route, or delete it",
          icon: "create",
          onPress: onEdit,
        },
        {
          label: "Displays",
          description: "Devices that show this bus's code",
          icon: "tablet-portrait",
          onPress: () => router.push(`/buses/${bus.id}/displays`),
        },
        {
          label: "Reset boarding codes",
          description: "If someone may be forging codes",
          icon: "key",
          onPress: () => void confirmReplaceSecret(),
        },
      ]}
    />
  );
}
