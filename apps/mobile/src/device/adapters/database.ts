import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseService } from "@/device/database";

export const sqliteDatabase: DatabaseService = {
  open: () => openDatabaseAsync("semestra.db"),
};
