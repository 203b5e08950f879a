import { createPublicClient, type ApiClient } from "@/api/client";
import type { Tenant } from "@/api/schema";
import { useSelectedTenant } from "@/api/stores";
import { useServices } from "@/device/services";

/** The chosen tenant and a signed-out client of its server, for routes that are guarded by it. */
export function useTenantClient(): { tenant: Tenant; client: ApiClient } {
  const { fetch } = useServices();
  const tenant = useSelectedTenant();
  if (!tenant) throw new Error("useTenantClient requires a selected tenant");
  return { tenant, client: createPublicClient(fetch, tenant.apiBaseUrl) };
}
