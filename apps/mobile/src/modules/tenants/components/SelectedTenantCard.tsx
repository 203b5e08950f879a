import { router } from "expo-router";
import type { ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { TextLink } from "@/components/TextLink";

import { useSelectedTenantRefresh } from "../hooks/tenantQueries";
import { useTenantClient } from "../hooks/useTenantClient";

export function SelectedTenantCard(): ReactElement {
  const { tenant } = useTenantClient();
  useSelectedTenantRefresh();
  return (
    <RowGroup>
      <ListRow
        title={tenant.name}
        subtitle={tenant.code}
        leading={<Avatar name={tenant.name} />}
        action={
          <TextLink label="Change institution" onPress={() => router.push("/institutions")} />
        }
      />
    </RowGroup>
  );
}
