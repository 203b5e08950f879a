import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message,
  icon = "alert-circle-outline",
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert">
      <EmptyState
        icon={icon}
        tone="warning"
        title={title}
        message={message}
        action={onRetry && { label: "Retry", icon: "refresh", onPress: onRetry }}
      />
    </View>
  );
}
