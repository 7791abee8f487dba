import { ProtocolError } from '@vault/protocol';
import {
  CamelCasePlugin,
  type Expression,
  type Insertable,
  Kysely,
  PostgresDialect,
  type QueryResult,
  type RawBuilder,
  type UnknownRow,
  sql,
  type SqlBool,
} from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Tables } from './tables';

/** The pool or a transaction. */
export type Database = Kysely<Tables>;

const LOCK_TIMEOUT_MS = 2_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const LOCK_RETRY_COUNT = 3;
/** lock_not_available, deadlock_detected, serialization_failure. */
const RETRYABLE_SQL_STATES = ['55P03', '40P01', '40001'];
const UNIQUE_VIOLATION_SQL_STATE = '23505';
/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 2_000;

/** Runs a named statement, which each connection plans only once. For the few queries that every sync makes. */
export type PreparedQuery = <Row>(name: string, query: RawBuilder<Row>) => Promise<QueryResult<Row>>;

export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): { db: Database; runPrepared: PreparedQuery } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    lock_timeout: LOCK_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled "error" event ends the process. The pool emits it for idle clients; a checked-out client emits its own.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [camelCase] });

  async function runPrepared<Row>(name: string, query: RawBuilder<Row>): Promise<QueryResult<Row>> {
    const { sql: text, parameters, queryId } = query.compile(db);
    const { rows } = await pool.query<UnknownRow>({ name, text, values: [...parameters] });
    return (await camelCase.transformResult({ queryId, result: { rows } })) as QueryResult<Row>;
  }
  return { db, runPrepared };
}

function hasSqlState(error: unknown, ...states: string[]): boolean {
  return error instanceof pg.DatabaseError && states.includes(error.code ?? '');
}

/** Retries with exponential backoff after a lock timeout, so `run` must have no effect outside the database. */
export async function runTransaction<Result>(
  db: Database,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await pRetry(() => db.transaction().execute(run), {
      retries: LOCK_RETRY_COUNT,
      minTimeout: 50,
      randomize: true,
      shouldRetry: ({ error }) => hasSqlState(error, ...RETRYABLE_SQL_STATES),
    });
  } catch (error) {
    if (hasSqlState(error, ...RETRYABLE_SQL_STATES))
      throw new ProtocolError('unavailable', 'Timed out waiting for a database lock');
    if (hasSqlState(error, UNIQUE_VIOLATION_SQL_STATE))
      throw new ProtocolError('forbidden', 'An id in the request is already in use');
    throw error;
  }
}

/** Unlike `in`, `= any` takes one parameter and accepts an empty list. */
export function isAnyOf(column: string, values: readonly string[]): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  { ignoreDuplicates = false } = {},
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const insert = db.insertInto(table).values(rows.slice(start, start + ROWS_PER_INSERT));
    await (ignoreDuplicates ? insert.onConflict((conflict) => conflict.doNothing()) : insert).execute();
  }
}
