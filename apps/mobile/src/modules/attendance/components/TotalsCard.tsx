import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { ProgressRing } from "@/components/ProgressRing";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Tone } from "@/theme/palette";

import { formatPercentage, getAttendanceTone } from "../model/percentage";

const RING_SIZE = 104;

interface TotalsCardProps {
  totals: { percentage: number | null; isBelowMinimum: boolean };
  title: string;
  caption: string;
  badge?: { label: string; tone: Tone };
}

export function TotalsCard({ totals, title, caption, badge }: TotalsCardProps): ReactElement {
  const { percentage } = totals;
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing
          label="Attendance"
          value={percentage === null ? null : percentage / 100}
          text={formatPercentage(percentage)}
          tone={getAttendanceTone(totals)}
          size={RING_SIZE}
        />
        <Column flex>
          <Column gap="xxs">
            <Text variant="section">{title}</Text>
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          </Column>
          {badge && <Badge label={badge.label} tint={badge.tone} />}
        </Column>
      </Row>
    </Card>
  );
}
