import type { ReactElement } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import type { Appearance } from "@/theme/ThemeProvider";

import { useAppearance } from "./AppearanceProvider";

const OPTIONS: { value: Appearance; label: string }[] = [
  { value: "system", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceControl(): ReactElement {
  const { appearance, changeAppearance } = useAppearance();
  return (
    <SegmentedControl
      label="Appearance"
      options={OPTIONS}
      value={appearance}
      onChange={changeAppearance}
    />
  );
}
