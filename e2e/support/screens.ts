import { readdir } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";
import type { User } from "@semestra/dev/demo/accounts";
import type { Demo } from "@semestra/dev/demo/context";

const SCREENS_URL = new URL("../screens/", import.meta.url);

export const SCREEN_STATES = [
  "filled",
  "long-names",
  "empty",
  "loading",
  "error",
  "offline",
] as const;

export type ScreenState = (typeof SCREEN_STATES)[number];

/** One screen or sheet. Each file in `screens/` default-exports an array of these. */
export interface Screen {
  name: string;
  role: User["role"] | "signedOut";
  /** The route to load. Default: `/`. */
  path?: string | ((demo: Demo) => string | Promise<string>);
  /** The taps that follow loading `path`, such as opening a sheet. Must not change demo data. */
  open?: (page: Page, demo: Demo) => Promise<unknown>;
  /** Overrides the states that `getScreenStates` derives. */
  states?: ScreenState[];
}

interface ListedScreen extends Screen {
  feature: string;
}

/** Imports the screens whose `feature/name` matches the regular expression in SCREEN_FILTER. */
export async function importScreens(): Promise<ListedScreen[]> {
  const screens: ListedScreen[] = [];
  for (const fileName of (await readdir(SCREENS_URL)).sort()) {
    const { name: feature, ext } = path.parse(fileName);
    if (ext !== ".ts") continue;
    const module: { default: Screen[] } = await import(new URL(fileName, SCREENS_URL).href);
    screens.push(...module.default.map((screen) => ({ ...screen, feature })));
  }
  const filter = new RegExp(process.env.SCREEN_FILTER ?? "");
  return screens.filter(({ feature, name }) => filter.test(`${feature}/${name}`));
}

export function getScreenStates(screen: Screen): ScreenState[] {
  if (screen.states) return screen.states;
  // Taps need data to tap on, and a computed path names a record that an empty college lacks.
  if (screen.open) return ["filled", "long-names", "offline"];
  if (typeof screen.path === "function") return SCREEN_STATES.filter((state) => state !== "empty");
  return [...SCREEN_STATES];
}
