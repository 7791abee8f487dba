import { appSchema, Database, type DatabaseAdapter, Model, Q, tableSchema } from '@nozbe/watermelondb';
import type { DeviceStore, StoreTable, StoreWrite } from '@vault/core';

const TABLE_NAME = 'entries';

/** One table holds every `StoreTable`. The values are opaque, so there is nothing to index but the table's name. */
export const WATERMELON_SCHEMA = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: TABLE_NAME,
      columns: [
        { name: 'store_table', type: 'string', isIndexed: true },
        { name: 'content', type: 'string' },
      ],
    }),
  ],
});

class Entry extends Model {
  static override table = TABLE_NAME;
}

function formatId(table: StoreTable, key: string): string {
  return `${table}.${key}`;
}

/** The device store on any WatermelonDB adapter: SQLite on a phone, LokiJS in a browser. */
export function createWatermelonStore(adapter: DatabaseAdapter): DeviceStore {
  const database = new Database({ adapter, modelClasses: [Entry] });
  const entries = database.get<Entry>(TABLE_NAME);

  async function readMatchingRows(table: StoreTable, condition: Q.Where): Promise<Map<string, string>> {
    // Raw rows bypass the model cache, which would keep every row that was ever read in memory.
    const rows = (await entries.query(condition).unsafeFetchRaw()) as { id: string; content: string }[];
    return new Map(rows.map(({ id, content }) => [id.slice(formatId(table, '').length), content]));
  }

  async function applyWrites(writes: readonly StoreWrite[]): Promise<void> {
    const ids = writes.map(({ table, key }) => formatId(table, key));
    const existing = new Map(
      (await entries.query(Q.where('id', Q.oneOf(ids))).fetch()).map((entry) => [entry.id, entry]),
    );
    const operations = writes.flatMap(({ table, key, value }) => {
      const id = formatId(table, key);
      const entry = existing.get(id);
      if (value === null) return entry?.prepareDestroyPermanently() ?? [];
      if (!entry) return entries.prepareCreateFromDirtyRaw({ id, store_table: table, content: value });
      return entry.prepareUpdate(() => entry._setRaw('content', value));
    });
    await database.batch(operations);
  }

  return {
    readRows: (table, keys) => readMatchingRows(table, Q.where('id', Q.oneOf(keys.map((key) => formatId(table, key))))),
    readTable: (table) => readMatchingRows(table, Q.where('store_table', table)),
    writeRows: (writes) => database.write(() => applyWrites(writes)),
    deleteAll: () => database.write(() => entries.query().destroyAllPermanently()),
  };
}
