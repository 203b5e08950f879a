import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAccount } from "@/api/account";
import { getErrorMessage } from "@/api/ApiError";
import { getData } from "@/api/client";
import { useSessionStore } from "@/api/stores";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { formatCount } from "@/components/formatCount";
import { showToast } from "@/components/toast";
import { useEraseCachedData } from "@/modules/sync/hooks/useEraseCachedData";
import { useAccountStorage } from "@/sync/useAccountStorage";

import { useEnterDisplayMode } from "../hooks/useEnterDisplayMode";
import { formatBusName } from "../model/routeLabels";

interface StartDisplayButtonProps {
  busId: string;
  busNumber: string;
}

/** Exchanges the admin's session for a token that reads only this bus's code. */
export function StartDisplayButton({ busId, busNumber }: StartDisplayButtonProps): ReactElement {
  const { api, tenant } = useAccount();
  const { queue } = useAccountStorage();
  const eraseCachedData = useEraseCachedData();
  const signOut = useSessionStore((state) => state.signOut);
  const enterDisplayMode = useEnterDisplayMode();

  const mutation = useMutation({
    async mutationFn() {
      const { displayToken } = await getData(
        api.POST("/buses/{id}/displays", { params: { path: { id: busId } } }),
      );
      await eraseCachedData();
      await enterDisplayMode({ apiBaseUrl: tenant.apiBaseUrl, busId, busNumber }, displayToken);
      await signOut();
    },
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });

  async function offerSyncReview(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Send your changes first",
      message: `This device holds ${formatCount(queue.writes.length, "change")} that the server doesn't have. A display can't send changes, so send or discard them first.`,
      confirmLabel: "Review changes",
    });
    if (isConfirmed) router.push("/sync");
  }

  async function confirmStart(): Promise<void> {
    if (queue.writes.length > 0) return offerSyncReview();
    const isConfirmed = await confirmAction({
      title: `Leave this device on ${formatBusName(busNumber)}?`,
      message:
        "You'll be signed out here. The device will show this bus's code and nothing else, even after a restart. You can revoke it from any other device.",
      confirmLabel: "Sign out and start",
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      label="Use this device on the bus"
      icon="tablet-portrait-outline"
      variant="secondary"
      loading={mutation.isPending}
      onPress={() => void confirmStart()}
    />
  );
}
