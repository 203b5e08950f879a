import { useEffect } from "react";

import { useApiQuery } from "@/api/queries";
import { useSessionStore } from "@/api/stores";

/** Applies changes of the user's name and role, and of the tenant's settings, to the session. */
export function ProfileRefresher(): null {
  const updateProfile = useSessionStore((state) => state.updateProfile);
  const query = useApiQuery("/me", {}, { refetchOnMount: "always" });
  // A response restored from the offline cache may be older than the session's own copy.
  const profile = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;

  useEffect(() => {
    if (profile) updateProfile(profile);
  }, [profile, updateProfile]);

  return null;
}
