import type { ReactElement } from "react";

import { Overview } from "../components/Overview";

export function ReportsTabScreen(): ReactElement {
  return <Overview variant="tab" />;
}

export function OverviewScreen(): ReactElement {
  return <Overview variant="stack" />;
}
