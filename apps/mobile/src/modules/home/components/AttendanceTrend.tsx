import type { ReactElement } from "react";

import type { AdminHome } from "@/api/schema";
import { BarChart } from "@/components/BarChart";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatPercentage } from "@/modules/attendance/model/percentage";
import { getWeekday } from "@/time/calendar";
import { formatDate, formatShortWeekday } from "@/time/format";

export function AttendanceTrend({ home }: { home: AdminHome }): ReactElement {
  const days = home.attendanceDays;
  if (days.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No attendance yet"
        message="It shows here once a class is marked."
      />
    );
  }

  const bars = days.map(({ date, percentage }, index) => ({
    key: date,
    label: formatShortWeekday(getWeekday(date)).charAt(0),
    value: percentage,
    highlighted: index === days.length - 1,
    accessibilityLabel: `${formatDate(date)}, ${formatPercentage(percentage)}`,
  }));
  return (
    <Card>
      <Row wrap>
        <Text variant="title">{formatPercentage(home.attendancePercentage)}</Text>
        <Text variant="caption" color="secondary">
          last {formatCount(days.length, "class day")}
        </Text>
      </Row>
      <BarChart bars={bars} maxValue={100} />
    </Card>
  );
}
