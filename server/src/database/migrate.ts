import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './connection';
import { VAULT_SQL } from './migrations/0001-vault';
import { NOTIFICATIONS_SQL } from './migrations/0002-notifications';
import { APPROVALS_SQL } from './migrations/0003-approvals';
import { LEGACY_SQL } from './migrations/0004-legacy';

/** A released migration never changes; a schema change is a new entry. */
const MIGRATION_SQL = {
  '0001-vault': VAULT_SQL,
  '0002-notifications': NOTIFICATIONS_SQL,
  '0003-approvals': APPROVALS_SQL,
  '0004-legacy': LEGACY_SQL,
};

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Kysely holds an advisory lock while it migrates, so several processes may start at once. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SQL).map(([name, statements]) => [name, createMigration(statements)]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
