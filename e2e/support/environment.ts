import type { ServerConfig } from "@semestra/dev/scripts/support/server";

/** What the global set-up started. Workers inherit it through an environment variable. */
export interface Environment {
  appUrl: string;
  serverUrl: string;
  serverConfig: ServerConfig;
}

export function setEnvironment(environment: Environment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  const value = process.env.E2E_ENVIRONMENT;
  if (!value) throw new Error("E2E_ENVIRONMENT is unset: the global set-up has not run.");
  return JSON.parse(value);
}
