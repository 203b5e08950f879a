import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "@/api/account";
import type { Boarding } from "@/api/schema";
import { Card } from "@/components/Card";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { spacing } from "@/theme/tokens";
import { formatLongDate } from "@/time/format";
import { useTimeZone } from "@/time/hooks";

import { describeRide, formatBoardedAt } from "../model/boardingLabels";
import type { ScanResult } from "../model/scanResult";

const ICON_SIZE = 112;

interface BoardedCardProps {
  boarding: Boarding;
  isRepeated: boolean;
}

function BoardedCard({ boarding, isRepeated }: BoardedCardProps): ReactElement {
  const { name } = useCurrentUser();
  const boardedAt = formatBoardedAt(boarding.scannedAt, useTimeZone());
  const title = isRepeated ? "Already boarded." : boardedAt;
  useAnnouncement(title);
  return (
    <HeroCard style={styles.card}>
      <Icon
        name={isRepeated ? "checkmark-done-circle" : "checkmark-circle"}
        size={ICON_SIZE}
        color="onHero"
      />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="display" color="onHero" align="center">
          {title}
        </Text>
        {isRepeated && (
          <Text variant="heading" color="onHero" align="center">
            {boardedAt}
          </Text>
        )}
        <Text color="onHero" align="center">
          {formatLongDate(boarding.date)}
        </Text>
      </Column>
      <Column gap="xs">
        <Text variant="title" color="onHero" align="center">
          {name}
        </Text>
        <Text variant="section" color="onHero" align="center">
          {describeRide(boarding)}
        </Text>
      </Column>
    </HeroCard>
  );
}

function FailedCard({ title, advice }: { title: string; advice: string }): ReactElement {
  useAnnouncement(title);
  return (
    <Card tint="danger" style={styles.card}>
      <Icon name="close-circle" size={ICON_SIZE} color="danger" />
      <Column role="alert">
        <Text role="heading" aria-level={2} variant="title" color="danger" align="center">
          {title}
        </Text>
        <Text align="center">{advice}</Text>
      </Column>
    </Card>
  );
}

/** Large enough to show to a driver. */
export function ScanResultCard({ result }: { result: ScanResult }): ReactElement {
  if (result.status === "failed") return <FailedCard title={result.title} advice={result.advice} />;
  return <BoardedCard boarding={result.boarding} isRepeated={result.status === "repeated"} />;
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xl, paddingVertical: spacing.xxl + spacing.lg },
});
