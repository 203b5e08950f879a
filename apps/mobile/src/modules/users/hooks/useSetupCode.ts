import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/api/account";
import type { ApiError } from "@/api/ApiError";
import { getData } from "@/api/client";
import type { SetupCode } from "@/api/schema";

interface SetupCodeRequest {
  userId: string;
  /** Leaves valid the code that a new user was just mailed. */
  keepInvitation?: boolean;
}

export type SetupCodeMutation = UseMutationResult<SetupCode, ApiError, SetupCodeRequest>;

/** The code is a secret, so it lives in memory only while its screen is open. */
export function useSetupCode(): SetupCodeMutation {
  const api = useApi();
  return useMutation({
    gcTime: 0,
    mutationFn: ({ userId, keepInvitation }) =>
      getData(
        api.POST("/users/{id}/setup-code", {
          params: { path: { id: userId }, query: { keepInvitation } },
        }),
      ),
  });
}
