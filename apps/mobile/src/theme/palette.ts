export type ColorScheme = "light" | "dark";

export type Tone = "primary" | "neutral" | "warning" | "danger" | "info";

/** A background and a text colour with a contrast ratio of at least 4.5. */
export interface ColorPair {
  fill: string;
  text: string;
}

export type Tint = Tone | ColorPair;

export interface ToneColors extends ColorPair {
  solid: string;
  onSolid: string;
}

/** Colours of content that must not follow the scheme: photos, the camera and QR codes. */
const fixedColors = {
  onHero: "#FFFFFF",
  heroOverlay: "rgba(0, 0, 0, 0.22)",
  heroTrack: "rgba(255, 255, 255, 0.26)",
  media: "#000000",
  onMedia: "#FFFFFF",
  mediaOverlay: "rgba(0, 0, 0, 0.6)",
  qrBackground: "#FFFFFF",
  qrForeground: "#000000",
};

const lightColors = {
  ...fixedColors,
  background: "#FAFBFA",
  surface: "#FFFFFF",
  surfaceRaised: "#FFFFFF",
  surfaceTranslucent: "rgba(255, 255, 255, 0.9)",
  track: "#EDF2EF",
  segmentTrack: "#CFE3DA",
  segmentThumb: "#FFFFFF",
  text: "#1F2937",
  textSecondary: "#56605B",
  hairline: "#CFE3DA",
  divider: "#EDF2EF",
  inputBorder: "#7A8F86",
  primary: "#0A7C59",
  onPrimary: "#FFFFFF",
  primaryText: "#076B4C",
  primaryContainer: "#D4E9DF",
  heroStart: "#0A7C59",
  heroEnd: "#075A41",
  heroButton: "#FFFFFF",
  onHeroButton: "#076B4C",
  inverseSurface: "#151C19",
  onInverse: "#FFFFFF",
  scrim: "rgba(9, 18, 14, 0.48)",
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...fixedColors,
  background: "#0B0F14",
  surface: "#121722",
  surfaceRaised: "#181F2C",
  surfaceTranslucent: "rgba(24, 31, 44, 0.92)",
  track: "#1F2835",
  segmentTrack: "#121722",
  segmentThumb: "#21443A",
  text: "#E6EAF0",
  textSecondary: "#A8B5C4",
  hairline: "#2B3544",
  divider: "#232C3A",
  inputBorder: "#66758A",
  primary: "#7FD6B0",
  onPrimary: "#042116",
  primaryText: "#7FD6B0",
  primaryContainer: "#17302A",
  heroStart: "#14503C",
  heroEnd: "#0F3329",
  heroButton: "#7FD6B0",
  onHeroButton: "#042116",
  inverseSurface: "#354256",
  onInverse: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.64)",
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** Ordered by distinctness: the last entries resemble earlier ones. */
  courseColors: readonly [ColorPair, ...ColorPair[]];
  /** Values for the `boxShadow` style. */
  shadows: Record<"card" | "hero" | "floating" | "thumb", string>;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: "light",
    colors: lightColors,
    tones: {
      primary: {
        fill: lightColors.primaryContainer,
        text: lightColors.primaryText,
        solid: lightColors.primary,
        onSolid: lightColors.onPrimary,
      },
      neutral: {
        fill: lightColors.track,
        text: lightColors.textSecondary,
        solid: lightColors.textSecondary,
        onSolid: "#FFFFFF",
      },
      warning: { fill: "#FFF1D6", text: "#8A5200", solid: "#A36100", onSolid: "#FFFFFF" },
      danger: { fill: "#FDECEC", text: "#B71C1C", solid: "#C62828", onSolid: "#FFFFFF" },
      info: { fill: "#E8F1FF", text: "#2B5797", solid: "#2B5797", onSolid: "#FFFFFF" },
    },
    courseColors: [
      { fill: "#E8F1FF", text: "#2B5797" },
      { fill: "#FDF2F4", text: "#B8325E" },
      { fill: "#E6F7F3", text: "#007C67" },
      { fill: "#FFF7E6", text: "#A36100" },
      { fill: "#F2F0FA", text: "#5B4FA2" },
      { fill: "#EBF9F9", text: "#007C89" },
      { fill: "#F0F4F8", text: "#3E5463" },
      { fill: "#FFF9E6", text: "#886D00" },
    ],
    shadows: {
      card: "0 4px 14px rgba(10, 124, 89, 0.06)",
      hero: "0 10px 22px rgba(10, 124, 89, 0.22)",
      floating: "0 8px 24px rgba(16, 40, 30, 0.16)",
      thumb: "0 1px 4px rgba(16, 40, 30, 0.14)",
    },
  },
  dark: {
    scheme: "dark",
    colors: darkColors,
    tones: {
      primary: {
        fill: darkColors.primaryContainer,
        text: darkColors.primaryText,
        solid: darkColors.primary,
        onSolid: darkColors.onPrimary,
      },
      neutral: {
        fill: darkColors.track,
        text: darkColors.textSecondary,
        solid: darkColors.textSecondary,
        onSolid: "#0B0F14",
      },
      warning: { fill: "#382A10", text: "#F2C06B", solid: "#F2C06B", onSolid: "#2A1B00" },
      danger: { fill: "#3A1A1C", text: "#FF9A94", solid: "#FF9A94", onSolid: "#330A0A" },
      info: { fill: "#172742", text: "#9EC2FA", solid: "#9EC2FA", onSolid: "#0A1A33" },
    },
    courseColors: [
      { fill: "#172742", text: "#9EC2FA" },
      { fill: "#371B28", text: "#F7A3BE" },
      { fill: "#11302B", text: "#74D9C0" },
      { fill: "#372611", text: "#F5BC72" },
      { fill: "#262143", text: "#C0B6F7" },
      { fill: "#102F37", text: "#7AD7E3" },
      { fill: "#212B36", text: "#B4C7D6" },
      { fill: "#302C11", text: "#E3D06E" },
    ],
    shadows: {
      card: "0 4px 14px rgba(0, 0, 0, 0.2)",
      hero: "0 10px 22px rgba(0, 0, 0, 0.3)",
      floating: "0 8px 24px rgba(0, 0, 0, 0.5)",
      thumb: "0 1px 4px rgba(0, 0, 0, 0.4)",
    },
  },
};

export function resolveTint(theme: Theme, tint: Tint): ColorPair {
  return typeof tint === "string" ? theme.tones[tint] : tint;
}

export type ForegroundColor = Tint | "default" | "secondary" | "onHero";

export function resolveForeground(theme: Theme, color: ForegroundColor): string {
  switch (color) {
    case "default":
      return theme.colors.text;
    case "secondary":
      return theme.colors.textSecondary;
    case "onHero":
      return theme.colors.onHero;
    default:
      return resolveTint(theme, color).text;
  }
}
