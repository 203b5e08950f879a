import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/Icon";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { motion, radii } from "@/theme/tokens";

import { usePhotoUri } from "../hooks/photoQueries";
import type { PhotoSize } from "../model/loadPhoto";

interface PhotoImageProps {
  attachmentId: string;
  size: PhotoSize;
  contentFit?: ImageContentFit;
  onAspectRatio?: (aspectRatio: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the control around a photo carries its name. */
export function PhotoImage({
  attachmentId,
  size,
  contentFit = "cover",
  onAspectRatio,
  style,
}: PhotoImageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isError, refetch } = usePhotoUri(attachmentId, size);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isError && <Icon name="cloud-offline-outline" color="secondary" />}
      {!isError && !uri && <ActivityIndicator color={colors.textSecondary} />}
      {!isError && uri && (
        <Image
          source={{ uri }}
          alt=""
          cachePolicy="memory"
          contentFit={contentFit}
          recyclingKey={attachmentId}
          transition={motion.fadeMs}
          onLoad={({ source }) => onAspectRatio?.(source.width / source.height)}
          // The file is gone once the queue has uploaded it or the system has emptied the cache.
          onError={() => void refetch()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.track,
  },
}));
