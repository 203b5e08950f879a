// Exports the production entry for iOS and Android, and fails if a bundle contains a file of dev/.
import { mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { MOBILE_DIRECTORY } from "./support/paths";
import { runCommand, runScript } from "./support/script";

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, ".expo/export-check/output");
// Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, and a release must not reuse this check's.
const CACHE_DIRECTORY = path.join(MOBILE_DIRECTORY, ".expo/export-check/cache");
const PLATFORMS = ["ios", "android"];
// Source map paths start at the workspace root.
const PRODUCTION_ENTRY = "/apps/mobile/index.tsx";
const DEV_SOURCE_PATTERN = /^\/(dev|node_modules\/@semestra\/dev)\//;

async function readSources(platform: string): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sources: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith(".map")) continue;
    const sourceMap = JSON.parse(await readFile(path.join(directory, fileName), "utf8"));
    sources.push(...sourceMap.sources);
  }
  return sources;
}

async function checkSources(platform: string): Promise<void> {
  const sources = await readSources(platform);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source maps do not list ${PRODUCTION_ENTRY}.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains files of dev/: ${devSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}

await runScript(async (cancelSignal) => {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await runCommand({
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_DIRECTORY_URL: "https://directory.example", TMPDIR: CACHE_DIRECTORY },
    cancelSignal,
  })`expo export ${platformArguments} --source-maps --output-dir ${OUTPUT_DIRECTORY}`;
  for (const platform of PLATFORMS) await checkSources(platform);
});
