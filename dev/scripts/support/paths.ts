import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/server");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const E2E_DIRECTORY = path.join(ROOT_DIRECTORY, "e2e");
