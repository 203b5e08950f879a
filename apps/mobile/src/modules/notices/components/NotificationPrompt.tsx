import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBox } from "@/components/IconBox";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useServices } from "@/device/services";
import { NOT_PERSISTED } from "@/sync/queryPersistence";
import { addDays } from "@/time/calendar";
import { useToday } from "@/time/hooks";

const HIDDEN_UNTIL_KEY = "notices.promptHiddenUntil";
const DISMISSAL_DAYS = 30;

/** Explains notifications before the system asks for the permission, which it does only once. */
export function NotificationPrompt(): ReactElement | null {
  const { keyValueStore, notifications, openSettings } = useServices();
  const today = useToday();
  const [hiddenUntil, setHiddenUntil] = useState(() => keyValueStore.getItem(HIDDEN_UNTIL_KEY));
  const isDismissed = hiddenUntil !== null && today < hiddenUntil;
  // As a query, the permission is read again on returning from the system settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
    networkMode: "always",
    ...NOT_PERSISTED,
    staleTime: 0,
  });
  if (isDismissed || permission === undefined || permission === "granted") return null;

  const requestPermission = async (): Promise<void> => {
    await notifications.requestPermission();
    await refetch();
  };
  const dismissPrompt = (): void => {
    const date = addDays(today, DISMISSAL_DAYS);
    keyValueStore.setItem(HIDDEN_UNTIL_KEY, date);
    setHiddenUntil(date);
  };

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconBox icon="notifications" />
        <Column flex gap="xxs">
          <Text variant="label">Get notifications</Text>
          <Text variant="caption" color="secondary">
            Hear about grades and class changes when Semestra is closed. Your phone decides how
            often to check.
          </Text>
        </Column>
      </Row>
      <Row wrap justify="flex-end">
        <Button label="No thanks" variant="ghost" size="small" onPress={dismissPrompt} />
        {permission === "askable" ? (
          <Button label="Turn on" size="small" onPress={requestPermission} />
        ) : (
          <Button label="Open settings" size="small" onPress={() => void openSettings()} />
        )}
      </Row>
    </Card>
  );
}
