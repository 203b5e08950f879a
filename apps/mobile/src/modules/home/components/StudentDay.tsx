import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Period } from "@/api/schema";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import {
  describeChange,
  getPeriodKey,
  isHeld,
  isInProgress,
} from "@/modules/timetable/model/periods";
import { useNow } from "@/time/hooks";

import { findFeaturedPeriod, getElapsedFraction } from "../model/schedule";
import { DayHero } from "./DayHero";

export function StudentDay({ periods }: { periods: readonly Period[] }): ReactElement {
  const now = useNow();
  const featured = findFeaturedPeriod(periods, now.time);
  // Once the day is over, the list recaps all of it.
  const listedPeriods = featured
    ? periods.filter((period) => period !== featured && now.time < period.end)
    : periods;

  return (
    <DayHero
      period={featured}
      description={featured && `${featured.room} · ${featured.facultyName}`}
      hasClasses={periods.some(isHeld)}
    >
      {featured && isInProgress(featured, now) && (
        <ProgressBar onHero label="Class progress" value={getElapsedFraction(featured, now.time)} />
      )}
      {listedPeriods.length > 0 && (
        <Column gap="xs">
          {listedPeriods.map((period) => (
            <Row key={getPeriodKey(period)}>
              <Text variant="captionStrong" color="onHero">
                {period.start}
              </Text>
              <Text
                variant="caption"
                color="onHero"
                numberOfLines={1}
                style={[styles.title, !isHeld(period) && styles.notHeld]}
              >
                {period.courseTitle}
              </Text>
              <Text variant="caption" color="onHero" numberOfLines={1} style={styles.room}>
                {isHeld(period) ? period.room : describeChange(period)?.label}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </DayHero>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  notHeld: { textDecorationLine: "line-through" },
  room: { maxWidth: "35%" },
});
