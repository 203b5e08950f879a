import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import type { TextSharing } from "../textSharing";

export const deviceTextSharing: TextSharing = {
  copyText: async (text) => void (await setStringAsync(text)),
  shareText: async (message) => void (await Share.share({ message })),
};
