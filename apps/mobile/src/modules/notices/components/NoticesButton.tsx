import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";

import { useUnreadCount } from "../hooks/noticeQueries";

export function NoticesButton(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notices, ${unreadCount} unread` : "Notices"}
      hasBadge={unreadCount > 0}
      onPress={() => router.push("/notices")}
    />
  );
}
