import type { Tenant } from "@/api/schema";

/** Lower-cases and strips diacritics, so that "ecole" finds "École". */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns the active tenants whose name or code contains every word of `search`. */
export function filterTenants(tenants: Tenant[], search: string): Tenant[] {
  const words = normalizeText(search).split(/\s+/);
  return tenants.filter((tenant) => {
    const text = normalizeText(`${tenant.name} ${tenant.code}`);
    return tenant.active && words.every((word) => text.includes(word));
  });
}
