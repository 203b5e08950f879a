import { router, usePathname } from "expo-router";

import type { Notice } from "@/api/schema";
import { showToast } from "@/components/toast";
import { useWrite } from "@/sync/useWrite";

import { buildMarkReadWrite } from "../model/noticeWrites";
import { getNoticeHref } from "../model/targets";

/** Returns the function that marks a notice as read and opens its target. */
export function useOpenNotice(): (notice: Notice) => void {
  const write = useWrite();
  const isOnNoticesScreen = usePathname() === "/notices";

  return (notice) => {
    if (!notice.read) {
      void write(buildMarkReadWrite(notice), { isSilent: true, handledCodes: ["not_found"] });
    }
    const href = getNoticeHref(notice);
    if (href === null) {
      showToast("No longer available", "info");
    } else if (notice.targetType === "announcement" && isOnNoticesScreen) {
      router.setParams({ announcementId: notice.targetId });
    } else if (notice.targetType === "timetable" && router.canDismiss()) {
      // The timetable is a tab, and navigating to it from above would stack a second tab bar.
      router.dismissTo(href);
    } else {
      router.navigate(href);
    }
  };
}
