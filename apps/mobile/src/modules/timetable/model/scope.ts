import type { Slot } from "@/api/schema";

/** Whose timetable to show: one of these, or none for the signed-in user's own. */
export type TimetableScope = { sectionId?: string; facultyId?: string; room?: string };

export type ScopeKind = keyof TimetableScope;

export const SCOPE_KINDS: ScopeKind[] = ["sectionId", "facultyId", "room"];

export function getScopeKind(scope: TimetableScope): ScopeKind {
  return SCOPE_KINDS.find((kind) => scope[kind]) ?? "sectionId";
}

export function isSlotInScope(
  slot: Pick<Slot, "sections" | "facultyId" | "room">,
  scope: TimetableScope,
): boolean {
  return (
    slot.sections.some((section) => section.id === scope.sectionId) ||
    slot.facultyId === scope.facultyId ||
    slot.room.toLowerCase() === scope.room?.toLowerCase()
  );
}

/** The scope that route parameters name, or undefined when they name none. */
export function parseScope({
  sectionId,
  facultyId,
  room,
}: TimetableScope): TimetableScope | undefined {
  if (sectionId) return { sectionId };
  if (facultyId) return { facultyId };
  return room ? { room } : undefined;
}
