import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { createPublicClient } from "@/api/client";
import { createQueryOptions } from "@/api/queries";
import type { Tenant } from "@/api/schema";
import { useSelectedTenant, useTenantStore } from "@/api/stores";
import { useServices } from "@/device/services";

/** The directory of institutions. */
export function useTenants(): UseQueryResult<Tenant[]> {
  const { fetch, directoryUrl } = useServices();
  return useQuery({
    ...createQueryOptions(createPublicClient(fetch, directoryUrl), "/tenants", {}),
    select: (directory) => directory.items,
    // Connectivity is tracked only while signed in.
    networkMode: "always",
  });
}

/** Keeps the stored tenant's name and address in step with the directory when it is reachable. */
export function useSelectedTenantRefresh(): void {
  const tenantId = useSelectedTenant()?.id;
  const selectTenant = useTenantStore((state) => state.selectTenant);
  const listedTenant = useTenants().data?.find((tenant) => tenant.id === tenantId);

  useEffect(() => {
    if (listedTenant) selectTenant(listedTenant);
  }, [listedTenant, selectTenant]);
}
