import type { ReactElement } from "react";

import type { AttendanceReport, TrendPoint, TrendUnit } from "@/api/schema";
import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatPercentage, getAttendanceTone } from "@/modules/attendance/model/percentage";

import { formatTrendInterval } from "../model/reportLabels";

const TITLES: Record<TrendUnit, string> = { day: "By day", week: "By week", month: "By month" };

interface TrendCardProps {
  report: AttendanceReport;
  /** In percent. */
  minimum: number;
}

/** Renders nothing with fewer than two intervals. */
export function TrendCard({
  report: { trend, trendUnit },
  minimum,
}: TrendCardProps): ReactElement | null {
  const [first, last] = [trend[0], trend.at(-1)];
  if (!first || !last || first === last) return null;

  const formatInterval = (point: TrendPoint): string =>
    formatTrendInterval(trendUnit, point.startsOn);
  const describePoint = (point: TrendPoint): string =>
    `${formatInterval(point)}, ${formatPercentage(point.percentage)}`;

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="section">{TITLES[trendUnit]}</Text>
        <Text variant="caption" color="secondary">
          Minimum {minimum}%
        </Text>
      </Row>
      <Column gap="xs">
        <BarChart
          maxValue={100}
          threshold={minimum}
          bars={trend.map((point) => ({
            key: point.startsOn,
            value: point.percentage,
            tone: getAttendanceTone(point),
            highlighted: point === last,
            accessibilityLabel: describePoint(point),
          }))}
        />
        <Row justify="space-between">
          <Text variant="small" color="secondary">
            {describePoint(first)}
          </Text>
          <Text variant="smallStrong" align="right">
            {describePoint(last)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
