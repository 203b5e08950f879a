import { useQueryClient } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import type { Notice } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { useWrite } from "@/sync/useWrite";
import { formatRelativeDate } from "@/time/format";
import { useTimeZone, useToday } from "@/time/hooks";
import { toLocalDateTime } from "@/time/zone";

import { AnnouncementSheet } from "../components/AnnouncementSheet";
import { NoticeRow } from "../components/NoticeRow";
import { NotificationPrompt } from "../components/NotificationPrompt";
import { useNotices, useUnreadCount } from "../hooks/noticeQueries";
import { useOpenNotice } from "../hooks/useOpenNotice";
import { buildMarkAllReadWrite } from "../model/noticeWrites";

const EMPTY_MESSAGES = {
  student: "New content, grades, class changes and announcements appear here.",
  faculty: "Class changes and announcements appear here.",
  admin: "Announcements that you send or receive appear here.",
};

const NEW_ANNOUNCEMENT_ACTION = {
  icon: "megaphone-outline",
  label: "New announcement",
  onPress: () => router.push("/announcements/new"),
} as const;

export function NoticesScreen(): ReactElement {
  const { announcementId } = useLocalSearchParams<{ announcementId?: string }>();
  const { role } = useCurrentUser();
  const { query, notices } = useNotices();
  const unreadCount = useUnreadCount();
  const openNotice = useOpenNotice();
  const queryClient = useQueryClient();
  const write = useWrite();
  const timeZone = useTimeZone();
  const today = useToday();
  const newestNotice = notices?.[0];
  const adminAction = role === "admin" ? NEW_ANNOUNCEMENT_ACTION : undefined;

  const getDayTitle = useCallback(
    (notice: Notice) => formatRelativeDate(toLocalDateTime(notice.createdAt, timeZone).date, today),
    [timeZone, today],
  );
  const refreshNotices = (): Promise<unknown> =>
    Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: ["/notices/unread-count"] }),
    ]);

  return (
    <>
      <ListScreen
        title="Notices"
        actions={adminAction && <IconButton {...adminAction} />}
        toolbar={
          newestNotice && unreadCount > 0 ? (
            <Row justify="space-between">
              <Text variant="captionStrong" color="secondary">
                {`${unreadCount} unread`}
              </Text>
              <TextLink
                label="Mark all read"
                onPress={() =>
                  write(buildMarkAllReadWrite(newestNotice.createdAt), { isSilent: true })
                }
              />
            </Row>
          ) : undefined
        }
        query={query}
        items={notices}
        onRefresh={refreshNotices}
        getKey={(notice) => notice.id}
        getSectionTitle={getDayTitle}
        renderItem={(notice) => <NoticeRow notice={notice} onPress={openNotice} />}
        listHeader={notices && <NotificationPrompt />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notices yet"
            message={EMPTY_MESSAGES[role]}
            action={adminAction}
          />
        }
      />
      {announcementId ? (
        <AnnouncementSheet
          announcementId={announcementId}
          notice={notices?.find((notice) => notice.targetId === announcementId)}
          onClose={() => router.setParams({ announcementId: undefined })}
        />
      ) : null}
    </>
  );
}
