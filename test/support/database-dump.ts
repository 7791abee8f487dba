import { waitUntil } from './wait';

/** Table names, each after the tables that it references. */
async function listTables(database) {
  const { rows } = await database.query(`
    select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%' order by oid`);
  return rows.map(({ relname }) => relname);
}

/** Every row of the database as JSON, by table. */
export async function dumpDatabase({ database }) {
  const dump = {};
  for (const table of await listTables(database)) {
    dump[table] = (await database.query(`select coalesce(json_agg(t), '[]') as rows from ${table} t`)).rows[0].rows;
  }
  return dump;
}

/** Replaces the database's contents with `dump`, as an operator restoring a backup would. */
export async function restoreDatabase({ database }, dump) {
  const connection = await database.connect();
  try {
    // The server keeps running, so waiting for its locks could deadlock.
    await waitUntil(() =>
      connection.query(`rollback; begin; lock table ${Object.keys(dump).join(', ')} in exclusive mode nowait`),
    );
    for (const table of Object.keys(dump).reverse()) await connection.query(`delete from ${table}`);
    for (const [table, rows] of Object.entries(dump)) {
      await connection.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
        JSON.stringify(rows),
      ]);
    }
    await connection.query('commit');
  } finally {
    connection.release();
  }
}
