import { assertRule, type FamilyState } from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext } from '../context';
import { type Database, runTransaction } from '../database/connection';
import { createCursor } from './cursor';
import { readFamily } from './log';

export const CHANGE_CHANNEL = 'family_changed';

/** One write transaction. It holds the family's row lock, so change numbers are in commit order. */
export interface FamilyChange {
  readonly db: Database;
  readonly changeNumber: number;
  readonly now: Date;
  /** Replaced when log entries are appended. */
  family: FamilyState;
  /** Set to false when nothing was written, so that a rejected push does not trigger another sync. */
  shouldNotify: boolean;
}

/** Runs `apply` in a transaction, then tells the family's connected devices to pull. */
export function changeFamily<Result>(
  context: ServerContext,
  familyId: string,
  apply: (change: FamilyChange) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, (db) => changeFamilyInTransaction(context, db, familyId, apply));
}

export async function changeFamilyInTransaction<Result>(
  context: ServerContext,
  db: Database,
  familyId: string,
  apply: (change: FamilyChange) => Promise<Result>,
): Promise<Result> {
  const row = await db
    .updateTable('families')
    .set((eb) => ({ changeNumber: eb('changeNumber', '+', 1) }))
    .where('id', '=', familyId)
    .returning('changeNumber')
    .executeTakeFirst();
  assertRule(row, 'not-found', `Family ${familyId} does not exist`);
  const { changeNumber } = row;
  await db
    .insertInto('familyChanges')
    .values({ familyId, ...createCursor(context, familyId, changeNumber) })
    .execute();

  const change: FamilyChange = {
    db,
    changeNumber,
    now: getNow(context),
    family: await readFamily(db, familyId),
    shouldNotify: true,
  };
  const result = await apply(change);
  if (change.shouldNotify) await sql`select pg_notify(${CHANGE_CHANNEL}, ${familyId})`.execute(db);
  return result;
}
