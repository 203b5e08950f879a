// Starts both demo institutions and Expo.
//   --reset          deletes the demo databases and loads them again
//   --host ADDRESS   IPv4 address to serve on (default: the LAN address; 127.0.0.1 excludes phones)
//   --port PORT      Riverside's port; Hillcrest uses the next one (default 4000)
//   --app-port PORT  Expo's port (default 8081)
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { createTenant, TEST_PASSWORD } from "../demo/accounts";
import { HILLCREST, RIVERSIDE, RIVERSIDE_LOGINS } from "../demo/institutions";
import { loadDemo } from "../demo/load";
import { checkConnection, dropDatabase, hasDatabase } from "./support/database";
import {
  defineDeployment,
  prepareDeployment,
  updateDirectoryEntry,
  type Deployment,
} from "./support/deployment";
import { DEV_DIRECTORY } from "./support/paths";
import { runCommand, runScript } from "./support/script";
import {
  buildServer,
  getFreePort,
  getMailDirectory,
  startServer,
  type RunningServer,
} from "./support/server";

const LOOPBACK_ADDRESS = "127.0.0.1";
const PRIVATE_ADDRESS_PATTERN = /^(10\.|172\.(1[6-9]|2\d|3[01])\.|192\.168\.)/;

// The test logins are public, so a public address is never chosen by default.
function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ address }) => PRIVATE_ADDRESS_PATTERN.test(address))?.address;
}

const { values: flags } = parseArgs({
  options: {
    reset: { type: "boolean" },
    host: { type: "string", default: findLanAddress() ?? LOOPBACK_ADDRESS },
    port: { type: "string", default: "4000" },
    "app-port": { type: "string", default: "8081" },
  },
});
const { host, "app-port": appPort } = flags;
const riversidePort = Number(flags.port);
const hillcrestPort = riversidePort + 1;
const riversideUrl = `http://${host}:${riversidePort}`;
const hillcrestUrl = `http://${host}:${hillcrestPort}`;

async function prepareDeployments(
  riverside: Deployment,
  hillcrest: Deployment,
  signal: AbortSignal,
): Promise<void> {
  // Riverside's directory holds Hillcrest's tenant id, so the two are always recreated together.
  if (flags.reset || !(await hasDatabase(hillcrest.databaseName))) {
    await dropDatabase(riverside.databaseName);
    await dropDatabase(hillcrest.databaseName);
  }
  await prepareDeployment(hillcrest, (config, url) => createTenant(config, url, HILLCREST), signal);
  await prepareDeployment(riverside, loadDemo, signal);

  // The LAN address can change between starts.
  await updateDirectoryEntry(riverside, riverside, riversideUrl);
  await updateDirectoryEntry(riverside, hillcrest, hillcrestUrl);
  await updateDirectoryEntry(hillcrest, hillcrest, hillcrestUrl);
}

function printSummary(riverside: Deployment): void {
  console.log(`
${RIVERSIDE.name} (${riversideUrl}), with a term of demo data
  Student  ${RIVERSIDE_LOGINS.student.email}
  Faculty  ${RIVERSIDE_LOGINS.faculty.email}
  Admin    ${RIVERSIDE_LOGINS.admin.email}
${HILLCREST.name} (${hillcrestUrl}), empty
  Admin    ${HILLCREST.admin.email}

Password         ${TEST_PASSWORD}
Browser preview  http://localhost:${appPort}
Sent mail        ${path.relative(process.cwd(), getMailDirectory(riverside.config))}
Press Ctrl-C to stop.
`);
}

/** Runs Expo until it exits, one of `servers` exits, or `signal` is aborted. */
async function runExpo(servers: RunningServer[], signal: AbortSignal): Promise<void> {
  const hostFlag = host === LOOPBACK_ADDRESS ? "--localhost" : "--lan";
  const expo = runCommand({
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_DIRECTORY_URL: riversideUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    cancelSignal: signal,
  })`expo start ${hostFlag} --port ${appPort}`;
  const failures = servers.map(async (server) => {
    await server.exited;
    throw new Error(`semestra-server at ${server.url} exited; see its output above.`);
  });
  await Promise.race([expo, ...failures]).finally(() => expo.kill());
}

await runScript(async (signal) => {
  await checkConnection();
  // Fails before the build, and before --reset drops a database that a running instance uses.
  await getFreePort(host, riversidePort);
  await getFreePort(host, hillcrestPort);

  const binaryPath = await buildServer(signal);
  const riverside = defineDeployment(RIVERSIDE, binaryPath);
  const hillcrest = defineDeployment(HILLCREST, binaryPath);
  await prepareDeployments(riverside, hillcrest, signal);

  const servers: RunningServer[] = [];
  try {
    servers.push(await startServer(riverside.config, { host, port: riversidePort }));
    servers.push(await startServer(hillcrest.config, { host, port: hillcrestPort }));
    printSummary(riverside);
    await runExpo(servers, signal);
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
  }
});
