import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { ProgressBar } from "@/components/ProgressBar";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { isAccessEnded, type BusCodeQuery } from "../hooks/useBusCode";
import { useSecondsUntil } from "../hooks/useSecondsUntil";
import { WINDOW_SECONDS, type TimedBusCode } from "../model/busCode";

const MAX_CARD_SIZE = 560;
/** The blank margin that decoders need around a code, as a fraction of the card. */
const QUIET_ZONE = 0.08;

function useCardSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.floor(Math.min(width - 2 * spacing.lg, height * 0.46, MAX_CARD_SIZE));
}

function RotatingCode({ busCode }: { busCode: TimedBusCode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useCardSize();
  const secondsToRefresh = useSecondsUntil(busCode.refreshesAt);
  const isExpired = useSecondsUntil(busCode.expiresAt) === 0;

  if (isExpired) {
    return (
      <View style={[styles.card, styles.expiredCard, { width: size, minHeight: size }]}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Waiting for a connection"
          message="The last code has expired. A new one appears as soon as this device is back online."
        />
      </View>
    );
  }
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Boarding code"
        style={[styles.card, { width: size, height: size }]}
      >
        <QRCode
          value={busCode.code}
          size={Math.floor(size * (1 - 2 * QUIET_ZONE))}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <Column style={{ width: size * 0.8 }}>
        <ProgressBar value={secondsToRefresh / WINDOW_SECONDS} label="Time until the next code" />
        <Text variant="caption" color="secondary" align="center">
          {secondsToRefresh > 0 ? `New code in ${secondsToRefresh} s` : "Getting a new code…"}
        </Text>
      </Column>
    </>
  );
}

/** The code, its countdown and today's count. The screen stays awake while this is mounted. */
export function BusCodePanel({ query }: { query: BusCodeQuery }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const size = useCardSize();
  const { data: busCode, error } = query;

  if (error && isAccessEnded(error)) return <ErrorState message={error.message} />;
  // Without data, each retry clears `error`, which would flash the skeleton.
  if (!busCode && query.errorUpdateCount > 0) {
    return (
      <ErrorState
        title="No code yet"
        message="Check this device's connection. It tries again every few seconds."
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <Column gap="lg" align="center" justify="center" style={styles.panel}>
      {busCode ? (
        <>
          <Column gap="xxs">
            <Text role="heading" aria-level={2} variant="title" color="primary" align="center">
              {busCode.routeName}
            </Text>
            <Text color="secondary" align="center">
              Open Semestra and tap Scan to board
            </Text>
          </Column>
          <RotatingCode busCode={busCode} />
          <View accessible>
            <Text variant="display" color="primary" align="center">
              {busCode.boardedCount}
            </Text>
            <Text variant="caption" color="secondary" align="center">
              boarded today
            </Text>
          </View>
        </>
      ) : (
        <SkeletonGroup>
          <Skeleton width={size} height={size} radius="xl" />
        </SkeletonGroup>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  panel: { flexGrow: 1 },
  card: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.xl,
    backgroundColor: colors.qrBackground,
    boxShadow: shadows.card,
  },
  expiredCard: { backgroundColor: colors.surface },
}));
