import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";

export function LateBadge(): ReactElement {
  return <Badge label="Late" tint="danger" icon="time-outline" />;
}
