import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { DateField } from "@/components/form/DateField";
import { Sheet } from "@/components/Sheet";
import { useToday } from "@/time/hooks";

import { DATE_PRESETS, findPreset, getPresetRange, type DateRange } from "../model/reportFilter";

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const today = useToday();
  const [from, setFrom] = useState(range.from ?? "");
  const [to, setTo] = useState(range.to ?? today);
  const selectedPreset = findPreset(range, today);

  function applyRange(newRange: DateRange): void {
    onChange(newRange);
    onClose();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Dates"
      footer={<Button label="Apply" disabled={!from} onPress={() => applyRange({ from, to })} />}
    >
      <ChipGroup role="radiogroup" aria-label="Dates">
        <Chip
          kind="radio"
          label="All dates"
          selected={!range.from}
          onPress={() => applyRange({ from: undefined, to: undefined })}
        />
        {Object.values(DATE_PRESETS).map((preset) => (
          <Chip
            key={preset.label}
            kind="radio"
            label={preset.label}
            selected={preset === selectedPreset}
            onPress={() => applyRange(getPresetRange(preset, today))}
          />
        ))}
      </ChipGroup>
      <DateField label="From" value={from} onChange={setFrom} maximumDate={to} />
      <DateField label="To" value={to} onChange={setTo} minimumDate={from || undefined} />
    </Sheet>
  );
}
