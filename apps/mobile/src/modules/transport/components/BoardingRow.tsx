import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useTimeZone } from "@/time/hooks";

import { formatBoardedAt } from "../model/boardingLabels";

interface BoardingRowProps {
  /** The instant of today's latest boarding, or null without one. */
  boardedAt: string | null;
  subtitle: string;
}

/** Today's boarding state, as a link to the Transport screen. */
export function BoardingRow({ boardedAt, subtitle }: BoardingRowProps): ReactElement {
  const timeZone = useTimeZone();
  return (
    <ListRow
      icon={boardedAt ? "checkmark-circle" : "bus"}
      tint={boardedAt ? "primary" : "neutral"}
      title={boardedAt ? formatBoardedAt(boardedAt, timeZone) : "Not boarded today"}
      subtitle={subtitle}
      onPress={() => router.push("/transport")}
    />
  );
}
