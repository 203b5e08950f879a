// Captures the screens listed in e2e/screens into e2e/.output/screenshots.
// Usage: npm run screenshots -- [FILTER] [OPTION…]; FILTER is a regular expression on feature/name.
//   --state LIST   filled, long-names, empty, loading, error, offline (default: all)
//   --theme LIST   light, dark (default: both)
//   --width LIST   viewport widths (default: 320,390,820)
//   --height N     viewport height, to show a whole scrolling screen (default: by width)
//   --quick        changes the defaults to --state filled --width 390
//   --demo LIST    files of dev/demo/features to load (default: all)
//   --axe          runs the accessibility test on the screens instead
import { parseArgs } from "node:util";

import { E2E_DIRECTORY } from "./support/paths";
import { runCommand, runScript } from "./support/script";

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    state: { type: "string" },
    theme: { type: "string" },
    width: { type: "string" },
    height: { type: "string" },
    quick: { type: "boolean" },
    demo: { type: "string" },
    axe: { type: "boolean" },
  },
});

await runScript(async () => {
  const env = {
    SCREEN_FILTER: filters.join("|"),
    SCREEN_STATES: flags.state ?? (flags.quick ? "filled" : undefined),
    SCREEN_THEMES: flags.theme,
    SCREEN_WIDTHS: flags.width ?? (flags.quick ? "390" : undefined),
    SCREEN_HEIGHT: flags.height,
    DEMO_FEATURES: flags.demo,
  };
  const project = flags.axe ? "accessibility" : "screenshots";
  await runCommand({ cwd: E2E_DIRECTORY, env })`playwright test --project ${project}`;
});
