// Runs cargo test with the given arguments. #[sqlx::test] records its per-test databases in the
// database that DATABASE_URL names, so that one is temporary too.
import { withTemporaryDatabase } from "./support/database";
import { SERVER_DIRECTORY } from "./support/paths";
import { runCommand, runScript } from "./support/script";

await runScript((cancelSignal) =>
  withTemporaryDatabase("test", (databaseUrl) =>
    runCommand("cargo", ["test", "--locked", ...process.argv.slice(2)], {
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: databaseUrl, SQLX_OFFLINE: "true" },
      cancelSignal,
    }),
  ),
);
