import type { Notice } from "@/api/schema";

import { TEST_INSTANT } from "./createTestServices";
import { student } from "./fixtures";

export function createNotice(fields: Partial<Notice> = {}): Notice {
  return {
    id: "notice-1",
    tenantId: student.tenantId,
    userId: student.id,
    title: "Sports day",
    body: "Meet at the track.",
    targetType: "announcement",
    targetId: "announcement-1",
    isTargetAvailable: true,
    assignmentId: null,
    read: false,
    createdAt: TEST_INSTANT,
    ...fields,
  };
}
