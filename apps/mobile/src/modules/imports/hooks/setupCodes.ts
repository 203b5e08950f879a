import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/api/account";
import type { ApiError } from "@/api/ApiError";
import { getData } from "@/api/client";
import { useApiQuery } from "@/api/queries";
import type { BulkSetupCodes, SetupCodeExportRequest, User } from "@/api/schema";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

const SAMPLE_SIZE = 5;

/** The first few enabled users who have never signed in. */
export function useSetupCodeRecipients({
  role,
  sectionId,
}: SetupCodeExportRequest): UseQueryResult<{ items: User[]; nextCursor: string | null }, ApiError> {
  const filter = { role: role ?? undefined, sectionId: sectionId ?? undefined };
  return useApiQuery(
    "/users",
    { query: { ...filter, hasSignedIn: false, disabled: false, limit: SAMPLE_SIZE } },
    NOT_PERSISTED,
  );
}

export function useMailSetupCodes(): UseMutationResult<
  BulkSetupCodes,
  ApiError,
  SetupCodeExportRequest
> {
  const api = useApi();
  return useMutation({
    mutationFn: (filter) =>
      getData(api.POST("/users/setup-codes", { body: { ...filter, delivery: "mail" } })),
  });
}
