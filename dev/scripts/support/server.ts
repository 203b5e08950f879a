import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { pathToFileURL } from "node:url";

import { execa } from "execa";

import { SERVER_DIRECTORY } from "./paths";

const JWT_SECRET = "semestra-development-secret-not-for-production";
const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerConfig {
  binaryPath: string;
  databaseUrl: string;
  /** Holds the `storage` and `mail` directories. */
  dataDirectory: string;
}

export interface RunningServer {
  url: string;
  pid: number;
  /** Resolves when the process exits, for any reason. */
  exited: Promise<unknown>;
  stop: () => Promise<void>;
  /** Ends the process with SIGKILL, which allows it no clean-up. */
  kill: () => Promise<void>;
}

export interface ServerOptions {
  host?: string;
  /** 0, the default, selects a free port. */
  port?: number;
  /** Variables that override the defaults. */
  env?: Record<string, string>;
  /** The file that receives the log, in place of standard error. */
  logPath?: string;
}

/** Builds the binary and returns its path. */
export async function buildServer(
  cancelSignal?: AbortSignal,
  profile: "debug" | "release" = "debug",
): Promise<string> {
  const cargo = execa({ cwd: SERVER_DIRECTORY, stderr: "inherit", cancelSignal });
  const profileFlags = profile === "release" ? ["--release"] : [];
  await cargo`cargo build --locked --bin semestra-server ${profileFlags}`;
  const { stdout } = await cargo`cargo metadata --no-deps --format-version 1`;
  const metadata = JSON.parse(stdout) as { target_directory: string };
  return path.join(metadata.target_directory, profile, "semestra-server");
}

export function getMailDirectory(config: ServerConfig): string {
  return path.join(config.dataDirectory, "mail");
}

async function prepareEnvironment(
  config: ServerConfig,
): Promise<Record<string, string | undefined>> {
  const storageDirectory = path.join(config.dataDirectory, "storage");
  await mkdir(storageDirectory, { recursive: true });
  await mkdir(getMailDirectory(config), { recursive: true });
  return {
    DATABASE_URL: config.databaseUrl,
    JWT_SECRET,
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    // An inherited SMTP_URL would send real mail to the demo addresses.
    SMTP_URL: undefined,
    MAIL_DIRECTORY: getMailDirectory(config),
    MAIL_FROM: "Semestra <no-reply@semestra.example>",
    RUST_LOG: process.env.RUST_LOG ?? "warn",
  };
}

/** Runs `semestra-server COMMAND --OPTION=VALUE…` and returns its standard output. */
export async function runServerCommand(
  config: ServerConfig,
  command: string,
  options: Record<string, string> = {},
): Promise<string> {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const env = await prepareEnvironment(config);
  const { stdout } = await execa(config.binaryPath, [command, ...flags], { env });
  return stdout;
}

/** Returns `port` if it is free on `host`, or any free port when `port` is 0. */
export async function getFreePort(host: string, port: number): Promise<number> {
  const listener = createServer().listen(port, host);
  await once(listener, "listening");
  const address = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return address.port;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts `semestra-server serve` and waits until it is healthy. */
export async function startServer(
  config: ServerConfig,
  { host = "127.0.0.1", port = 0, env, logPath }: ServerOptions = {},
): Promise<RunningServer> {
  const bindAddress = `${host}:${await getFreePort(host, port)}`;
  const subprocess = execa(config.binaryPath, ["serve"], {
    env: { ...(await prepareEnvironment(config)), BIND_ADDRESS: bindAddress, ...env },
    stdio: ["ignore", "inherit", logPath ? { file: logPath } : "inherit"],
    reject: false,
  });
  let hasExited = false;
  const exited = subprocess.then(() => (hasExited = true));
  const sendSignal = async (signal: NodeJS.Signals): Promise<void> => {
    subprocess.kill(signal);
    await exited;
  };
  const stop = (): Promise<void> => sendSignal("SIGTERM");

  const url = `http://${bindAddress}`;
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (hasExited || Date.now() > deadline) {
      await stop();
      throw new Error(`semestra-server did not become healthy at ${url}; see its output above.`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return { url, pid: subprocess.pid!, exited, stop, kill: () => sendSignal("SIGKILL") };
}
