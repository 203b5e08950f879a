import type { UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { MarksTable } from "@/api/schema";

export function useMarksTable(courseId: string): UseQueryResult<MarksTable, ApiError> {
  return useApiQuery("/courses/{id}/marks", { path: { id: courseId } });
}
