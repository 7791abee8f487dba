import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DeviceStore, StoreTable, StoreWrite } from '@vault/core';

const TABLE_NAME = 'parts';

/** Android cannot read a row that exceeds its 2 MB cursor window, so a longer value is split over several rows. */
const MAX_PART_LENGTH = 500_000;

interface PartRow {
  id: string;
  store_table: StoreTable;
  /** The table and the key. All parts of one value share it. */
  path: string;
  part_index: number;
  content: string;
}

/** One table holds every `StoreTable`. The values are opaque, so only their location is indexed. */
const SCHEMA = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: TABLE_NAME,
      columns: [
        { name: 'store_table', type: 'string', isIndexed: true },
        { name: 'path', type: 'string', isIndexed: true },
        { name: 'part_index', type: 'number' },
        { name: 'content', type: 'string' },
      ],
    }),
  ],
});

class Part extends Model {
  static override table = TABLE_NAME;
}

function formatPath(table: StoreTable, key: string): string {
  return `${table}.${key}`;
}

function splitIntoRows({ table, key, value }: StoreWrite): PartRow[] {
  if (value === null) return [];
  const partCount = Math.max(1, Math.ceil(value.length / MAX_PART_LENGTH));
  return Array.from({ length: partCount }, (_, index) => ({
    id: `${formatPath(table, key)}.${index}`,
    store_table: table,
    path: formatPath(table, key),
    part_index: index,
    content: value.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH),
  }));
}

function joinRows(rows: readonly PartRow[]): Map<string, string> {
  const values = new Map<string, string>();
  for (const row of rows.toSorted((first, second) => first.part_index - second.part_index)) {
    const key = row.path.slice(formatPath(row.store_table, '').length);
    values.set(key, (values.get(key) ?? '') + row.content);
  }
  return values;
}

export function createPhoneStore(): DeviceStore {
  // WatermelonDB's JSI mode needs the legacy bridge on iOS, and manual linking on Android.
  const adapter = new SQLiteAdapter({ dbName: 'family-vault', schema: SCHEMA, jsi: false });
  const database = new Database({ adapter, modelClasses: [Part] });
  const parts = database.get<Part>(TABLE_NAME);

  async function readValues(condition: Q.Where): Promise<Map<string, string>> {
    // Raw rows bypass the model cache, which would keep every row that was ever read in memory.
    return joinRows((await parts.query(condition).unsafeFetchRaw()) as PartRow[]);
  }

  function replaceRows(conditions: Q.Where[], newRows: PartRow[]): Promise<void> {
    return database.write(async () => {
      const staleParts = new Map((await parts.query(...conditions).fetch()).map((part) => [part.id, part]));
      const operations: Part[] = [];
      for (const row of newRows) {
        const part = staleParts.get(row.id);
        staleParts.delete(row.id);
        operations.push(
          part?.prepareUpdate(() => part._setRaw('content', row.content)) ?? parts.prepareCreateFromDirtyRaw(row),
        );
      }
      for (const part of staleParts.values()) operations.push(part.prepareDestroyPermanently());
      await database.batch(operations);
    });
  }

  return {
    readRows: (table, keys) => readValues(Q.where('path', Q.oneOf(keys.map((key) => formatPath(table, key))))),
    readTable: (table) => readValues(Q.where('store_table', table)),
    writeRows(writes) {
      const paths = writes.map(({ table, key }) => formatPath(table, key));
      return replaceRows([Q.where('path', Q.oneOf(paths))], writes.flatMap(splitIntoRows));
    },
    deleteAll: () => replaceRows([], []),
  };
}
