import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";

import { formatPercentage, getAttendanceTone } from "../model/percentage";

interface AttendanceBarRowProps {
  title: string;
  caption: string;
  totals: { percentage: number | null; isBelowMinimum: boolean };
  /** In percent. */
  minimum: number;
  onPress: () => void;
}

/** A percentage with its bar, on which the minimum is marked. */
export function AttendanceBarRow({
  title,
  caption,
  totals,
  minimum,
  onPress,
}: AttendanceBarRowProps): ReactElement {
  const tone = getAttendanceTone(totals);
  const percentageText = formatPercentage(totals.percentage);
  return (
    <ListRow
      title={title}
      accessibilityLabel={`${title}, ${percentageText}, ${caption}`}
      trailing={
        <Text variant="section" color={totals.percentage === null ? "secondary" : tone}>
          {percentageText}
        </Text>
      }
      onPress={onPress}
    >
      <ProgressBar
        label={title}
        value={(totals.percentage ?? 0) / 100}
        tone={tone}
        threshold={minimum / 100}
      />
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </ListRow>
  );
}
