import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { PhotoState } from "@/sync/pendingWrite";
import type { Tone } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { PhotoImage } from "./PhotoImage";

export const TILE_SIZE = 80;
const A4_ASPECT_RATIO = Math.SQRT1_2;

const STATE_APPEARANCES: Record<PhotoState, { label: string; tone: Tone; icon?: IconName }> = {
  waiting: { label: "waiting to upload", tone: "warning", icon: "time-outline" },
  uploading: { label: "uploading", tone: "info" },
  uploaded: { label: "uploaded", tone: "primary", icon: "checkmark" },
  failed: { label: "upload failed", tone: "danger", icon: "alert" },
};

interface PhotoTileProps {
  attachmentId: string;
  label: string;
  state?: PhotoState;
  /** Shows the whole photo at the full available width. */
  isPage?: boolean;
  onPress: () => void;
}

function StateIndicator({ state }: { state: PhotoState }): ReactElement {
  const { tone, icon } = STATE_APPEARANCES[state];
  const color = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.indicator, { backgroundColor: color.fill }]}>
      {icon ? (
        <Icon name={icon} size={16} color={tone} />
      ) : (
        <ActivityIndicator color={color.text} />
      )}
    </View>
  );
}

export function PhotoTile({
  attachmentId,
  label,
  state,
  isPage = false,
  onPress,
}: PhotoTileProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  return (
    <Touchable
      role="button"
      aria-label={state ? `${label}, ${STATE_APPEARANCES[state].label}` : label}
      onPress={() => onPress()}
      style={isPage && styles.page}
    >
      <PhotoImage
        attachmentId={attachmentId}
        size={isPage ? "full" : "thumbnail"}
        onAspectRatio={setAspectRatio}
        style={isPage ? [styles.page, { aspectRatio }] : styles.tile}
      />
      {state && <StateIndicator state={state} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  page: { width: "100%" },
  indicator: {
    position: "absolute",
    bottom: spacing.xs,
    left: spacing.xs,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
