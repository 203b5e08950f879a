import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createDeviceServices } from "@/device/adapters/createDeviceServices";
import { definePollingTask } from "@/device/adapters/notifications";
import { pollNotices } from "@/device/adapters/push/pollNotices";

const directoryUrl = process.env.EXPO_PUBLIC_DIRECTORY_URL;
if (!directoryUrl) throw new Error("EXPO_PUBLIC_DIRECTORY_URL must be set when the app is built");

const services = createDeviceServices(directoryUrl);

definePollingTask(() => pollNotices(services));
registerRootComponent(() => <App services={services} />);
