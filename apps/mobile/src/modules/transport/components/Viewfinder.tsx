import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigateBack";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useServices } from "@/device/services";
import { useIsOnline } from "@/sync/useIsOnline";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

const MAX_FRAME_SIZE = 320;
const CORNER_SIZE = 52;
const CORNER_WIDTH = 5;
/** One top-left corner, rotated into each position. */
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

interface ViewfinderProps {
  /** False while the permission prompt is open. */
  isCameraAllowed: boolean;
  isSending: boolean;
  onScan(text: string): void;
  onCameraError(): void;
}

function getHint(isSending: boolean, isOnline: boolean): string {
  if (isSending) return "Checking the code…";
  if (!isOnline) return "You're offline. Boarding needs a connection.";
  return "Point the camera at the code on the bus";
}

export function Viewfinder({
  isCameraAllowed,
  isSending,
  onScan,
  onCameraError,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { scanner } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const frameSize = Math.min(width * 0.72, height * 0.5, MAX_FRAME_SIZE);
  const overlayColor = { fill: colors.mediaOverlay, text: colors.onMedia };
  const hint = getHint(isSending, isOnline);
  useAnnouncement(hint);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && isCameraAllowed && (
        <scanner.View isTorchOn={isTorchOn} onScan={onScan} onError={onCameraError} />
      )}
      <Row justify="space-between" style={styles.header}>
        <IconButton icon="close" label="Close" variant="overlay" onPress={navigateBack} />
        <View style={styles.capsule}>
          <Text role="heading" aria-level={1} variant="section" color={overlayColor}>
            Scan to board
          </Text>
        </View>
        <IconButton
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={isTorchOn ? "Turn torch off" : "Turn torch on"}
          variant={isTorchOn ? "primary" : "overlay"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <View style={styles.body}>
        <View style={[styles.frame, { width: frameSize, height: frameSize }]}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner]} />
          ))}
          {isSending && <ActivityIndicator aria-hidden size="large" color={colors.onMedia} />}
        </View>
        <View style={styles.capsule}>
          <Text variant="label" color={overlayColor} align="center">
            {hint}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.lg,
  },
  capsule: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.mediaOverlay,
  },
  frame: { alignItems: "center", justifyContent: "center" },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.xl,
    borderColor: colors.onMedia,
  },
}));
