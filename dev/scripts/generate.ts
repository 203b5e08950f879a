// Regenerates apps/server/.sqlx, apps/server/openapi.json and the app's API types.
//   --skip-queries  leaves .sqlx unchanged, and needs no database
//   --check         writes nothing, and fails if a generated file is stale
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { execa } from "execa";

import { withTemporaryDatabase } from "./support/database";
import { SERVER_DIRECTORY } from "./support/paths";
import { runCommand, runScript } from "./support/script";
import { buildServer } from "./support/server";

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, "openapi.json");

const { values: flags } = parseArgs({
  options: { check: { type: "boolean" }, "skip-queries": { type: "boolean" } },
});
const checkArguments = flags.check ? ["--check"] : [];

// SQLx infers nullability from query plans, which change with the data, so the database is empty.
async function generateQueries(cancelSignal: AbortSignal): Promise<void> {
  await withTemporaryDatabase("sqlx", async (databaseUrl) => {
    const env = { DATABASE_URL: databaseUrl };
    const runInServer = runCommand({ cwd: SERVER_DIRECTORY, env, cancelSignal });
    await runInServer`cargo sqlx migrate run`;
    await runInServer`cargo sqlx prepare ${checkArguments} -- --all-targets`;
  });
}

async function generateOpenApi(cancelSignal: AbortSignal): Promise<void> {
  const { stdout } = await execa(await buildServer(cancelSignal), ["openapi"]);
  const document = `${stdout}\n`;
  if (!flags.check) {
    await writeFile(OPENAPI_PATH, document);
  } else if (document !== (await readFile(OPENAPI_PATH, "utf8"))) {
    throw new Error(`${OPENAPI_PATH} is stale. Run npm run generate.`);
  }
}

await runScript(async (cancelSignal) => {
  if (!flags["skip-queries"]) await generateQueries(cancelSignal);
  await generateOpenApi(cancelSignal);
  await runCommand({ cancelSignal })`npm run --silent generate:types -- ${checkArguments}`;
});
