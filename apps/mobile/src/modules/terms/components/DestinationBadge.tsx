import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";

import type { Destination } from "../model/rolloverPlan";

export function DestinationBadge({
  destination,
}: {
  destination: Destination | undefined;
}): ReactElement {
  if (!destination) return <Badge label="Stays" tint="neutral" />;
  if (destination.sectionId === null)
    return <Badge label="Leaving" icon="exit-outline" tint="warning" />;
  return <Badge label={destination.label} icon="arrow-forward" />;
}
