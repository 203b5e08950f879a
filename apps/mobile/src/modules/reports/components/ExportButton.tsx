import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { useToday } from "@/time/hooks";

import { useShareSpreadsheet, type SpreadsheetRequest } from "../hooks/useShareSpreadsheet";

interface ExportButtonProps extends SpreadsheetRequest {
  disabled?: boolean;
}

export function ExportButton({ title, download, disabled }: ExportButtonProps): ReactElement {
  const today = useToday();
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();
  return (
    <IconButton
      icon={isSharing ? "hourglass-outline" : "share-outline"}
      label="Export as a spreadsheet"
      disabled={disabled || isSharing}
      onPress={() => shareSpreadsheet({ title: `${title} ${today}`, download })}
    />
  );
}
