import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useCurrentTenant } from "@/api/account";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { HeroCard } from "@/components/HeroCard";
import { SkeletonCards } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { showToast } from "@/components/toast";
import { useServices } from "@/device/services";
import { formatDate } from "@/time/format";
import { toLocalDateTime } from "@/time/zone";

import type { SetupCodeMutation } from "../hooks/useSetupCode";
import { buildSetupMessage } from "../model/userLabels";

const CARD_HEIGHT = 190;

interface SetupCodeCardProps {
  mutation: SetupCodeMutation;
  email: string;
}

/** Shows nothing until a code has been requested. */
export function SetupCodeCard({ mutation, email }: SetupCodeCardProps): ReactElement | null {
  const { textSharing } = useServices();
  const tenant = useCurrentTenant();
  if (mutation.isIdle) return null;
  if (mutation.isPending) return <SkeletonCards count={1} height={CARD_HEIGHT} />;
  if (mutation.isError) {
    return (
      <Callout
        tone="danger"
        title="No setup code yet"
        message={mutation.error.message}
        action={{ label: "Try again", onPress: () => mutation.mutate(mutation.variables) }}
      />
    );
  }

  const { setupCode, expiresAt, mailed } = mutation.data;
  const expiryDate = formatDate(toLocalDateTime(expiresAt, tenant.timeZone).date);

  async function copyCode(): Promise<void> {
    await textSharing.copyText(setupCode);
    showToast("Code copied");
  }

  return (
    <HeroCard>
      <Text variant="captionStrong" color="onHero">
        Setup code
      </Text>
      <Text variant="title" color="onHero" selectable testID="setup-code">
        {setupCode}
      </Text>
      <Text variant="caption" color="onHero">
        {`Works once, until ${expiryDate}. `}
        {mailed
          ? `A code is also on its way to ${email}.`
          : "Pass it on now: it won't be shown again."}
      </Text>
      <Row gap="sm" wrap>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="onHero"
          style={styles.button}
          onPress={() => void copyCode()}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="onHero"
          style={styles.button}
          onPress={() =>
            void textSharing.shareText(buildSetupMessage(tenant.name, email, setupCode))
          }
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
