import type { ReactElement, ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { type ForegroundColor, resolveForeground } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { type TextVariant, typography } from "@/theme/tokens";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: "left" | "center" | "right";
}

const baseStyle: TextStyle = { flexShrink: 1 };
const tabularStyle: TextStyle = { fontVariant: ["tabular-nums"] };

/** Inter's tabular set also widens hyphens, so running and hyphenated text stays proportional. */
function hasTabularFigures(variant: TextVariant, children: ReactNode): boolean {
  if (variant === "body" || variant === "caption") return false;
  return !(typeof children === "string" && children.includes("-"));
}

export function Text({
  variant = "body",
  color = "default",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        baseStyle,
        hasTabularFigures(variant, props.children) && tabularStyle,
        typography[variant],
        { color: resolveForeground(theme, color), textAlign: align },
        style,
      ]}
    />
  );
}
