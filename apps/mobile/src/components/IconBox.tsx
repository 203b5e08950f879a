import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { resolveTint, type Tint } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";

interface IconBoxProps {
  icon: IconName;
  tint?: Tint;
  size?: number;
  round?: boolean;
}

export function IconBox({ icon, tint = "primary", size = 38, round }: IconBoxProps): ReactElement {
  const { fill } = resolveTint(useTheme(), tint);
  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center", borderRadius: radii.md },
  round: { borderRadius: radii.full },
});
