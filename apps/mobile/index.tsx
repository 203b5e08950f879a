import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createDeviceServices } from "@/device/adapters/createDeviceServices";

const directoryUrl = process.env.EXPO_PUBLIC_DIRECTORY_URL;
if (!directoryUrl) throw new Error("EXPO_PUBLIC_DIRECTORY_URL must be set when the app is built");

const services = createDeviceServices(directoryUrl);

registerRootComponent(() => <App services={services} />);
