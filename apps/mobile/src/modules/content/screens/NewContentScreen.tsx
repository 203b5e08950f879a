import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContentForm } from "../components/ContentForm";

export function NewContentScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <ContentForm courseId={courseId} />;
}
