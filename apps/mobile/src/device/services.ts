import { createContext, useContext, type ComponentType } from "react";

import type { Clock } from "./clock";
import type { DatabaseService } from "./database";
import type { DateTimePickerProps } from "./dateTimePicker";
import type { DocumentPicker } from "./documentPicker";
import type { Fetch } from "./fetch";
import type { FileSharing } from "./fileSharing";
import type { FileStore } from "./fileStore";
import type { Haptics } from "./haptics";
import type { NetworkService } from "./network";
import type { SystemNotifications } from "./notifications";
import type { PhotoPicker } from "./photoPicker";
import type { PushAccount, PushService } from "./push";
import type { Scanner } from "./scanner";
import type { KeyValueStore, SecureStore } from "./storage";
import type { TextSharing } from "./textSharing";

/** Everything that the app takes from the device. Each entry point supplies its own set. */
export interface Services {
  /** Files that the system may delete when storage is low. */
  cacheFiles: FileStore;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  createPushService(account: PushAccount): PushService;
  database: DatabaseService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Base URL of the server that lists the institutions. */
  directoryUrl: string;
  /** Files that stay until the app deletes them. */
  documentFiles: FileStore;
  fetch: Fetch;
  fileSharing: FileSharing;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  network: NetworkService;
  notifications: SystemNotifications;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  photoPicker: PhotoPicker;
  scanner: Scanner;
  secureStore: SecureStore;
  textSharing: TextSharing;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices must be called inside ServicesProvider");
  return services;
}
