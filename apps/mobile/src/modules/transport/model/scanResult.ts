import { ApiError, getErrorMessage, type ErrorCode } from "@/api/ApiError";
import type { Boarding } from "@/api/schema";

export type ScanResult =
  | { status: "boarded" | "repeated"; boarding: Boarding }
  | { status: "failed"; title: string; advice: string };

const ADVICE_BY_CODE: Partial<Record<ErrorCode, string>> = {
  code_expired: "The code changes every 30 seconds. Scan the one that the bus shows now.",
  route_mismatch: "Check the bus number, or ask your college office to change your route.",
  invalid_code: "Scan the code on the screen inside the bus.",
};

export function toFailedScanResult(error: unknown): ScanResult {
  if (error instanceof ApiError && error.problem?.boarding) {
    return { status: "repeated", boarding: error.problem.boarding };
  }
  if (error instanceof ApiError && error.kind === "network") {
    return {
      status: "failed",
      title: "You're offline",
      advice: "Boarding needs a connection and isn't saved for later. Reconnect and scan again.",
    };
  }
  const advice = error instanceof ApiError && error.code && ADVICE_BY_CODE[error.code];
  return {
    status: "failed",
    title: getErrorMessage(error),
    advice: advice || "Scan again. You won't be counted twice.",
  };
}
