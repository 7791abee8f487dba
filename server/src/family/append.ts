import {
  assertRule,
  extendLog,
  type FamilyState,
  findMember,
  LIMITS,
  type LogEntry,
  type Signed,
} from '@vault/protocol';
import { emitEvent, type ServerContext } from '../context';
import { insertRows, isAnyOf } from '../database/connection';
import { grantEveryoneRecords, revokeSharedRecords } from '../records/access';
import type { FamilyChange } from './change';

/** Keeps one member from filling the log, which would block their own removal and every recovery. */
const MAX_ENTRIES_PER_MEMBER = 500;

function assertEntryCountsAreWithinLimit({ members, entries }: FamilyState): void {
  for (const { id } of members) {
    const entryCount = entries.filter(({ body }) => body.authorId === id).length;
    assertRule(entryCount <= MAX_ENTRIES_PER_MEMBER, 'too-large', `Member ${id} has ${entryCount} log entries`);
  }
}

/** Verifies and stores `entries`, and brings the tables that mirror the log up to date. Returns the parsed entries. */
export async function appendLogEntries(
  context: ServerContext,
  change: FamilyChange,
  entries: readonly Signed[],
): Promise<LogEntry[]> {
  const { db, changeNumber, family: previous } = change;
  assertRule(
    previous.entries.length + entries.length <= LIMITS.logEntries,
    'too-large',
    `A log has at most ${LIMITS.logEntries} entries`,
  );
  const family = await extendLog(context.verifier, previous, entries);
  assertEntryCountsAreWithinLimit(family);
  change.family = family;

  const added = family.entries.slice(previous.entries.length);
  await insertRows(
    db,
    'logEntries',
    added.map(({ signed, hash, body }) => ({ ...signed, hash, familyId: family.id, index: body.index, changeNumber })),
  );
  await db
    .deleteFrom('invites')
    .where('familyId', '=', family.id)
    .where((eb) =>
      eb.not(
        isAnyOf(
          'id',
          family.invites.map(({ id }) => id),
        ),
      ),
    )
    .execute();
  await applyMembershipChanges(context, change, previous);
  return added.map(({ body }) => body);
}

async function applyMembershipChanges(
  context: ServerContext,
  change: FamilyChange,
  previous: FamilyState,
): Promise<void> {
  const { db, changeNumber, family, now } = change;
  for (const { id: memberId, departedAt, credentials } of family.members) {
    const before = findMember(previous, memberId);
    if (!before) {
      await db
        .insertInto('members')
        .values({ id: memberId, familyId: family.id, lastActiveAt: now, accountChangeNumber: changeNumber })
        .execute();
      await grantEveryoneRecords(change, memberId);
    }
    for (const { id: credentialId } of before?.credentials ?? []) {
      if (credentials.some(({ id }) => id === credentialId)) continue;
      await emitEvent(context, change, { type: 'credential-retired', memberId, credentialId });
      await db.deleteFrom('credentials').where('id', '=', credentialId).where('memberId', '=', memberId).execute();
    }
    if (departedAt !== undefined && before?.departedAt === undefined) {
      await db.updateTable('members').set({ departedChangeNumber: changeNumber }).where('id', '=', memberId).execute();
      await revokeSharedRecords(change, memberId);
      await emitEvent(context, change, { type: 'member-departed', memberId });
    }
  }
}
