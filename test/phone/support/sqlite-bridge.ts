import initSqlJs, { type Database } from 'sql.js';

/** Android's SQLiteCursor throws for a row that does not fit into its window. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

const sqlJs = initSqlJs();

/** The native module queues calls until the schema has been set up, which this promise models. */
let database: Promise<Database>;
let resolveDatabase: (database: Database) => void;
let storedVersion: number;

async function selectRows(sql: string, parameters: unknown[]): Promise<object[]> {
  const [{ columns = [], values = [] } = {}] = (await database).exec(sql, parameters);
  return values.map((row) => {
    if (row.join('').length > CURSOR_WINDOW_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return Object.fromEntries(columns.map((column, index) => [column, row[index]]));
  });
}

/** The native half of WatermelonDB's SQLite adapter, on a real SQLite. The database outlives a restart of the app. */
export const sqliteBridge = {
  async initialize(_tag: number, _name: string, schemaVersion: number) {
    return { code: storedVersion === schemaVersion ? 'ok' : 'schema_needed' };
  },
  async setUpWithSchema(_tag: number, _name: string, schema: string, schemaVersion: number) {
    storedVersion = schemaVersion;
    resolveDatabase(new (await sqlJs).Database().run(schema));
  },
  query: (_tag: number, _table: string, sql: string, parameters: unknown[]) => selectRows(sql, parameters),
  unsafeQueryRaw: (_tag: number, sql: string, parameters: unknown[]) => selectRows(sql, parameters),
  async batch(_tag: number, operations: [cacheMode: number, table: string, sql: string, rows: unknown[][]][]) {
    const connection = await database;
    for (const [, , sql, rows] of operations) for (const parameters of rows) connection.run(sql, parameters);
  },
  deleteDatabase(): void {
    storedVersion = 0;
    database = new Promise((resolve) => (resolveDatabase = resolve));
  },
};
