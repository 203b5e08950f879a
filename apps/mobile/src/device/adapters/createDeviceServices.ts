import { randomUUID } from "expo-crypto";

import type { Services } from "../services";
import { systemClock } from "./clock";
import { sqliteDatabase } from "./database";
import { systemFetch } from "./fetch";
import { deviceHaptics } from "./haptics";
import { createDeviceKeyValueStore } from "./keyValueStore";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { netInfoNetwork } from "./network";
import { deviceSecureStore } from "./secureStore";
import { deviceTextSharing } from "./textSharing";

export function createDeviceServices(directoryUrl: string): Services {
  return {
    clock: systemClock,
    createId: randomUUID,
    database: sqliteDatabase,
    DateTimePicker: NativeDateTimePicker,
    directoryUrl,
    fetch: systemFetch,
    haptics: deviceHaptics,
    keyValueStore: createDeviceKeyValueStore(),
    network: netInfoNetwork,
    secureStore: deviceSecureStore,
    textSharing: deviceTextSharing,
  };
}
