import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where `psql` looks for the server's socket on Linux and on macOS. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_SQL_STATE = '42P04';

/** The address of database `name` on the server in `DATABASE_URL` or, without it, on the one that `psql` would reach. */
function getDatabaseUrl(name: string): string {
  const environment: NodeJS.Dict<string> = process.env;
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = environment;
  const host =
    PGHOST ?? SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${PGPORT}`)) ?? 'localhost';
  const url = new URL(DATABASE_URL ?? `postgresql://?${new URLSearchParams({ host, user: PGUSER }).toString()}`);
  url.pathname = `/${name}`;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === DUPLICATE_DATABASE_SQL_STATE) return;
    const advice = 'set DATABASE_URL to postgresql://USER:PASSWORD@HOST:5432 for a role that may create databases';
    throw new Error(`Cannot use PostgreSQL (${message || String(code)}): start it, or ${advice}.`, { cause: error });
  } finally {
    await client.end();
  }
}

export function checkDatabaseAccess(): Promise<void> {
  return runAdminStatement('select 1');
}

/** Creates database `name` unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await runAdminStatement(`create database ${pg.escapeIdentifier(name)}`);
  return getDatabaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return runAdminStatement(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
