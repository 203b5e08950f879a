import { test as base } from "@playwright/test";
import { createTenant } from "@semestra/dev/demo/accounts";
import {
  runServerCommand,
  startServer,
  type RunningServer,
  type ServerConfig,
  type ServerOptions,
} from "@semestra/dev/scripts/support/server";

import { College } from "../../support/college";
import { Cluster } from "./Cluster";

interface Fixtures {
  cluster: Cluster;
  /** For a migrated database in `cluster`. */
  config: ServerConfig;
  /** Starts a server process, which stops when the test ends. */
  startReplica: (options?: ServerOptions & { binaryPath?: string }) => Promise<RunningServer>;
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  cluster: async ({}, provide) => {
    const cluster = await Cluster.create();
    await cluster.start();
    await provide(cluster);
    await cluster.remove();
  },

  config: async ({ cluster }, provide, testInfo) => {
    const config = {
      binaryPath: process.env.SERVER_BINARY_PATH!,
      databaseUrl: cluster.databaseUrl,
      dataDirectory: testInfo.outputDir,
    };
    await runServerCommand(config, "migrate");
    await provide(config);
  },

  startReplica: async ({ config }, provide, testInfo) => {
    const replicas: RunningServer[] = [];
    await provide(async ({ binaryPath = config.binaryPath, ...options } = {}) => {
      const logPath = testInfo.outputPath(`replica-${replicas.length}.log`);
      const replica = await startServer({ ...config, binaryPath }, { logPath, ...options });
      replicas.push(replica);
      return replica;
    });
    await Promise.all(replicas.map((replica) => replica.stop()));
  },
});

export async function createCollege(config: ServerConfig, serverUrl: string): Promise<College> {
  const admin = await createTenant(config, serverUrl, {
    code: "RVC",
    name: "Riverside College",
    country: "IN",
    timeZone: "Asia/Kolkata",
    admin: { name: "Priya Desai", email: "priya.desai@rvc.example" },
  });
  return new College(admin);
}
