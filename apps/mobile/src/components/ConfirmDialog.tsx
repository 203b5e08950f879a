import { type ReactElement, useEffect } from "react";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { makeStyles } from "@/theme/makeStyles";
import { motion, radii, spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { type ConfirmationOptions, settleConfirmation } from "./confirm";
import { IconBox } from "./IconBox";
import { Column } from "./Stack";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useBackHandler } from "./useBackHandler";

const cancel = (): void => settleConfirmation(false);

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
}: ConfirmationOptions): ReactElement {
  const styles = useStyles();
  useBackHandler(cancel);
  useAnnouncement(`${title} ${message}`);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View entering={FadeIn.duration(motion.fadeMs)} style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={StyleSheet.absoluteFill} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Column align="center">
            <IconBox
              round
              size={52}
              icon={destructive ? "warning-outline" : "help"}
              tint={destructive ? "danger" : "primary"}
            />
            <Text role="heading" aria-level={2} variant="heading" align="center">
              {title}
            </Text>
            <Text color="secondary" align="center">
              {message}
            </Text>
          </Column>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={destructive ? "danger" : "primary"}
              onPress={() => settleConfirmation(true)}
            />
            <Button label={cancelLabel} variant="ghost" onPress={cancel} />
          </Column>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 340,
    maxHeight: "85%",
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl, padding: spacing.xl, paddingBottom: spacing.md },
}));
