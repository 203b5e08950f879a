import type { ReactElement, ReactNode } from "react";

import type { Period } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { HeroCard } from "@/components/HeroCard";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useHolidays } from "@/modules/holidays/hooks/holidayQueries";
import { describeChange } from "@/modules/timetable/model/periods";
import { formatTimeRange } from "@/time/format";
import { useNow } from "@/time/hooks";

import { formatCountdown } from "../model/schedule";

interface DayHeroProps {
  /** The class in progress or the next one; undefined when none is left today. */
  period: Period | undefined;
  /** The line under the class's title. */
  description: string | undefined;
  hasClasses: boolean;
  children?: ReactNode;
}

export function DayHero({ period, description, hasClasses, children }: DayHeroProps): ReactElement {
  const { date, time } = useNow();
  const holidayName = useHolidays(date, date).get(date)?.[0]?.name;
  const changeLabel = period && describeChange(period)?.label;
  const idleTitle = hasClasses ? "Done for today" : "No classes today";
  const subtitle = period ? description : "Your week is in the Timetable tab.";

  return (
    <HeroCard>
      {period && (
        <Row justify="space-between" wrap>
          <Row wrap>
            <Badge variant="onHero" label={formatCountdown(period, time)} />
            {changeLabel && <Badge tint="warning" label={changeLabel} />}
          </Row>
          <Text variant="caption" color="onHero">
            {formatTimeRange(period.start, period.end)}
          </Text>
        </Row>
      )}
      <Column gap="xxs">
        <Text variant="heading" color="onHero" numberOfLines={3}>
          {period?.courseTitle ?? idleTitle}
        </Text>
        <Text variant="caption" color="onHero" numberOfLines={3}>
          {subtitle}
        </Text>
      </Column>
      {holidayName && (
        <Row>
          <Badge variant="onHero" icon="sunny" label={`Holiday · ${holidayName}`} />
        </Row>
      )}
      {children}
    </HeroCard>
  );
}
