import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import type { ContentItem } from "@/api/schema";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { moveItem } from "@/components/moveItem";
import { navigateBack } from "@/components/navigateBack";
import { NextPageStatus } from "@/components/NextPageStatus";
import { loadNextPage } from "@/components/queryState";
import { QueryView } from "@/components/QueryView";
import { contentColumn, ScreenFrame } from "@/components/ScreenFrame";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useServices } from "@/device/services";
import { useWrite } from "@/sync/useWrite";
import { spacing } from "@/theme/tokens";

import { ReorderRow } from "../components/ReorderRow";
import { useCourseContent } from "../hooks/contentQueries";
import { buildReorderContentWrite } from "../model/contentWrites";
import { applyOrder } from "../model/order";

export function ReorderContentScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const { haptics } = useServices();
  const write = useWrite();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const { query, items } = useCourseContent(courseId);
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);

  const currentItems = items?.filter((item) => !item.isDeleted) ?? [];
  const orderedItems = applyOrder(currentItems, orderedIds);
  const isChanged = orderedItems.some((item, index) => item !== currentItems[index]);
  const { allowLeave } = useUnsavedChangesGuard(isChanged);

  // An item can move anywhere, so every page is loaded.
  useEffect(() => {
    if (!query.isError) loadNextPage(query);
  }, [query]);

  function setOrder(nextItems: readonly ContentItem[]): void {
    setOrderedIds(nextItems.map((item) => item.id));
  }

  async function saveOrder(): Promise<void> {
    setIsSaving(true);
    const reorder = buildReorderContentWrite(courseId, orderedItems);
    const outcome = await write(reorder, { successMessage: "Order saved" });
    setIsSaving(false);
    if (outcome.status === "rejected") return;
    allowLeave();
    navigateBack();
  }

  return (
    <ScreenFrame
      title="Reorder content"
      eyebrow="Drag a handle, or use the arrows"
      footer={
        <Button
          label="Save order"
          disabled={!isChanged && !isSaving}
          loading={isSaving}
          onPress={() => void saveOrder()}
        />
      }
    >
      <Animated.ScrollView ref={scrollView} contentContainerStyle={[contentColumn, styles.content]}>
        {orderedItems.length > 0 ? (
          <Sortable.Grid
            data={orderedItems}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <ReorderRow
                title={item.title}
                index={index}
                itemCount={orderedItems.length}
                onMove={(toIndex) => setOrder(moveItem(orderedItems, index, toIndex))}
              />
            )}
            customHandle
            dragActivationDelay={0}
            // By default, a quick first movement cancels the drag in favour of scrolling.
            dragActivationFailOffset={Infinity}
            activeItemScale={1.03}
            overDrag="vertical"
            rowGap={spacing.sm}
            scrollableRef={scrollView}
            sortEnabled={!isSaving}
            onDragStart={() => haptics.playSelection()}
            onDragEnd={({ data }) => setOrder(data)}
          />
        ) : (
          <QueryView query={query}>
            {() => <EmptyState icon="book-outline" title="No content yet" />}
          </QueryView>
        )}
        <NextPageStatus query={query} />
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
