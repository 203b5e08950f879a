import { createStore } from "zustand";

import { getBaseVersion } from "@/sync/baseVersion";
import {
  findPrerequisites,
  isSameRecord,
  type PendingWrite,
  type WriteError,
  type WriteOutcome,
} from "@/sync/pendingWrite";
import { getStateAfterFailure, toWriteError } from "@/sync/retryPolicy";
import { sendWrite, type WriteTransport } from "@/sync/sendWrite";
import type { WriteDescription } from "@/sync/write";
import type { WriteStore } from "@/sync/WriteStore";

const MAX_CONCURRENT_WRITES = 4;

export interface WriteQueueOptions {
  store: WriteStore;
  transport: WriteTransport;
  clock: { now(): Date };
  createId(): string;
  /** Brings cached queries up to date. `result` is undefined unless the server returned a body. */
  refreshQueries(description: WriteDescription, result?: unknown): Promise<void>;
  onNetworkFailure(): void;
}

export interface WriteQueueState {
  writes: PendingWrite[];
  /** Accepted by the server, and kept for their previews until the queries have refetched. */
  savedWrites: PendingWrite[];
}

interface Submission {
  resolve(outcome: WriteOutcome): void;
  /** It replaced a failed write, so it stays in the queue even if it is rejected. */
  isReplacement: boolean;
}

/** Sends one account's writes: stored first, in order per record, and retried with backoff. */
export class WriteQueue {
  readonly state = createStore<WriteQueueState>(() => ({ writes: [], savedWrites: [] }));

  private readonly activeAttempts = new Map<number, Promise<void>>();
  /** By write id, the `submit` calls that still wait for their outcome. */
  private readonly submissions = new Map<number, Submission>();
  private isOnline = false;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  private constructor(private readonly options: WriteQueueOptions) {}

  /** Loads the stored writes. Nothing is sent before `setOnline(true)`. */
  static async open(options: WriteQueueOptions): Promise<WriteQueue> {
    const queue = new WriteQueue(options);
    queue.state.setState({ writes: await options.store.listWrites() });
    return queue;
  }

  get writes(): PendingWrite[] {
    return this.state.getState().writes;
  }

  /** Stores the write, and resolves with the server's answer if it can be sent now. */
  async submit(description: WriteDescription): Promise<WriteOutcome> {
    const { store, createId } = this.options;
    const replacedWrites = this.findReplacedWrites(description);
    const write = await store.insertWrite(description, createId(), this.getNowMs());
    for (const replaced of replacedWrites) await this.removeWrite(replaced.id);
    const outcome = new Promise<WriteOutcome>((resolve) => {
      this.submissions.set(write.id, { resolve, isReplacement: replacedWrites.length > 0 });
    });
    this.state.setState({ writes: [...this.writes, write] });
    this.startDueWrites();
    for (const replaced of replacedWrites) void this.deletePhotoFiles(replaced);
    return outcome;
  }

  /** Sends a write again now, with a full set of attempts. A conflict needs `reapply` instead. */
  async retry(writeId: number): Promise<void> {
    const write = this.findIdleWrite(writeId);
    if (write && write.error?.kind !== "conflict") await this.restartWrite(writeId, {});
  }

  /** Sends a rejected write as a new request that includes the user's confirmation. */
  async confirm(writeId: number): Promise<void> {
    const description = this.findIdleWrite(writeId)?.description;
    if (!description?.confirmation) return;
    const body = { ...description.body, ...description.confirmation.body };
    await this.restartWrite(writeId, {
      description: { ...description, body },
      idempotencyKey: this.options.createId(),
      sentRequest: null,
    });
  }

  /** Sends a conflicting write as a new request on top of the version that the user reviewed. */
  async reapply(writeId: number, serverVersion: string): Promise<void> {
    const write = this.findIdleWrite(writeId);
    if (!write?.sentRequest) return;
    const { store, createId } = this.options;
    const staleVersion = getBaseVersion(write.sentRequest);
    await store.advanceVersion(write.description.record, staleVersion, serverVersion);
    await this.restartWrite(writeId, { idempotencyKey: createId(), sentRequest: null });
  }

  async discard(writeId: number): Promise<void> {
    const write = this.findIdleWrite(writeId);
    if (!write) return;
    await this.removeWrite(writeId);
    this.startDueWrites();
    // An attempt whose response was lost may have changed the record.
    void this.options.refreshQueries(write.description);
    await this.deletePhotoFiles(write);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    const updates = this.writes
      .filter((write) => write.status === "waiting")
      .map((write) => {
        if (isOnline) return this.updateWrite(write.id, { nextAttemptAt: 0 });
        if (write.error?.kind !== "network") return Promise.resolve();
        // The device was already offline during that attempt, so it does not count.
        return this.updateWrite(write.id, { attempts: write.attempts - 1, error: null });
      });
    this.startDueWrites();
    await Promise.all(updates);
  }

  /** Sends the writes that are due, and resolves when no attempt is in progress. */
  async flush(): Promise<void> {
    this.startDueWrites();
    while (this.activeAttempts.size > 0) await Promise.all(this.activeAttempts.values());
  }

  /** Starts no further attempts. The stored writes remain for the account's next session. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private getNowMs(): number {
    return this.options.clock.now().getTime();
  }

  private findIdleWrite(writeId: number): PendingWrite | undefined {
    return this.writes.find((write) => write.id === writeId && write.status !== "sending");
  }

  /** The record's failed write and the writes held behind it, when `description` supersedes them. */
  private findReplacedWrites({ record, replacesFailed }: WriteDescription): PendingWrite[] {
    const writes = this.writes.filter((write) => isSameRecord(write.description.record, record));
    return replacesFailed && writes[0]?.status === "failed" ? writes : [];
  }

  private startDueWrites(): void {
    clearTimeout(this.retryTimer);
    const nowMs = this.getNowMs();
    const canSend = this.isOnline && !this.isStopped;
    const sendableWrites = this.writes.filter(
      (write) =>
        canSend &&
        write.status === "waiting" &&
        !this.activeAttempts.has(write.id) &&
        findPrerequisites(write, this.writes).length === 0,
    );

    for (const write of sendableWrites) {
      const canStart = this.submissions.has(write.id) || this.canStartInBackground(write);
      if (write.nextAttemptAt <= nowMs && canStart) {
        this.activeAttempts.set(write.id, this.runAttempt(write));
      }
    }
    this.resolveDeferredSubmissions();

    const retryTimes = sendableWrites
      .map((write) => write.nextAttemptAt)
      .filter((nextAttemptAt) => nextAttemptAt > nowMs);
    if (retryTimes.length > 0) {
      this.retryTimer = setTimeout(() => this.startDueWrites(), Math.min(...retryTimes) - nowMs);
    }
  }

  /**
   * A request does not show all that it relies on, such as a deleted slot that frees its room.
   * First attempts therefore run in the order of submission; retries and uploads delay nothing.
   */
  private canStartInBackground(write: PendingWrite): boolean {
    const isBehindFirstAttempt = this.writes.some(
      ({ id, attempts, description }) =>
        id < write.id &&
        this.activeAttempts.has(id) &&
        attempts === 0 &&
        !description.photos?.length,
    );
    return !isBehindFirstAttempt && this.activeAttempts.size < MAX_CONCURRENT_WRITES;
  }

  /** Answers "queued" for each submission that no attempt in progress will settle or unblock. */
  private resolveDeferredSubmissions(): void {
    for (const write of this.writes) {
      if (!this.submissions.has(write.id)) continue;
      const isProgressing = [write, ...findPrerequisites(write, this.writes)].some(({ id }) =>
        this.activeAttempts.has(id),
      );
      if (!isProgressing) this.resolveOutcome(write.id, { status: "queued" });
    }
  }

  private resolveOutcome(writeId: number, outcome: WriteOutcome): void {
    this.submissions.get(writeId)?.resolve(outcome);
    this.submissions.delete(writeId);
  }

  private async runAttempt(write: PendingWrite): Promise<void> {
    const { store, transport } = this.options;
    const saveProgress = (changes: Partial<PendingWrite>): Promise<void> =>
      this.updateWrite(write.id, changes);
    try {
      await saveProgress({ status: "sending" });
      await this.handleSuccess(write, await sendWrite({ write, store, transport, saveProgress }));
    } catch (error) {
      await this.handleFailure(write, toWriteError(error));
    } finally {
      this.activeAttempts.delete(write.id);
      this.startDueWrites();
    }
  }

  private async handleSuccess(write: PendingWrite, result: unknown): Promise<void> {
    await this.options.store.deleteWrite(write.id);
    this.state.setState(({ writes, savedWrites }) => ({
      writes: writes.filter(({ id }) => id !== write.id),
      savedWrites: [...savedWrites, write],
    }));
    void this.options.refreshQueries(write.description, result).finally(() => {
      this.state.setState(({ savedWrites }) => ({
        savedWrites: savedWrites.filter(({ id }) => id !== write.id),
      }));
    });
    this.resolveOutcome(write.id, { status: "saved", data: result });
    await this.deletePhotoFiles(write);
  }

  private async handleFailure(write: PendingWrite, error: WriteError): Promise<void> {
    const isRejected = error.kind === "rejection" || error.kind === "device";
    if (isRejected && this.submissions.get(write.id)?.isReplacement === false) {
      // The form shows the error and still holds what the user entered.
      this.resolveOutcome(write.id, { status: "rejected", error });
      await this.removeWrite(write.id);
      return;
    }
    const context = { nowMs: this.getNowMs(), isOnline: this.isOnline };
    await this.updateWrite(write.id, getStateAfterFailure(write, error, context));
    if (isRejected) this.resolveOutcome(write.id, { status: "rejected", error });
    if (error.kind === "network") this.options.onNetworkFailure();
    if (error.kind === "conflict") {
      this.resolveOutcome(write.id, { status: "conflict" });
      void this.options.refreshQueries(write.description);
    }
  }

  private async restartWrite(writeId: number, changes: Partial<PendingWrite>): Promise<void> {
    const initialState = { status: "waiting", attempts: 0, nextAttemptAt: 0, error: null } as const;
    await this.updateWrite(writeId, { ...changes, ...initialState });
    this.startDueWrites();
  }

  private async updateWrite(writeId: number, changes: Partial<PendingWrite>): Promise<void> {
    const current = this.writes.find(({ id }) => id === writeId);
    if (!current) return;
    const updated = { ...current, ...changes };
    this.state.setState({
      writes: this.writes.map((write) => (write === current ? updated : write)),
    });
    await this.options.store.updateWrite(updated);
  }

  private async removeWrite(writeId: number): Promise<void> {
    this.state.setState({ writes: this.writes.filter(({ id }) => id !== writeId) });
    await this.options.store.deleteWrite(writeId);
  }

  /** Deletes the local files of a write that has left the queue, unless another write uses them. */
  private async deletePhotoFiles({ description }: PendingWrite): Promise<void> {
    const urisInUse = new Set(
      this.writes.flatMap((write) => write.description.photos ?? []).map(({ uri }) => uri),
    );
    for (const { uri } of description.photos ?? []) {
      if (!urisInUse.has(uri)) await this.options.transport.photos?.deleteFile(uri);
    }
  }
}
