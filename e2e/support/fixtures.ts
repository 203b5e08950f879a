import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";
import type { Person } from "@semestra/dev/demo/accounts";
import { startServer } from "@semestra/dev/scripts/support/server";
import pg from "pg";

import { createCollege, type College } from "./college";
import { getEnvironment, type Environment } from "./environment";
import { installNetworkControl } from "./network";
import { signIn } from "./signIn";

interface TestFixtures {
  /** A new tenant with only its admin. */
  college: College;
  createCollege: () => Promise<College>;
  /** Opens the app on another device: signed in as `person`, or not yet loaded without one. */
  openPage: (person?: Person) => Promise<Page>;
  /** The address of a second server process on the same database. */
  replicaUrl: string;
  /** Uncaught errors of every page. The test fails unless this is empty when it ends. */
  pageErrors: string[];
}

interface WorkerFixtures {
  environment: Environment;
  /** The database that all tests of the run share. */
  sql: pg.Pool;
}

async function prepareContext(context: BrowserContext, pageErrors: string[]): Promise<void> {
  context.on("weberror", (event) => pageErrors.push(event.error().stack ?? event.error().message));
  await context.addInitScript((directoryUrl) => {
    // The initial about:blank document has no storage.
    if (location.protocol === "http:") localStorage.setItem("dev.directoryUrl", directoryUrl);
  }, getEnvironment().serverUrl);
  await installNetworkControl(context);
}

/* oxlint-disable no-empty-pattern -- Playwright requires a destructured first parameter. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  environment: [({}, provide) => provide(getEnvironment()), { scope: "worker" }],

  sql: [
    async ({ environment }, provide) => {
      const pool = new pg.Pool({ connectionString: environment.serverConfig.databaseUrl });
      await provide(pool);
      await pool.end();
    },
    { scope: "worker" },
  ],

  baseURL: ({ environment }, provide) => provide(environment.appUrl),

  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, "uncaught page errors").toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  openPage: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (person) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, pageErrors);
      const page = await context.newPage();
      if (person) await signIn(page, person);
      return page;
    });
    for (const context of contexts) await context.close();
  },

  college: async ({}, provide) => provide(await createCollege()),

  createCollege: ({}, provide) => provide(createCollege),

  replicaUrl: async ({ environment }, provide) => {
    const replica = await startServer(environment.serverConfig);
    await provide(replica.url);
    await replica.stop();
  },
});

export { expect };
