import type { Database as SqlJsDatabase, InitSqlJsStatic } from "sql.js";

import type { Database, DatabaseService, SqlValue } from "@/device/database";

// This build embeds its WebAssembly and loads no file, so it runs under every Jest preset.
const initSqlJs: InitSqlJsStatic = require("sql.js/dist/sql-wasm-inline.js");

function wrapConnection(connection: SqlJsDatabase): Database {
  return {
    async execAsync(sql) {
      connection.exec(sql);
    },
    async runAsync(sql, params) {
      connection.run(sql, params);
      const [result] = connection.exec("SELECT last_insert_rowid()");
      return { lastInsertRowId: Number(result?.values[0]?.[0]) };
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const statement = connection.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      connection.exec("BEGIN");
      try {
        await task();
        connection.exec("COMMIT");
      } catch (error) {
        connection.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

/** Real SQLite in memory. Every `open` returns the same database, as a file on a phone would. */
export function createInMemoryDatabase(): DatabaseService {
  const database = initSqlJs().then((sqlJs) => wrapConnection(new sqlJs.Database()));
  return { open: () => database };
}
