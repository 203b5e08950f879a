import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "@/theme/palette";
import { sizes } from "@/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  tone = "primary",
  accessibilityLabel,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="captionStrong" color={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
