import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { Notice } from "@/api/schema";
import { showToast } from "@/components/toast";
import type { NoticeDelivery } from "@/device/push";
import { useServices } from "@/device/services";

import { useOpenNotice } from "../hooks/useOpenNotice";
import { usePushService } from "../hooks/usePushService";
import { listAffectedPaths } from "../model/targets";

/** Notices that arrive within this time share one refresh and one toast. */
const BATCH_DELAY_MS = 100;

type DeliveredNotice = Notice & NoticeDelivery;

/** Refreshes the screens that a new notice affects, shows its toast and opens tapped notifications. */
export function NoticeReceiver(): null {
  const queryClient = useQueryClient();
  const { notifications } = useServices();
  const { pushService, token } = usePushService();
  const openNotice = useOpenNotice();

  const refreshQueries = (notices: Notice[]): void => {
    for (const path of listAffectedPaths(notices)) {
      void queryClient.invalidateQueries({ queryKey: [path] });
    }
  };

  const presentBatch = useEffectEvent((batch: DeliveredNotice[]) => {
    refreshQueries(batch);
    const newNotices = batch.filter((notice) => !notice.read && !notice.isBacklog);
    const [notice] = newNotices;
    if (newNotices.length > 1) {
      showToast(`${newNotices.length} new notices`, "notice", () => router.navigate("/notices"));
    } else if (notice) {
      showToast(notice.title, "notice", () => openNotice(notice));
    }
  });

  const openTappedNotice = useEffectEvent((notice: Notice) => {
    refreshQueries([notice]);
    openNotice(notice);
  });

  useEffect(() => {
    const batch: DeliveredNotice[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = pushService.onNotice((notice, delivery) => {
      batch.push({ ...notice, ...delivery });
      if (batch.length > 1) return;
      timer = setTimeout(() => presentBatch(batch.splice(0)), BATCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [pushService]);

  useEffect(() => {
    if (token === null) return undefined;
    return notifications.onTap((notification) => {
      // Another token belongs to an account that has signed out.
      if (notification.token === token) openTappedNotice(notification.notice);
    });
  }, [notifications, token]);

  return null;
}
