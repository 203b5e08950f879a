import { randomUUID } from "expo-crypto";

import type { Services } from "../services";
import { systemClock } from "./clock";
import { sqliteDatabase } from "./database";
import { systemFetch } from "./fetch";
import { createDeviceFileStore } from "./fileStore";
import { deviceHaptics } from "./haptics";
import { createDeviceKeyValueStore } from "./keyValueStore";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { netInfoNetwork } from "./network";
import { devicePhotoPicker } from "./photoPicker";
import { deviceSecureStore } from "./secureStore";
import { deviceTextSharing } from "./textSharing";

export function createDeviceServices(directoryUrl: string): Services {
  return {
    cacheFiles: createDeviceFileStore("cache"),
    clock: systemClock,
    createId: randomUUID,
    database: sqliteDatabase,
    DateTimePicker: NativeDateTimePicker,
    directoryUrl,
    documentFiles: createDeviceFileStore("document"),
    fetch: systemFetch,
    haptics: deviceHaptics,
    keyValueStore: createDeviceKeyValueStore(),
    network: netInfoNetwork,
    photoPicker: devicePhotoPicker,
    secureStore: deviceSecureStore,
    textSharing: deviceTextSharing,
  };
}
