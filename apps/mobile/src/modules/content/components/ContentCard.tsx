import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ContentItem } from "@/api/schema";
import { Card } from "@/components/Card";
import { formatCount } from "@/components/formatCount";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PhotoImage } from "@/modules/attachments/components/PhotoImage";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Synced } from "@/sync/applyPreviews";
import { formatRelativeDate } from "@/time/format";
import { useNow } from "@/time/hooks";
import { toLocalDateTime } from "@/time/zone";

/** More than two lines hold at any width. */
const EXCERPT_LENGTH = 240;

export function ContentCard({ item }: { item: Synced<ContentItem> }): ReactElement {
  const now = useNow();
  const [coverId] = item.attachmentIds;
  const excerpt = item.body.slice(0, EXCERPT_LENGTH).replaceAll(/\s+/g, " ");
  const date = formatRelativeDate(toLocalDateTime(item.createdAt, now.timeZone).date, now.date);

  return (
    <Card onPress={() => router.push(`/content/${item.id}`)}>
      <Row gap="md" align="flex-start">
        <Column flex gap="xs">
          <Text variant="label" numberOfLines={3} style={item.isDeleted && styles.deleted}>
            {item.title}
          </Text>
          {excerpt ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {excerpt}
            </Text>
          ) : null}
          <Text variant="small" color="secondary">
            {coverId ? `${date} · ${formatCount(item.attachmentIds.length, "photo")}` : date}
          </Text>
        </Column>
        {coverId && <PhotoImage attachmentId={coverId} size="thumbnail" style={styles.cover} />}
      </Row>
      <SyncBadge state={item.syncState} isDeleted={item.isDeleted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 68, height: 68 },
  deleted: { textDecorationLine: "line-through" },
});
