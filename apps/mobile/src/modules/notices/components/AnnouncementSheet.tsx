import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import type { Announcement, Notice } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { formatCount } from "@/components/formatCount";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { SkeletonRows } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { LinkedText } from "@/modules/content/components/LinkedText";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { useAnnouncementQuery } from "../hooks/noticeQueries";

function AnnouncementDetails({ announcement }: { announcement: Announcement }): ReactElement {
  const { authorName, audienceName, recipientCount, body } = announcement;
  const isAdmin = useCurrentUser().role === "admin";
  const recipients = formatCount(recipientCount, "person", "people");
  return (
    <>
      <Row gap="md">
        <Avatar name={authorName} />
        <Column flex gap="xxs">
          <Text variant="label">{authorName}</Text>
          <Text variant="caption" color="secondary">
            {isAdmin ? `To: ${audienceName} · ${recipients}` : `To: ${audienceName}`}
          </Text>
        </Column>
      </Row>
      {body ? <LinkedText text={body} /> : null}
    </>
  );
}

interface AnnouncementSheetProps {
  announcementId: string;
  /** Its excerpt is shown when the announcement cannot be loaded. */
  notice: Notice | undefined;
  onClose: () => void;
}

export function AnnouncementSheet({
  announcementId,
  notice,
  onClose,
}: AnnouncementSheetProps): ReactElement {
  const now = useNow();
  const query = useAnnouncementQuery(announcementId);
  const summary = query.data ?? notice;
  const isUnreachable = !query.data && (query.isPaused || query.isError);

  return (
    <Sheet
      visible
      onClose={onClose}
      title={summary?.title ?? "Announcement"}
      subtitle={summary && formatInstant(summary.createdAt, now)}
    >
      {isUnreachable && notice ? (
        <>
          <Text selectable>{notice.body}</Text>
          <Text variant="caption" color="secondary">
            Showing the preview saved on this phone.
          </Text>
        </>
      ) : (
        <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
          {(announcement) => <AnnouncementDetails announcement={announcement} />}
        </QueryView>
      )}
    </Sheet>
  );
}
