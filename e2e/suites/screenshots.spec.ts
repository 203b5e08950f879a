import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { E2E_DIRECTORY } from "@semestra/dev/scripts/support/paths";

import { test } from "../support/fixtures";
import { openScreen } from "../support/openScreen";
import { getScreenStates, importScreens, SCREEN_STATES } from "../support/screens";
import { captureStableFrame } from "../support/settle";

const OUTPUT_DIRECTORY = path.join(E2E_DIRECTORY, ".output/screenshots");
const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 568, 390: 844, 820: 1180 };
const DEFAULT_HEIGHT = 844;

/** Returns the `choices` that the comma-separated environment variable names; all if it is unset. */
function selectChoices<Choice extends string>(
  variableName: string,
  choices: readonly Choice[],
): Choice[] {
  const names = process.env[variableName]?.split(",") ?? choices;
  return names.map((name) => {
    const choice = choices.find((candidate) => candidate === name);
    if (!choice) throw new Error(`${variableName} has "${name}"; expected ${choices.join(", ")}.`);
    return choice;
  });
}

const states = selectChoices("SCREEN_STATES", SCREEN_STATES);
const themes = selectChoices("SCREEN_THEMES", ["light", "dark"]);
const widths = (process.env.SCREEN_WIDTHS?.split(",") ?? Object.keys(HEIGHTS_BY_WIDTH)).map(Number);

for (const screen of await importScreens()) {
  for (const state of getScreenStates(screen).filter((candidate) => states.includes(candidate))) {
    test(`${screen.feature}/${screen.name} as ${screen.role}, ${state}`, async ({ page }) => {
      const directory = path.join(OUTPUT_DIRECTORY, screen.feature);
      await mkdir(directory, { recursive: true });
      await openScreen(page, screen, state);

      for (const width of widths) {
        const height = Number(
          process.env.SCREEN_HEIGHT ?? HEIGHTS_BY_WIDTH[width] ?? DEFAULT_HEIGHT,
        );
        await page.setViewportSize({ width, height });
        for (const theme of themes) {
          await page.emulateMedia({ colorScheme: theme });
          const fileName = `${screen.name}.${screen.role}.${state}.${theme}.${width}.png`;
          await writeFile(path.join(directory, fileName), await captureStableFrame(page));
        }
      }
      await page.unrouteAll({ behavior: "ignoreErrors" });
    });
  }
}
