import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Linking, Platform } from "react-native";

import { systemClock } from "@/device/adapters/clock";
import { sqliteDatabase } from "@/device/adapters/database";
import { deviceDocumentPicker } from "@/device/adapters/documentPicker";
import { systemFetch } from "@/device/adapters/fetch";
import { deviceFileSharing } from "@/device/adapters/fileSharing";
import { createDeviceFileStore } from "@/device/adapters/fileStore";
import { deviceHaptics } from "@/device/adapters/haptics";
import { NativeDateTimePicker } from "@/device/adapters/NativeDateTimePicker";
import { netInfoNetwork } from "@/device/adapters/network";
import { devicePhotoPicker } from "@/device/adapters/photoPicker";
import { createSocketPushService } from "@/device/adapters/push/socketPushService";
import { deviceScanner } from "@/device/adapters/scanner";
import { deviceSecureStore } from "@/device/adapters/secureStore";
import { deviceTextSharing } from "@/device/adapters/textSharing";
import type { Services } from "@/device/services";

import { BrowserDateTimePicker } from "./fakes/BrowserDateTimePicker";
import { browserDocumentPicker } from "./fakes/documentPicker";
import { browserFileSharing } from "./fakes/fileSharing";
import { createBrowserFileStore } from "./fakes/fileStore";
import { createFakeNotifications } from "./fakes/notifications";
import { createScriptedPushService } from "./fakes/push";
import { browserScanner } from "./fakes/scanner";
import { browserSecureStore } from "./fakes/secureStore";
import { showBrowserSettingsHint } from "./fakes/settings";
import { browserTextSharing } from "./fakes/textSharing";

const DIRECTORY_PORT = 4000;
const isBrowser = Platform.OS === "web";

/** Browser tests set `dev.directoryUrl`, and `npm run dev` sets the environment variable. */
function getDirectoryUrl(): string {
  const metroHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return (
    localStorage.getItem("dev.directoryUrl") ??
    process.env.EXPO_PUBLIC_DIRECTORY_URL ??
    `http://${metroHost}:${DIRECTORY_PORT}`
  );
}

/** The real adapters, with a fake wherever Expo Go or the browser lacks the native module. */
export function createDevServices(): Services {
  const createFileStore = isBrowser ? createBrowserFileStore : createDeviceFileStore;
  const services: Services = {
    cacheFiles: createFileStore("cache"),
    clock: systemClock,
    createId: randomUUID,
    createPushService: process.env.EXPO_PUBLIC_SCRIPTED_NOTICES
      ? createScriptedPushService
      : (account) => createSocketPushService(account, services),
    database: sqliteDatabase,
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
    directoryUrl: getDirectoryUrl(),
    documentFiles: createFileStore("document"),
    fetch: systemFetch,
    fileSharing: isBrowser ? browserFileSharing : deviceFileSharing,
    documentPicker: isBrowser ? browserDocumentPicker : deviceDocumentPicker,
    haptics: deviceHaptics,
    keyValueStore: localStorage,
    network: netInfoNetwork,
    notifications: createFakeNotifications(),
    openSettings: isBrowser ? showBrowserSettingsHint : () => Linking.openSettings(),
    photoPicker: devicePhotoPicker,
    scanner: isBrowser ? browserScanner : deviceScanner,
    secureStore: isBrowser ? browserSecureStore : deviceSecureStore,
    textSharing: isBrowser ? browserTextSharing : deviceTextSharing,
  };
  return services;
}
