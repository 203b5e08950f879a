import { expect, type Page, type Request } from "@playwright/test";

import { isApiUrl } from "./network";

const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 8;

/** Tracks the API requests of `page`, and returns a function that waits until none is in flight. */
export function trackApiRequests(page: Page): () => Promise<void> {
  const requests = new Set<Request>();
  page.on("request", (request) => {
    if (isApiUrl(new URL(request.url()))) requests.add(request);
  });
  // A request whose body the app never reads emits no requestfinished event.
  page.on("response", (response) => requests.delete(response.request()));
  page.on("requestfailed", (request) => requests.delete(request));
  // Requests of the previous document can end without an event.
  page.on("domcontentloaded", () => requests.clear());
  return () => expect.poll(() => [...requests].map((request) => request.url())).toEqual([]);
}

/** Returns a screenshot once two in a row are equal, or the last one of a looping animation. */
export async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const nextFrame = await page.screenshot();
    if (nextFrame.equals(frame)) break;
    frame = nextFrame;
  }
  return frame;
}
