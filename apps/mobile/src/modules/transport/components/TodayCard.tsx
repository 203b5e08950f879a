import type { ReactElement } from "react";

import type { Route } from "@/api/schema";
import { Card } from "@/components/Card";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { IconBox } from "@/components/IconBox";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useTimeZone } from "@/time/hooks";

import { useTodaysBoarding } from "../hooks/boardingQueries";
import { describeRide, formatBoardedAt } from "../model/boardingLabels";

/** Whether the signed-in student has boarded today. */
export function TodayCard({ route }: { route: Route }): ReactElement | null {
  const timeZone = useTimeZone();
  const boarding = useTodaysBoarding();
  if (boarding === undefined) return null;

  if (boarding === null) {
    return (
      <Card>
        <Row gap="md">
          <IconBox icon="bus" size={44} round />
          <Column flex gap="xxs">
            <Text variant="heading">Not boarded today</Text>
            <Text variant="caption" color="secondary">
              Scan the code when you get on the {route.name} bus.
            </Text>
          </Column>
        </Row>
      </Card>
    );
  }
  return (
    <HeroCard>
      <Row gap="md">
        <Icon name="checkmark-circle" size={44} color="onHero" />
        <Column flex gap="xxs">
          <Text variant="heading" color="onHero">
            {formatBoardedAt(boarding.scannedAt, timeZone)}
          </Text>
          <Text variant="caption" color="onHero">
            {describeRide(boarding)}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
