import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/api/account";
import { type ApiError, hasErrorCode } from "@/api/ApiError";
import { getData } from "@/api/client";
import { type GetResponse, getQueryKey, useApiQuery } from "@/api/queries";
import type { Assignment, Grade, Submission, SubmissionRosterEntry } from "@/api/schema";

import { ASSIGNMENT_QUERY_KEYS } from "../model/assignmentWrites";
import { getReceiptQueryKey } from "../model/submissionKeys";

const ROSTER_PATH = "/assignments/{id}/submissions";

/** Every student of the assignment's course, with their submission if any. */
export function useRoster(assignmentId: string): UseQueryResult<SubmissionRosterEntry[], ApiError> {
  return useApiQuery(ROSTER_PATH, { path: { id: assignmentId } }, { select: ({ items }) => items });
}

/** Applies the submissions that the server has confirmed since `assignments` were fetched. */
export function useConfirmedSubmissions(assignments: Assignment[]): Assignment[] {
  const receipts = useQueries({
    queries: assignments.map(({ id }) => ({
      queryKey: getReceiptQueryKey(id),
      queryFn: skipToken,
    })),
  });
  return assignments.map((assignment, index) => {
    const receipt = receipts[index]?.data as Submission | undefined;
    const fetchedTime = assignment.submission ? Date.parse(assignment.submission.submittedAt) : 0;
    const isNewer = receipt && Date.parse(receipt.submittedAt) > fetchedTime;
    return isNewer ? { ...assignment, submission: receipt } : assignment;
  });
}

interface GradeResult {
  /** False when the submission had changed; nothing was saved. */
  isSaved: boolean;
  /** The server's current version. */
  submission: Submission;
}

/** Grading is never queued: the mutation fails without a connection. */
export function useGradeMutation({
  id,
  assignmentId,
  updatedAt,
}: Submission): UseMutationResult<GradeResult, ApiError, Pick<Grade, "marks" | "feedback">> {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };

  return useMutation({
    mutationFn: async (grade) => {
      const body = { ...grade, baseUpdatedAt: updatedAt };
      try {
        const submission = await getData(api.PUT("/submissions/{id}/grade", { params, body }));
        return { isSaved: true, submission };
      } catch (error) {
        if (!hasErrorCode(error, "version_conflict")) throw error;
        const submission = await getData(api.GET("/submissions/{id}", { params }));
        return { isSaved: false, submission };
      }
    },
    onSuccess: async ({ submission }) => {
      const rosterKey = getQueryKey(ROSTER_PATH, { path: { id: assignmentId } });
      // A response that is still in flight may predate the grade.
      await queryClient.cancelQueries({ queryKey: rosterKey });
      queryClient.setQueryData<GetResponse<typeof ROSTER_PATH>>(
        rosterKey,
        (roster) =>
          roster && {
            ...roster,
            items: roster.items.map((entry) =>
              entry.submission?.id === id ? { ...entry, submission } : entry,
            ),
          },
      );
      for (const queryKey of ASSIGNMENT_QUERY_KEYS)
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}
