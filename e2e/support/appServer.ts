import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { DEV_DIRECTORY } from "@semestra/dev/scripts/support/paths";
import { runCommand } from "@semestra/dev/scripts/support/script";
import sirv from "sirv";

interface AppServer {
  url: string;
  stop: () => void;
}

/** Exports the dev entry for the web into `outputDirectory` and serves it on a free port. */
export async function serveAppExport(outputDirectory: string): Promise<AppServer> {
  await runCommand({
    cwd: DEV_DIRECTORY,
  })`expo export --platform web --output-dir ${outputDirectory}`;
  // Exported asset paths can contain dot directories.
  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}

/** Waits for a running Metro to build its bundle, so that no test's timeout includes the build. */
export async function waitForMetroBundle(appUrl: string): Promise<void> {
  const response = await fetch(appUrl).catch((cause) => {
    throw new Error(`No app is served at E2E_APP_URL=${appUrl}. Run expo start in dev/.`, {
      cause,
    });
  });
  for (const [, source = ""] of (await response.text()).matchAll(/<script src="([^"]+)"/g)) {
    const bundle = await fetch(new URL(source.replaceAll("&amp;", "&"), appUrl));
    const text = await bundle.text();
    if (!bundle.ok)
      throw new Error(`Metro returned status ${bundle.status}: ${text.slice(0, 2000)}`);
  }
}
