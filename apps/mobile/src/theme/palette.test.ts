import { type Theme, themes } from "./palette";

type Pair = [name: string, foreground: string, background: string];

function getLuminance(hex: string) {
  const getChannel = (offset: number) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs({ colors, tones, courseColors }: Theme): Pair[] {
  const backgrounds = [
    "background",
    "surface",
    "surfaceRaised",
    "track",
    "primaryContainer",
  ] as const;
  const foregrounds = [
    ["text", colors.text],
    ...Object.entries(tones).map(([name, tone]) => [name, tone.text] as const),
  ] as const;
  return [
    ...backgrounds.flatMap((background) =>
      foregrounds.map(([name, color]): Pair => [
        `${name} on ${background}`,
        color,
        colors[background],
      ]),
    ),
    ...Object.entries(tones).flatMap(([name, tone]): Pair[] => [
      [`${name} on its fill`, tone.text, tone.fill],
      [`${name} on its solid`, tone.onSolid, tone.solid],
    ]),
    ...courseColors.flatMap(({ text, fill }, index): Pair[] => [
      [`course ${index} on its fill`, text, fill],
      [`course ${index} on surface`, text, colors.surface],
    ]),
    ["onHero on heroStart", colors.onHero, colors.heroStart],
    ["onHero on heroEnd", colors.onHero, colors.heroEnd],
    ["onHeroButton on heroButton", colors.onHeroButton, colors.heroButton],
    ["onInverse on inverseSurface", colors.onInverse, colors.inverseSurface],
    ["onMedia on media", colors.onMedia, colors.media],
    ["text on segmentTrack", colors.text, colors.segmentTrack],
    ["primaryText on segmentThumb", colors.primaryText, colors.segmentThumb],
  ];
}

describe.each(Object.values(themes))("the $scheme theme", (theme) => {
  test.each(listTextPairs(theme))(
    "%s has a contrast of at least 4.5",
    (_name, foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("an input border has a contrast of at least 3", () => {
    expect(getContrastRatio(theme.colors.inputBorder, theme.colors.surface)).toBeGreaterThanOrEqual(
      3,
    );
  });
});
