import { getMember, type Grant } from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext } from '../context';
import { type Database, insertRows, isAnyOf } from '../database/connection';
import { changeFamily, type FamilyChange } from '../family/change';
import { enqueueAlerts } from '../notifications/jobs';
import { listRecordsWithChildren, refreshAccess } from './access';

/** Replaces the holds of each grant's record. A released hold stays released while the grant keeps it. */
export async function replaceHolds({ db, now }: FamilyChange, grants: readonly Grant[]): Promise<void> {
  const previous = await db
    .deleteFrom('holds')
    .where(
      isAnyOf(
        'recordId',
        grants.map(({ recordId }) => recordId),
      ),
    )
    .returningAll()
    .execute();
  const releasedKeys = new Set(
    previous.filter(({ isReleased }) => isReleased).map((hold) => `${hold.recordId}/${hold.holdId}/${hold.memberId}`),
  );
  const rows = grants.flatMap(({ recordId, authorId, sharing }) =>
    sharing.holds.map(({ id: holdId, memberId, releaseAt }) => ({
      recordId,
      holdId,
      memberId,
      ownerId: authorId,
      releaseAt: releaseAt === null ? null : new Date(releaseAt),
      isReleased:
        releasedKeys.has(`${recordId}/${holdId}/${memberId}`) && (releaseAt === null || releaseAt <= now.getTime()),
    })),
  );
  await insertRows(db, 'holds', rows, { ignoreDuplicates: true });
}

export interface UndatedHold {
  holdId: string;
  ownerId: string;
  memberId: string;
}

/** `hasHeldKey` is true if the recipient has a wrap for every head of the record and of its children. */
export function listHeldRecords(db: Database, hold: UndatedHold) {
  return db
    .selectFrom('holds')
    .innerJoin('records', 'records.id', 'holds.recordId')
    .select([
      'id',
      'side',
      sql<boolean>`not exists (
        select from records parts
        join revisions on revisions.record_id = parts.id and is_head and revisions.ciphertext is not null
        where parts.root_id = records.id
          and not exists (select from wraps where revision_hash = revisions.hash and recipient_id = holds.member_id))`.as(
        'hasHeldKey',
      ),
    ])
    .where((eb) => eb.and(hold))
    .where('releaseAt', 'is', null)
    .execute();
}

/** Releases an undated hold on every record of `ownerId` that carries it, or only on `recordId`. */
export async function releaseHold(change: FamilyChange, hold: UndatedHold & { recordId?: string }): Promise<void> {
  const rows = await change.db
    .updateTable('holds')
    .set({ isReleased: true })
    .where((eb) => eb.and(hold))
    .where('releaseAt', 'is', null)
    .returning('recordId')
    .execute();
  const recordIds = rows.map(({ recordId }) => recordId);
  await refreshAccess(change, await listRecordsWithChildren(change.db, recordIds));
}

/** Releases every dated hold whose time has come, and alerts its recipient. */
export async function releaseDueHolds(context: ServerContext): Promise<void> {
  const families = await context.db
    .selectFrom('holds')
    .innerJoin('members', 'members.id', 'holds.memberId')
    .select('familyId')
    .distinct()
    .where('isReleased', '=', false)
    .where('releaseAt', '<=', getNow(context))
    .execute();
  for (const { familyId } of families) {
    await changeFamily(context, familyId, async (change) => {
      const { db, family, now } = change;
      const released = await db
        .updateTable('holds')
        .set({ isReleased: true })
        .where('isReleased', '=', false)
        .where('releaseAt', '<=', now)
        .where(
          isAnyOf(
            'memberId',
            family.members.map(({ id }) => id),
          ),
        )
        .returning(['recordId', 'memberId'])
        .execute();
      await refreshAccess(
        change,
        await listRecordsWithChildren(
          db,
          released.map(({ recordId }) => recordId),
        ),
      );
      for (const { recordId, memberId } of released) {
        if (getMember(family, memberId).departedAt === undefined)
          await enqueueAlerts(db, { memberIds: [memberId], reference: recordId, dueAt: now });
      }
    });
  }
}
