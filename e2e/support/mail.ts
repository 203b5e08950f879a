import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";
import { getMailDirectory } from "@semestra/dev/scripts/support/server";

import { getEnvironment } from "./environment";

/** Returns the messages sent to `recipient`, oldest first, with soft line breaks removed. */
async function readMail(recipient: string): Promise<string[]> {
  const directory = getMailDirectory(getEnvironment().serverConfig);
  const messages: { text: string; writtenAt: number }[] = [];
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    const text = (await readFile(filePath, "utf8")).replaceAll("=\r\n", "");
    if (text.includes(recipient))
      messages.push({ text, writtenAt: (await stat(filePath)).mtimeMs });
  }
  return messages.sort((left, right) => left.writtenAt - right.writtenAt).map(({ text }) => text);
}

/** Waits for a message to `recipient` that matches `pattern`, and returns the newest one. */
export async function waitForMail(recipient: string, pattern = /./): Promise<string> {
  let message = "";
  await expect(async () => {
    message = (await readMail(recipient)).findLast((text) => pattern.test(text)) ?? "";
    expect(message, `mail to ${recipient}`).toMatch(pattern);
  }).toPass({ timeout: 20_000 });
  return message;
}
