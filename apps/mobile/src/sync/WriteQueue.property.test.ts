import {
  buildRenameWrite,
  createNetworkError,
  createProblemError,
  openMigratedDatabase,
  openQueue,
} from "@test/syncHarness";
import fc from "fast-check";

import type { Database } from "@/device/database";
import { findPrerequisites } from "@/sync/pendingWrite";
import type { WriteRequest } from "@/sync/write";
import type { WriteQueue } from "@/sync/WriteQueue";

const HOUR_MS = 3_600_000;
const RECORD_IDS = ["a", "b", "c"];

/** `hang` applies the request and never answers, so the app is terminated while it is in flight. */
type Fault = "lostRequest" | "lostResponse" | "serverError" | "hang";

/** Applies renames with the real server's version check and idempotency rules. */
class ModelServer {
  readonly appliedNames = new Map<string, string[]>(RECORD_IDS.map((id) => [id, []]));
  readonly faults: Fault[] = [];
  reusedKeyCount = 0;
  private readonly versions = new Map(RECORD_IDS.map((id) => [id, 0]));
  private readonly storedResults = new Map<string, { request: string; result: unknown }>();

  getVersion(recordId: string): string {
    return `v${this.versions.get(recordId)}`;
  }

  advanceVersion(recordId: string): void {
    this.versions.set(recordId, this.versions.get(recordId)! + 1);
  }

  sendRequest = async (request: WriteRequest, idempotencyKey: string): Promise<unknown> => {
    const fault = this.faults.shift();
    if (fault === "lostRequest") throw createNetworkError();
    if (fault === "serverError") throw createProblemError(500, "internal_error");
    const result = this.applyRequest(request, idempotencyKey);
    if (fault === "lostResponse") throw createNetworkError();
    return fault === "hang" ? new Promise(() => undefined) : result;
  };

  private applyRequest(request: WriteRequest, idempotencyKey: string): unknown {
    const stored = this.storedResults.get(idempotencyKey);
    if (stored && stored.request !== JSON.stringify(request)) this.reusedKeyCount += 1;
    if (stored) return stored.result;

    const { id } = request.params!.path as { id: string };
    const { name, baseUpdatedAt } = request.body as { name: string; baseUpdatedAt: string };
    if (baseUpdatedAt !== this.getVersion(id)) throw createProblemError(409, "version_conflict");
    this.advanceVersion(id);
    this.appliedNames.get(id)!.push(name);
    const result = { updatedAt: this.getVersion(id) };
    this.storedResults.set(idempotencyKey, { request: JSON.stringify(request), result });
    return result;
  }
}

const recordId = fc.constantFrom(...RECORD_IDS);
const ownStep = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant("edit"), recordId }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("refetch"), recordId }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("setOnline"), isOnline: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("restart") }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("wait"), hours: fc.nat({ max: 5 }) }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("fault"),
      fault: fc.constantFrom<Fault>("lostRequest", "lostResponse", "serverError", "hang"),
      count: fc.constantFrom(1, 1, 2, 12),
    }),
  },
);
const anyStep = fc.oneof(
  { weight: 10, arbitrary: ownStep },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("editElsewhere"), recordId }) },
);
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

let database: Database;
let runCount = 0;

/** Runs `steps`, then restarts on a healthy network and lets the queue finish. */
async function runScenario(steps: Step[]) {
  const server = new ModelServer();
  const accountKey = `tenant.user-${++runCount}`;
  const seenVersions = new Map(RECORD_IDS.map((id) => [id, "v0"]));
  const submittedNames = new Map<string, string[]>(RECORD_IDS.map((id) => [id, []]));
  let queue: WriteQueue = await openQueue(database, server, accountKey);
  let isOnline = true;
  await queue.setOnline(isOnline);

  async function restartApp() {
    queue.stop();
    queue = await openQueue(database, server, accountKey);
    await queue.setOnline(isOnline);
  }

  for (const [index, step] of steps.entries()) {
    if (step.type === "edit") {
      const name = `edit-${index}`;
      submittedNames.get(step.recordId)!.push(name);
      void queue.submit(buildRenameWrite(step.recordId, name, seenVersions.get(step.recordId)));
    }
    if (step.type === "refetch") seenVersions.set(step.recordId, server.getVersion(step.recordId));
    if (step.type === "editElsewhere") server.advanceVersion(step.recordId);
    if (step.type === "fault") server.faults.push(...Array<Fault>(step.count).fill(step.fault));
    if (step.type === "setOnline") await queue.setOnline((isOnline = step.isOnline));
    if (step.type === "restart") await restartApp();
    await jest.advanceTimersByTimeAsync(step.type === "wait" ? step.hours * HOUR_MS : 0);
  }

  server.faults.length = 0;
  isOnline = true;
  await restartApp();
  await queue.flush();
  return { server, queue, submittedNames };
}

function checkScenarios(
  step: fc.Arbitrary<Step>,
  check: (result: Awaited<ReturnType<typeof runScenario>>) => Promise<void> | void,
) {
  const steps = fc.array(step, { maxLength: 40, size: "max" });
  return fc.assert(
    fc.asyncProperty(steps, async (scenario) => check(await runScenario(scenario))),
    { seed: 20270111, numRuns: 60 },
  );
}

beforeAll(async () => {
  database = await openMigratedDatabase();
  jest.useFakeTimers();
});
afterAll(() => jest.useRealTimers());

test("every write is applied once and in order, or is visible as failed or held behind a failure", () =>
  checkScenarios(anyStep, ({ server, queue, submittedNames }) => {
    for (const id of RECORD_IDS) {
      const applied = server.appliedNames.get(id)!;
      const remaining = queue.writes.filter((write) => write.description.record.id === id);
      const remainingNames = remaining.map((write) => write.description.fields[0]!.value);
      // A write whose every response was lost is both applied and shown as failed.
      const unapplied = remainingNames.filter((name) => !applied.includes(name));
      expect([...applied, ...unapplied]).toEqual(submittedNames.get(id));
    }
    for (const write of queue.writes) {
      const causes = [write, ...findPrerequisites(write, queue.writes)];
      expect(causes.map(({ status }) => status)).toContain("failed");
    }
    expect(server.reusedKeyCount).toBe(0);
  }));

test("a user's own writes never conflict with each other", () =>
  checkScenarios(ownStep, async ({ server, queue, submittedNames }) => {
    for (const write of queue.writes) await queue.retry(write.id);
    await queue.flush();

    expect(queue.writes).toEqual([]);
    expect(server.appliedNames).toEqual(submittedNames);
  }));
