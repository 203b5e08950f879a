import { randomUUID } from "expo-crypto";

import type { Notice } from "@/api/schema";
import type { NoticeHandler, PushService } from "@/device/push";

type ScriptedNotice = Pick<Notice, "title" | "body" | "targetType" | "targetId"> & {
  delayMs: number;
  isTargetAvailable?: boolean;
};

function buildScript(): ScriptedNotice[] {
  const today = new Date().toISOString().slice(0, 10);
  return [
    {
      delayMs: 5000,
      title: "Operating Systems has a new room",
      body: "Today's class is in A-110.",
      targetType: "timetable",
      targetId: today,
    },
    {
      delayMs: 15_000,
      title: "New in Database Systems",
      body: "Notes that were deleted afterwards",
      targetType: "content",
      targetId: randomUUID(),
      isTargetAvailable: false,
    },
  ];
}

/** Emits a fixed script of notices after `register`. The server does not hold them. */
export function createScriptedPushService(): PushService {
  const handlers = new Set<NoticeHandler>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  function emitNotice(fields: Omit<ScriptedNotice, "delayMs">): void {
    const notice: Notice = {
      id: randomUUID(),
      tenantId: randomUUID(),
      userId: randomUUID(),
      isTargetAvailable: true,
      assignmentId: null,
      read: false,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    for (const handler of handlers) handler(notice, { isBacklog: false });
  }

  return {
    async register() {
      timers = buildScript().map(({ delayMs, ...fields }) =>
        setTimeout(() => emitNotice(fields), delayMs),
      );
      return "scripted-token";
    },
    onNotice(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async unregister() {
      for (const timer of timers) clearTimeout(timer);
    },
  };
}
