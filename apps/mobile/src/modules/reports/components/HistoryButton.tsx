import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";

interface HistoryButtonProps {
  studentId: string;
  courseId?: string;
}

export function HistoryButton(params: HistoryButtonProps): ReactElement {
  return (
    <IconButton
      icon="time-outline"
      label="Change history"
      onPress={() => router.push({ pathname: "/reports/changes", params: { ...params } })}
    />
  );
}
