import type { ReactElement } from "react";

import { RouteForm } from "../components/RouteForm";

export function NewRouteScreen(): ReactElement {
  return <RouteForm />;
}
