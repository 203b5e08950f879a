import type { GetParams } from "@/api/queries";
import type { User } from "@/api/schema";

export type UserFilter = Omit<NonNullable<GetParams<"/users">["query"]>, "cursor" | "limit">;

/** Decides whether a user whose creation is still queued belongs in a filtered list. */
export function matchesFilter(user: User, filter: UserFilter): boolean {
  const { search = "", role, sectionId, routeId, disabled, hasSignedIn } = filter;
  const searchText = [user.name, user.email, user.rollNumber].join("\n").toLowerCase();
  return (
    searchText.includes(search.trim().toLowerCase()) &&
    (!role || user.role === role) &&
    (!sectionId || [user.sectionId, ...user.additionalSectionIds].includes(sectionId)) &&
    (!routeId || user.routeId === routeId) &&
    (disabled === undefined || user.disabled === disabled) &&
    (hasSignedIn === undefined || user.hasSignedIn === hasSignedIn)
  );
}
