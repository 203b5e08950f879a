import { expect } from "@playwright/test";
import { createApiClient } from "@semestra/dev/demo/api";
import pg from "pg";

import { createCollege, test } from "./support/fixtures";
import { WriteLoad } from "./support/WriteLoad";

const WRITES_PER_PHASE = 40;

async function waitForWrites(load: WriteLoad, replicaIndex: number): Promise<void> {
  const expectedCount = load.countAcknowledged(replicaIndex) + WRITES_PER_PHASE;
  await expect.poll(() => load.countAcknowledged(replicaIndex)).toBeGreaterThan(expectedCount);
}

async function listStoredItems(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(
    `select id, title, (select count(*)::int from notices where target_id = c.id::text) as "noticeCount"
     from content_items c order by id`,
  );
  await client.end();
  return rows;
}

test("every acknowledged write exists once after a replica is killed and PostgreSQL crashes", async ({
  cluster,
  config,
  startReplica,
}) => {
  const [first, second] = [await startReplica(), await startReplica()];
  const college = await createCollege(config, first.url);
  const { course, faculty } = await college.createClass();
  const clients = [first, second].map(({ url }) => createApiClient(url, faculty.accessToken));
  const load = new WriteLoad(clients, course.id);
  await waitForWrites(load, 0);

  await test.step("the second replica serves alone", async () => {
    await first.kill();
    await waitForWrites(load, 1);
  });
  await test.step("the first replica rejoins", async () => {
    await startReplica({ port: Number(new URL(first.url).port) });
    await waitForWrites(load, 0);
  });
  await test.step("requests get 503 while PostgreSQL is down", async () => {
    await cluster.crash();
    await expect.poll(() => load.unavailableCount).toBeGreaterThan(0);
    expect((await fetch(`${second.url}/health`)).status).toBe(503);
  });
  await test.step("both replicas recover without a restart", async () => {
    await cluster.start();
    await waitForWrites(load, 0);
    await waitForWrites(load, 1);
  });
  await load.stop();

  const expectedItems = load.acknowledged
    .map(({ id, title }) => ({ id, title, noticeCount: 1 }))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  expect(load.unexpectedErrors).toEqual([]);
  expect(await listStoredItems(cluster.databaseUrl)).toEqual(expectedItems);
});
