import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import type { ApiClient } from "@semestra/dev/demo/api";

const WRITER_COUNT = 8;
const RETRY_DELAY_MS = 50;

/**
 * Publishes content items from several writers at once. Like the app's queue, a writer repeats a
 * request with the same Idempotency-Key until it gets an answer other than 503. It sends no id, so
 * only that key prevents a duplicate.
 */
export class WriteLoad {
  readonly acknowledged: { id: string; title: string; replicaIndex: number }[] = [];
  /** Responses that are neither a success nor `service_unavailable`. */
  readonly unexpectedErrors: unknown[] = [];
  unavailableCount = 0;
  private isRunning = true;
  private readonly writers: Promise<void>[];

  constructor(
    private readonly replicas: ApiClient[],
    private readonly courseId: string,
  ) {
    this.writers = Array.from({ length: WRITER_COUNT }, () => this.runWriter());
  }

  countAcknowledged(replicaIndex: number): number {
    return this.acknowledged.filter((write) => write.replicaIndex === replicaIndex).length;
  }

  /** Starts no more writes, and waits until those in progress are answered. */
  async stop(): Promise<void> {
    this.isRunning = false;
    await Promise.all(this.writers);
  }

  private async runWriter(): Promise<void> {
    for (let index = 0; this.isRunning; index++) {
      const key = randomUUID();
      while (!(await this.sendWrite(key, index % this.replicas.length))) {
        index++;
        await setTimeout(RETRY_DELAY_MS, undefined, { ref: false });
      }
    }
  }

  /** Returns whether the write got a final answer. */
  private async sendWrite(key: string, replicaIndex: number): Promise<boolean> {
    const result = await this.replicas[replicaIndex]!.POST("/content", {
      body: { courseId: this.courseId, title: key, body: "" },
      headers: { "Idempotency-Key": key },
    }).catch(() => null);
    if (!result) return false;
    if (result.error?.code === "service_unavailable") {
      this.unavailableCount++;
      return false;
    }
    if (result.data) this.acknowledged.push({ id: result.data.id, title: key, replicaIndex });
    else this.unexpectedErrors.push(result.error);
    return true;
  }
}
