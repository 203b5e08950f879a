import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { useTabBarHeight } from "@/components/TabBar";
import { spacing } from "@/theme/tokens";

/** Floats above the tab bar. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const bottom = useTabBarHeight() + spacing.sm;
  return (
    <View style={[styles.container, { bottom }]}>
      <Button size="small" icon="today-outline" label="Back to today" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { position: "absolute", alignSelf: "center" } });
