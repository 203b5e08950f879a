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

type AccountStatus = "any" | "active" | "invited" | "disabled";

export const STATUS_LABELS: Record<AccountStatus, string> = {
  any: "Any",
  active: "Active",
  invited: "Never signed in",
  disabled: "Disabled",
};

const STATUS_FILTERS: Record<AccountStatus, UserFilter> = {
  any: {},
  active: { disabled: false, hasSignedIn: true },
  invited: { disabled: false, hasSignedIn: false },
  disabled: { disabled: true },
};

/** What the filter sheet sets. */
export interface FilterSelection {
  status: AccountStatus;
  sectionId: string | null;
  routeId: string | null;
}

export const EMPTY_SELECTION: FilterSelection = { status: "any", sectionId: null, routeId: null };

export function toUserFilter({ status, sectionId, routeId }: FilterSelection): UserFilter {
  return {
    ...STATUS_FILTERS[status],
    sectionId: sectionId ?? undefined,
    routeId: routeId ?? undefined,
  };
}

export function countFilters({ status, sectionId, routeId }: FilterSelection): number {
  return [status !== "any", sectionId, routeId].filter(Boolean).length;
}
