import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContentArticle } from "../components/ContentArticle";
import { ContentItemLoader } from "../components/ContentItemLoader";

export function ContentItemScreen(): ReactElement {
  const { contentId } = useLocalSearchParams<{ contentId: string }>();
  return (
    <ContentItemLoader contentId={contentId} title="Content">
      {(item, refetch) => <ContentArticle item={item} onRefresh={refetch} />}
    </ContentItemLoader>
  );
}
