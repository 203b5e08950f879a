import { useApi } from "@/api/account";
import { getData } from "@/api/client";
import { showToast } from "@/components/toast";

import { describeClashes } from "../model/slots";

/** Returns a function that warns when students of a saved slot have another class at its time. */
export function useWarnOfClashes(): (slotId: string) => Promise<void> {
  const api = useApi();
  return async (id) => {
    const request = api.GET("/timetable/{id}/student-clashes", { params: { path: { id } } });
    // The slot is saved either way, and its details repeat the warning.
    const page = await getData(request).catch(() => undefined);
    if (page?.items.length) showToast(`Saved. ${describeClashes(page.items)}`, "info");
  };
}
