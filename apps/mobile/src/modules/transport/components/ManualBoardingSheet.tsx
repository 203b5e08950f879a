import { useState, type ReactElement } from "react";

import type { Bus, Rider } from "@/api/schema";
import { Button } from "@/components/Button";
import { TimeField } from "@/components/form/TimeField";
import { Sheet } from "@/components/Sheet";
import { useServices } from "@/device/services";
import { useWrite } from "@/sync/useWrite";
import { formatLongDate } from "@/time/format";
import { useNow } from "@/time/hooks";

import { buildManualBoardingWrite } from "../model/busWrites";
import { formatBusName } from "../model/routeLabels";

interface ManualBoardingSheetProps {
  bus: Bus;
  rider: Rider;
  date: string;
  onClose(): void;
}

export function ManualBoardingSheet({
  bus,
  rider,
  date,
  onClose,
}: ManualBoardingSheetProps): ReactElement {
  const { createId } = useServices();
  const write = useWrite();
  const now = useNow();
  const isToday = date === now.date;
  const [time, setTime] = useState(isToday ? now.time : "");
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isInFuture = isToday && time > now.time;

  async function addBoarding(): Promise<void> {
    setIsSubmitting(true);
    const fields = { bus, rider, date, time, timeZone: now.timeZone };
    const outcome = await write(buildManualBoardingWrite(createId(), fields), {
      successMessage: "Boarding added",
    });
    setIsSubmitting(false);
    if (outcome.status !== "rejected") onClose();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={rider.name}
      subtitle={`${formatBusName(bus.number)} · ${formatLongDate(date)}`}
      footer={
        <Button
          label="Add boarding"
          disabled={!time || isInFuture}
          loading={isSubmitting}
          onPress={() => void addBoarding()}
        />
      }
    >
      <TimeField
        label="Boarded at"
        value={time}
        onChange={setTime}
        hint="For a student who couldn't scan. The boarding is marked as manual."
        error={isInFuture ? "Choose a time that has passed." : undefined}
      />
    </Sheet>
  );
}
