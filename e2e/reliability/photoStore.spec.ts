import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";
import { createApiClient, getData, type ApiClient } from "@semestra/dev/demo/api";
import { drawHandwrittenPage } from "@semestra/dev/demo/photos";
import type { RunningServer, ServerConfig } from "@semestra/dev/scripts/support/server";

import { createCollege, test } from "./support/fixtures";

/** Writes a launcher under which every file write fails after one block, as on a full disk. */
async function writeFullDiskLauncher({ binaryPath, dataDirectory }: ServerConfig): Promise<string> {
  const launcherPath = path.join(dataDirectory, "full-disk.sh");
  const script = `#!/bin/sh\ntrap '' XFSZ\nulimit -f 1\nexec "${binaryPath}" "$@"\n`;
  await writeFile(launcherPath, script, { mode: 0o755 });
  return launcherPath;
}

function sendPhoto(api: ApiClient, id: string) {
  const formData = new FormData();
  formData.append("file", new Blob([new Uint8Array(drawHandwrittenPage(["My answer"]))]));
  const params = { query: { id } };
  return api.POST("/attachments", { params, body: { file: "" }, bodySerializer: () => formData });
}

async function prepareSubmission(config: ServerConfig, server: RunningServer) {
  const college = await createCollege(config, server.url);
  const { course, faculty, student } = await college.createClass();
  const dueAt = college.getInstant(2, "12:00");
  const body = { courseId: course.id, title: "Paging", instructions: "", dueAt, maxMarks: 10 };
  const assignment = await getData(faculty.api.POST("/assignments", { body }));
  const photoId = randomUUID();
  const work = { assignmentId: assignment.id, text: "My answer", attachmentIds: [photoId] };
  return { student, photoId, work };
}

test("a full photo store gives a clear error and no submission", async ({
  config,
  startReplica,
}) => {
  const server = await startReplica({ binaryPath: await writeFullDiskLauncher(config) });
  const { student, photoId, work } = await prepareSubmission(config, server);

  const upload = await sendPhoto(student.api, photoId);
  const submission = await student.api.POST("/submissions", { body: work });

  expect(upload.error).toMatchObject({
    status: 503,
    code: "storage_unavailable",
    title: "Photo storage is full or unavailable. Try again later.",
  });
  expect(submission.error?.code).toBe("attachment_missing");
  const { items } = await getData(student.api.GET("/assignments"));
  expect(items).toMatchObject([{ submission: null }]);
});

test("a failed upload can be repeated once the store has room", async ({
  config,
  startReplica,
}) => {
  const server = await startReplica({ binaryPath: await writeFullDiskLauncher(config) });
  const { student, photoId, work } = await prepareSubmission(config, server);
  expect((await sendPhoto(student.api, photoId)).response.status).toBe(503);
  const api = createApiClient((await startReplica()).url, student.accessToken);

  await getData(sendPhoto(api, photoId));
  const submission = await getData(api.POST("/submissions", { body: work }));

  expect(submission.attachmentIds).toEqual([photoId]);
  const params = { path: { id: photoId } };
  const photo = await getData(api.GET("/attachments/{id}", { params, parseAs: "arrayBuffer" }));
  expect(Buffer.from(photo).subarray(-2).toString("hex"), "the JPEG end marker").toBe("ffd9");
});
