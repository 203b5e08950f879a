import { Image } from "expo-image";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/api/ApiError";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { spacing } from "@/theme/tokens";

import { usePhotoUri } from "../hooks/photoQueries";

interface FullPhotoProps {
  attachmentId: string;
  label: string;
}

/** A photo at full resolution on the viewer's dark background. */
export function FullPhoto({ attachmentId, label }: FullPhotoProps): ReactElement {
  const { colors } = useTheme();
  const { data: uri, error, refetch } = usePhotoUri(attachmentId, "full");

  if (error) {
    return (
      <View style={styles.status}>
        <Text align="center" color={{ fill: colors.media, text: colors.onMedia }}>
          {getErrorMessage(error)}
        </Text>
        <Button label="Retry" onPress={() => void refetch()} />
      </View>
    );
  }
  if (!uri) {
    return (
      <View style={styles.status}>
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading"
          size="large"
          color={colors.onMedia}
        />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="contain"
      onError={() => void refetch()}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
