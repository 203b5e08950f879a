import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { type ForegroundColor, resolveForeground } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = "default", style }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={resolveForeground(theme, color)}
      style={style}
    />
  );
}
