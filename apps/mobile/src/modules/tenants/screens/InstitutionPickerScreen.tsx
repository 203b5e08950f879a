import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Tenant } from "@/api/schema";
import { useSelectedTenant, useTenantStore } from "@/api/stores";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { BrandMark } from "@/components/BrandMark";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SearchField } from "@/components/SearchField";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";

import { useTenants } from "../hooks/tenantQueries";
import { filterTenants } from "../model/filterTenants";

function Introduction(): ReactElement {
  return (
    <Column gap="lg" style={{ paddingTop: spacing.xxl }}>
      <BrandMark />
      <Column gap="xs">
        <Text variant="display" color="primary" role="heading" aria-level={1}>
          Find your institution
        </Text>
        <Text color="secondary">Your classes, attendance and assignments, all in one place.</Text>
      </Column>
    </Column>
  );
}

export function InstitutionPickerScreen(): ReactElement {
  const [search, setSearch] = useState("");
  const query = useTenants();
  // Frozen at mount, so that choosing a tenant does not change this screen while it closes.
  const [previousTenant] = useState(useSelectedTenant());
  const selectTenant = useTenantStore((state) => state.selectTenant);

  function chooseTenant(tenant: Tenant): void {
    selectTenant(tenant);
    router.dismissTo("/sign-in");
  }

  return (
    <ListScreen
      variant={previousTenant ? "stack" : "bare"}
      title="Change institution"
      listHeader={
        <Column gap="lg">
          {!previousTenant && <Introduction />}
          <SearchField label="Search by name or code" value={search} onChangeText={setSearch} />
        </Column>
      }
      query={query}
      items={query.data && filterTenants(query.data, search)}
      getKey={(tenant) => tenant.id}
      renderItem={(tenant) => (
        <ListRow
          title={tenant.name}
          subtitle={tenant.code}
          leading={<Avatar name={tenant.name} />}
          trailing={tenant.id === previousTenant?.id ? <Badge label="Current" /> : undefined}
          onPress={() => chooseTenant(tenant)}
        />
      )}
      empty={
        <EmptyState
          icon="school-outline"
          title={search.trim() ? "No institution matches" : "No institutions yet"}
          message="Ask your college's office for its name or code in Semestra."
        />
      }
    />
  );
}
