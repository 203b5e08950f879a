import { existsSync } from "node:fs";
import { appendFile, chown, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { getFreePort } from "@semestra/dev/scripts/support/server";
import { execa } from "execa";

const DEBIAN_VERSIONS_DIRECTORY = "/usr/lib/postgresql";

type Owner = { uid: number; gid: number };

async function findBinaryDirectory(): Promise<string> {
  const { stdout } = await execa({ reject: false })`pg_config --bindir`;
  const versions = await readdir(DEBIAN_VERSIONS_DIRECTORY).catch(() => []);
  const debianDirectories = versions
    .sort((left, right) => Number(right) - Number(left))
    .map((version) => path.join(DEBIAN_VERSIONS_DIRECTORY, version, "bin"));
  const directory = [stdout, ...debianDirectories].find(
    (candidate) => candidate && existsSync(path.join(candidate, "initdb")),
  );
  if (!directory) {
    throw new Error(`No initdb in "pg_config --bindir" or under ${DEBIAN_VERSIONS_DIRECTORY}.`);
  }
  return directory;
}

/** PostgreSQL refuses to run as root, so root runs it as the user "nobody". */
async function findOwner(): Promise<Owner | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = await Promise.all([execa`id -u nobody`, execa`id -g nobody`]);
  return { uid: Number(uid.stdout), gid: Number(gid.stdout) };
}

/** A PostgreSQL cluster in a temporary directory, listening on loopback. */
export class Cluster {
  private constructor(
    readonly databaseUrl: string,
    private readonly directory: string,
    private readonly binaryDirectory: string,
    private readonly owner: Owner | undefined,
  ) {}

  /** Creates a cluster that is not yet started. */
  static async create(): Promise<Cluster> {
    const [binaryDirectory, owner] = [await findBinaryDirectory(), await findOwner()];
    const directory = await mkdtemp(path.join(tmpdir(), "semestra-cluster-"));
    if (owner) await chown(directory, owner.uid, owner.gid);
    const port = await getFreePort("127.0.0.1", 0);
    const databaseUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
    const cluster = new Cluster(databaseUrl, directory, binaryDirectory, owner);

    const options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"];
    await cluster.runProgram("initdb", [...options, "--no-sync"]);
    const settings = `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`;
    await appendFile(path.join(directory, "postgresql.conf"), settings);
    return cluster;
  }

  start(): Promise<void> {
    return this.runProgram("pg_ctl", ["start", "--wait", "--log=server.log"]);
  }

  /** Stops without a checkpoint, so that the next start recovers from the write-ahead log. */
  crash(): Promise<void> {
    return this.runProgram("pg_ctl", ["stop", "--wait", "--mode=immediate"]);
  }

  async remove(): Promise<void> {
    if (existsSync(path.join(this.directory, "postmaster.pid"))) await this.crash();
    await rm(this.directory, { recursive: true });
  }

  private async runProgram(name: string, options: string[]): Promise<void> {
    await execa(path.join(this.binaryDirectory, name), [...options, `--pgdata=${this.directory}`], {
      cwd: this.directory,
      ...this.owner,
    });
  }
}
