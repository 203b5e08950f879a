import type { ContentItem } from "@/api/schema";

import { createCourse } from "./courseFixtures";
import { createFakeServer, type FakeServer } from "./fakeServer";
import { faculty } from "./fixtures";

export const course = createCourse();

export function createContentItem(fields: Partial<ContentItem> = {}): ContentItem {
  return {
    id: "content-1",
    tenantId: faculty.tenantId,
    courseId: course.id,
    title: "Syllabus",
    body: "Processes, memory and files.",
    attachmentIds: [],
    position: 1,
    createdBy: faculty.id,
    authorName: faculty.name,
    createdAt: "2027-01-10T04:00:00Z",
    updatedAt: "v1",
    ...fields,
  };
}

/** Serves `course` with `items` as its content, and accepts photo uploads. */
export function createContentServer(items: ContentItem[]): FakeServer {
  const server = createFakeServer();
  server.respond("get", "/courses/{id}", course);
  server.respond("get", "/content", { items, nextCursor: null });
  server.respond("get", "/content/{id}", ({ params }) => items.find(({ id }) => id === params.id));
  server.respond("post", "/attachments", ({ query }) => ({ attachmentId: query.id ?? "" }));
  return server;
}
