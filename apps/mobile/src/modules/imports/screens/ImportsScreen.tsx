import { router } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { HeroCard } from "@/components/HeroCard";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";

import { IMPORT_KIND_LABELS, IMPORT_KINDS } from "../model/importKinds";

export function ImportsScreen(): ReactElement {
  return (
    <Screen title="Import">
      <HeroCard>
        <Badge label="CSV or Excel" variant="onHero" />
        <Column gap="xxs">
          <Text variant="heading" color="onHero">
            Start from your spreadsheets
          </Text>
          <Text variant="caption" color="onHero">
            You see what will change before anything is saved.
          </Text>
        </Column>
      </HeroCard>

      <Column gap="md">
        <SectionHeader title="What to import" detail="In this order" />
        <RowGroup>
          {IMPORT_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={IMPORT_KIND_LABELS[kind].icon}
              title={IMPORT_KIND_LABELS[kind].name}
              subtitle={IMPORT_KIND_LABELS[kind].summary}
              onPress={() => router.push(`/imports/${kind}`)}
            />
          ))}
        </RowGroup>
      </Column>

      <Column gap="md">
        <SectionHeader title="After importing users" />
        <RowGroup>
          <ListRow
            icon="key"
            title="Setup codes"
            subtitle="Mail them, or export them to hand out"
            onPress={() => router.push("/imports/setup-codes")}
          />
        </RowGroup>
      </Column>
    </Screen>
  );
}
