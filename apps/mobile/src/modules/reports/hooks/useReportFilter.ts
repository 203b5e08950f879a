import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useToday } from "@/time/hooks";

import { parseReportParams, type ReportFilter, type ReportParams } from "../model/reportFilter";

export interface FilterState {
  filter: ReportFilter;
  changeFilter: (changes: ReportFilter) => void;
}

/** The screen's filter, which starts from the route's parameters. */
export function useReportFilter(): FilterState {
  const params = useLocalSearchParams<ReportParams>();
  const today = useToday();
  const [filter, setFilter] = useState(() => parseReportParams(params, today));
  return { filter, changeFilter: (changes) => setFilter({ ...filter, ...changes }) };
}
