import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useTimeZone } from "@/time/hooks";

import { describeRiderStatus, type RiderStatus } from "../model/riders";

interface RiderRowProps {
  status: RiderStatus;
  onAddBoarding(): void;
}

export function RiderRow({ status, onAddBoarding }: RiderRowProps): ReactElement {
  const timeZone = useTimeZone();
  const { name } = status.rider;
  return (
    <ListRow
      leading={<Avatar name={name} tint={status.busBoardings.length > 0 ? "primary" : "neutral"} />}
      title={name}
      subtitle={describeRiderStatus(status, timeZone)}
      trailing={status.isWaitingToSync && <SyncBadge state="waiting" />}
      action={
        <IconButton
          icon="add-circle-outline"
          label={`Add a boarding for ${name}`}
          variant="plain"
          onPress={onAddBoarding}
        />
      }
    />
  );
}
