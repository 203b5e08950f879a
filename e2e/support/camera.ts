import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Locator } from "@playwright/test";

import { test as baseTest } from "./fixtures";

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const NEUTRAL_CHROMA = 128;
/** Chromium reads the file each time a page opens the camera. Each worker has its own. */
const VIDEO_PATH = path.join(tmpdir(), `semestra-camera-${process.pid}.y4m`);

/** Writes a Y4M video of one grayscale frame, from one `luma` byte per pixel. */
async function writeVideo(luma: Buffer): Promise<void> {
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  await writeFile(VIDEO_PATH, Buffer.concat([Buffer.from(header), luma, chroma]));
}

/** Makes the fake camera show a screenshot of `element`, from the next time it is opened. */
export async function pointCameraAt(element: Locator): Promise<void> {
  const png = (await element.screenshot()).toString("base64");
  const luma = await element.page().evaluate(
    async ({ source, width, height }) => {
      const image = new Image();
      image.src = source;
      await image.decode();
      const context = new OffscreenCanvas(width, height).getContext("2d");
      if (!context) throw new Error("OffscreenCanvas has no 2d context");
      context.fillStyle = "white";
      context.fillRect(0, 0, width, height);
      context.drawImage(image, (width - image.width) >> 1, (height - image.height) >> 1);
      const { data } = context.getImageData(0, 0, width, height);
      // The green channel approximates luma.
      const bytes = data.filter((_, index) => index % 4 === 1);
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
    },
    { source: `data:image/png;base64,${png}`, width: FRAME_WIDTH, height: FRAME_HEIGHT },
  );
  await writeVideo(Buffer.from(luma, "base64"));
}

/** The usual fixtures, in a Chromium whose camera plays the frame that `pointCameraAt` wrote. */
export const test = baseTest.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      await writeVideo(Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT));
      await provide({
        ...launchOptions,
        args: [
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
        ],
      });
      await rm(VIDEO_PATH);
    },
    { scope: "worker" },
  ],
});
