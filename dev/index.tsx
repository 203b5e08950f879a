import "@expo/metro-runtime";
// Gives Expo Go, where MMKV cannot load, the `localStorage` that the browser has.
import "expo-sqlite/localStorage/install";
import { registerRootComponent } from "expo";

import { App } from "@/App";

import { createDevServices } from "./createDevServices";
import { installBrowserShims } from "./fakes/browserShims";

installBrowserShims();
const services = createDevServices();

registerRootComponent(() => <App services={services} />);
