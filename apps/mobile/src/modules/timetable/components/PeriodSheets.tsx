import { type ReactElement, useState } from "react";

import type { SyncedPeriod } from "../model/pendingPeriods";
import { CancelPeriodSheet } from "./CancelPeriodSheet";
import { ChangePeriodSheet } from "./ChangePeriodSheet";
import { PeriodDetailSheet } from "./PeriodDetailSheet";

interface PeriodSheetsProps {
  period: SyncedPeriod;
  onShowDate: (date: string) => void;
  onClose: () => void;
}

/** A period's details, and the forms that they lead to. */
export function PeriodSheets({ period, onShowDate, onClose }: PeriodSheetsProps): ReactElement {
  const [form, setForm] = useState<"change" | "cancel">();
  if (form === "change") return <ChangePeriodSheet period={period} onClose={onClose} />;
  if (form === "cancel") return <CancelPeriodSheet period={period} onClose={onClose} />;
  return (
    <PeriodDetailSheet
      period={period}
      onChange={() => setForm("change")}
      onCancel={() => setForm("cancel")}
      onShowDate={onShowDate}
      onClose={onClose}
    />
  );
}
