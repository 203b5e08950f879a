import type { ReactElement } from "react";

import type { Route } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { SectionHeader } from "@/components/SectionHeader";
import { Row } from "@/components/Stack";

import { formatBusName } from "../model/routeLabels";
import { StopList } from "./StopList";

export function StudentRoute({ route }: { route: Route }): ReactElement {
  return (
    <>
      <SectionHeader title="Your route" />
      <Row wrap>
        <Badge label={route.name} icon="git-commit" variant="solid" />
        {route.buses.map((bus) => (
          <Badge key={bus.id} label={formatBusName(bus.number)} icon="bus" />
        ))}
      </Row>
      <StopList stops={route.stops} />
    </>
  );
}
