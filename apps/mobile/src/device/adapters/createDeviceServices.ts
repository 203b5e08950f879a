import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";

import type { Services } from "../services";
import { systemClock } from "./clock";
import { sqliteDatabase } from "./database";
import { deviceDocumentPicker } from "./documentPicker";
import { systemFetch } from "./fetch";
import { deviceFileSharing } from "./fileSharing";
import { createDeviceFileStore } from "./fileStore";
import { deviceHaptics } from "./haptics";
import { createDeviceKeyValueStore } from "./keyValueStore";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { netInfoNetwork } from "./network";
import { deviceNotifications } from "./notifications";
import { devicePhotoPicker } from "./photoPicker";
import { createSocketPushService } from "./push/socketPushService";
import { deviceScanner } from "./scanner";
import { deviceSecureStore } from "./secureStore";
import { deviceTextSharing } from "./textSharing";

export function createDeviceServices(directoryUrl: string): Services {
  const services: Services = {
    cacheFiles: createDeviceFileStore("cache"),
    clock: systemClock,
    createId: randomUUID,
    createPushService: (account) => createSocketPushService(account, services),
    database: sqliteDatabase,
    DateTimePicker: NativeDateTimePicker,
    directoryUrl,
    documentFiles: createDeviceFileStore("document"),
    fetch: systemFetch,
    fileSharing: deviceFileSharing,
    documentPicker: deviceDocumentPicker,
    haptics: deviceHaptics,
    keyValueStore: createDeviceKeyValueStore(),
    network: netInfoNetwork,
    notifications: deviceNotifications,
    openSettings,
    photoPicker: devicePhotoPicker,
    scanner: deviceScanner,
    secureStore: deviceSecureStore,
    textSharing: deviceTextSharing,
  };
  return services;
}
