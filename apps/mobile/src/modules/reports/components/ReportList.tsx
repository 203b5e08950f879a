import type { ComponentProps, ReactElement } from "react";

import type { GetParams } from "@/api/queries";
import { ListScreen } from "@/components/ListScreen";

import { ExportButton } from "./ExportButton";
import { FilterBar, type FilterBarProps } from "./FilterBar";

type ListReport = "attendance" | "shortage" | "unmarked" | "marks" | "boardings" | "changes";

interface ReportListProps<Item> extends ComponentProps<typeof ListScreen<Item>>, FilterBarProps {
  title: string;
  exportPath: `/reports/${ListReport}/export`;
  /** The start of the file name. Defaults to `title`. */
  exportTitle?: string;
  /** Defaults to `filter`. */
  exportQuery?: GetParams<"/reports/changes/export">["query"];
}

/** A report's list, under its filter bar and its export button. */
export function ReportList<Item>({
  filter,
  changeFilter,
  hasCourseFilter,
  exportPath,
  exportTitle,
  exportQuery = filter,
  ...list
}: ReportListProps<Item>): ReactElement {
  return (
    <ListScreen
      {...list}
      toolbar={<FilterBar {...{ filter, changeFilter, hasCourseFilter }} />}
      actions={
        <ExportButton
          title={exportTitle ?? list.title}
          disabled={!list.items?.length}
          download={(api) =>
            api.GET(exportPath, { params: { query: exportQuery }, parseAs: "arrayBuffer" })
          }
        />
      }
    />
  );
}
