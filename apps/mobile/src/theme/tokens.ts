import type { TextStyle } from "react-native";

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;
export type Radius = keyof typeof radii;

export const sizes = { touchTarget: 44, control: 48, tabBar: 60, maxContentWidth: 680 } as const;

export const motion = {
  spring: { damping: 16, stiffness: 168, mass: 0.8 },
  fadeMs: 200,
} as const;

/** Each weight is its own family, because `fontWeight` does not select among fonts loaded at run time. */
export const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  small: { fontFamily: regular, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  smallStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
