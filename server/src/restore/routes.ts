import {
  assertRule,
  DAY_MS,
  getCurrentGeneration,
  getMember,
  logEntrySchema,
  parseSignedBody,
  restoreAccountRoute,
  restoreRecordsRoute,
  type RestoreRequest,
} from '@vault/protocol';
import { assertEntriesAreNotEarly } from '../accounts/account-change';
import { assertAccountIsNotDeleted } from '../accounts/deletion';
import { markAccountChanged } from '../accounts/devices';
import { emitEvent, type ServerContext, type Subject } from '../context';
import { type Database, runTransaction } from '../database/connection';
import { appendLogEntries } from '../family/append';
import { changeFamily, changeFamilyInTransaction, type FamilyChange } from '../family/change';
import { isCursorAuthentic } from '../family/cursor';
import { applyWrites } from '../records/apply-writes';
import { type AccountBackup, openAccountBackup } from './account-backup';
import { canRestore } from './permission';

const RESTORE_WINDOW_MS = DAY_MS;

async function restoreAccount(context: ServerContext, request: RestoreRequest): Promise<void> {
  const backup = await openAccountBackup(context, request.backup);
  const { familyId, memberId, deviceId } = backup;
  const { cursor, logEntries } = request;
  assertRule(
    logEntries[0] && isCursorAuthentic(context, familyId, cursor),
    'forbidden',
    'The cursor was not issued by this server',
  );
  const firstEntry = parseSignedBody(logEntrySchema, logEntries[0]);

  await runTransaction(context.db, async (db) => {
    const familyRow = { id: familyId, founderId: firstEntry.authorId, createdAt: new Date(firstEntry.time) };
    await db
      .insertInto('families')
      .values(familyRow)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await changeFamilyInTransaction(context, db, familyId, async (change) => {
      await assertAccountIsNotDeleted(db, memberId);
      const isFirstReport = await recordLostCursor(db, familyId, cursor);
      const previousFamily = change.family;
      const entries = await appendLogEntries(context, change, logEntries.slice(previousFamily.entries.length));
      await assertEntriesAreNotEarly(change, previousFamily, entries);
      await restoreCredentials(change, backup);
      await restoreDevices(change, backup);
      const canRestoreUntil = new Date(change.now.getTime() + RESTORE_WINDOW_MS);
      const device = await db
        .updateTable('devices')
        .set({ canRestoreUntil })
        .where('id', '=', deviceId)
        .returning('status')
        .executeTakeFirst();
      assertRule(device?.status === 'active', 'device-revoked', `Device ${deviceId} is revoked`);
      await markAccountChanged(change, memberId);
      if (isFirstReport) await emitEvent(context, change, { type: 'database-restored' });
    });
  });
}

/** Fails unless the database really lacks the change. Returns whether this is the first report of it. */
async function recordLostCursor(db: Database, familyId: string, cursor: RestoreRequest['cursor']): Promise<boolean> {
  const row = await db
    .selectFrom('familyChanges')
    .select('isLost')
    .where((eb) => eb.and({ familyId, ...cursor }))
    .executeTakeFirst();
  assertRule(row?.isLost !== false, 'forbidden', `The database has not lost change ${cursor.changeNumber}`);
  if (!row)
    await db
      .insertInto('familyChanges')
      .values({ familyId, ...cursor, isLost: true })
      .execute();
  return !row;
}

async function restoreCredentials({ db, family }: FamilyChange, backup: AccountBackup): Promise<void> {
  const member = getMember(family, backup.memberId);
  for (const row of backup.credentials) {
    if (row.generation !== getCurrentGeneration(member) || !member.credentials.some(({ id }) => id === row.id))
      continue;
    const { generation, vaultEnvelope, loginsEnvelope } = row;
    await db
      .insertInto('credentials')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ generation, vaultEnvelope, loginsEnvelope })
          .where('credentials.memberId', '=', member.id),
      )
      .execute();
  }
}

/** Adds lost devices and repeats lost revocations. It never reactivates a device. */
async function restoreDevices({ db, now }: FamilyChange, { memberId, devices }: AccountBackup): Promise<void> {
  await db
    .insertInto('devices')
    .values(devices.map((device) => ({ ...device, memberId, createdAt: now, lastActiveAt: now })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ status: 'revoked' })
        .where('excluded.status', '=', 'revoked')
        .where('devices.memberId', '=', memberId),
    )
    .execute();
}

export const restoreSubject: Subject = {
  registerRoutes(router, context) {
    router.addRoute(restoreAccountRoute, async (request) => {
      await restoreAccount(context, request);
      return {};
    });

    router.addRoute(restoreRecordsRoute, async (batch, caller) => {
      assertRule(
        await canRestore(context, caller),
        'forbidden',
        `Device ${caller.deviceId} has not reported a lost change`,
      );
      const writer = { memberId: caller.memberId, isRestoring: true };
      return {
        rejections: await changeFamily(context, caller.familyId, (change) =>
          applyWrites(context, change, writer, batch),
        ),
      };
    });
  },
};
