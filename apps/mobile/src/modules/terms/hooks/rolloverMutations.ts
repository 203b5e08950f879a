import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/api/account";
import type { ApiError } from "@/api/ApiError";
import { getData } from "@/api/client";
import type { RolloverRequest, RolloverSummary } from "@/api/schema";

type RolloverMutation = UseMutationResult<RolloverSummary, ApiError, RolloverRequest>;

export function useRolloverPreview(): RolloverMutation {
  const api = useApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST("/terms/rollover", { params: { query: { dryRun: true } }, body })),
  });
}

export function useRollover(): RolloverMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST("/terms/rollover", { params: { query: { dryRun: false } }, body })),
    // A request that timed out may have been applied, so a failure refreshes the cache too.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
