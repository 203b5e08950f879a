// Runs Schemathesis, which must be on PATH, as each role against a temporary server with the demo
// data. Further arguments go to `schemathesis run`.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { logIn } from "../demo/accounts";
import { getData } from "../demo/api";
import { RIVERSIDE_LOGINS } from "../demo/institutions";
import { loadDemo } from "../demo/load";
import { withTemporaryDatabase } from "./support/database";
import { SERVER_DIRECTORY } from "./support/paths";
import { runCommand, runScript } from "./support/script";
import { buildServer, runServerCommand, startServer, type ServerConfig } from "./support/server";

const SCHEMATHESIS_OPTIONS = [
  "--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance",
  "--phases=coverage,fuzzing",
  "--max-examples=25",
  "--workers=2",
  "--warnings=off",
  "--suppress-health-check=all",
  // It would end the session that the run uses.
  "--exclude-operation-id=create_display",
];

async function fuzzServer(config: ServerConfig, cancelSignal: AbortSignal): Promise<void> {
  await runServerCommand(config, "migrate");
  const server = await startServer(config);
  try {
    const { tenant } = await loadDemo(config, server.url);
    // The admin is last, because those requests delete the other users' data.
    for (const role of ["student", "faculty", "admin"] as const) {
      console.log(`\nFuzzing as ${role}…`);
      const { accessToken, api } = await logIn(tenant, RIVERSIDE_LOGINS[role].email);
      await runCommand(
        "schemathesis",
        [
          "run",
          path.join(SERVER_DIRECTORY, "openapi.json"),
          `--url=${server.url}`,
          `--header=Authorization: Bearer ${accessToken}`,
          ...SCHEMATHESIS_OPTIONS,
          ...process.argv.slice(2),
        ],
        { cwd: config.dataDirectory, cancelSignal },
      );
      // A run whose session ended partway has tested little more than 401s.
      await getData(api.GET("/me"));
    }
  } finally {
    await server.stop();
  }
}

await runScript(async (cancelSignal) => {
  const binaryPath = await buildServer(cancelSignal);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "semestra-fuzz-"));
  await withTemporaryDatabase("fuzz", (databaseUrl) =>
    fuzzServer({ binaryPath, databaseUrl, dataDirectory }, cancelSignal),
  ).finally(() => rm(dataDirectory, { recursive: true }));
});
