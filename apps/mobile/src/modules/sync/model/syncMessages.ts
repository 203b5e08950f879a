import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { findPrerequisites, type PendingWrite } from "@/sync/pendingWrite";
import { CONFLICT_TITLE, MAX_ATTEMPTS } from "@/sync/retryPolicy";
import { formatTime } from "@/time/format";

/** Returns the banner's text, or null when there is nothing to report. */
export function getBannerMessage(
  writes: PendingWrite[],
  isOnline: boolean,
  lastSyncText: string | null,
): string | null {
  if (!isOnline) {
    const unsentText = writes.length > 0 && `${writes.length} unsent`;
    return joinDetails("You're offline", unsentText, lastSyncText && `Synced ${lastSyncText}`);
  }
  const failedWrites = writes.filter((write) => write.status === "failed");
  if (failedWrites.some((write) => write.error?.kind === "conflict")) {
    return `${CONFLICT_TITLE} Tap to review.`;
  }
  if (failedWrites.length > 0) return `${formatCount(failedWrites.length, "change")} not synced`;
  // A first attempt usually ends within a moment, and a banner for it would only flicker.
  const isDelayed = writes.some((write) => write.attempts > 0);
  return isDelayed ? `${formatCount(writes.length, "change")} waiting to sync` : null;
}

/** Says why `write` has not reached the server and what happens next. */
export function describeWriteStatus(
  write: PendingWrite,
  writes: PendingWrite[],
  { isOnline, timeZone }: { isOnline: boolean; timeZone: string },
): string {
  const { status, error, attempts } = write;
  if (status === "sending") return "Sending…";
  if (status === "failed" && error) {
    if (error.kind === "conflict" && write.description.review)
      return `${CONFLICT_TITLE} Choose what to keep.`;
    if (attempts >= MAX_ATTEMPTS) return `Stopped after ${attempts} tries. ${error.title}`;
    return [...new Set([error.title, ...Object.values(error.fieldErrors)])].join(" ");
  }
  const [prerequisite] = findPrerequisites(write, writes);
  if (prerequisite) return `Will be sent after “${prerequisite.description.title}”.`;
  if (!isOnline) return "Will be sent when you're back online.";
  if (!error || write.nextAttemptAt === 0) return "Will be sent in a moment.";
  const nextAttemptTime = formatTime(new Date(write.nextAttemptAt), timeZone);
  return `Couldn't be sent yet. Next try at ${nextAttemptTime}.`;
}

export function getSignOutMessage(unsentCount: number): string {
  if (unsentCount === 0) return "You'll need a connection and your password to sign in again.";
  const subject = formatCount(unsentCount, "change hasn't", "changes haven't");
  return `${subject} reached the server. Unsent changes stay on this phone and are sent only when you sign in here again.`;
}
