import type { Tenant } from "@/api/schema";
import { matchesSearch } from "@/components/search";

/** Returns the active tenants whose name or code contains every word of `search`. */
export function filterTenants(tenants: Tenant[], search: string): Tenant[] {
  return tenants.filter(({ active, name, code }) => active && matchesSearch(search, [name, code]));
}
