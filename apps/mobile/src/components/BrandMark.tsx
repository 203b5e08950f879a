import { Image } from "expo-image";
import type { ReactElement } from "react";

const appIcon = require("../../assets/icon.png");

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Image
      source={appIcon}
      accessibilityLabel="Semestra"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
