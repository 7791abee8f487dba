// Derives `record_access`, each member's change feed, from the latest grants, and keeps the wraps in step with it.
import { sql } from 'kysely';
import { type Database, insertRows, isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';

const latestGrantJoin = sql`
  cross join lateral (select * from grants where grants.record_id = records.root_id order by index desc limit 1) latest_grant`;

export async function listRecordsWithChildren(db: Database, rootIds: readonly string[]): Promise<string[]> {
  const rows = await db.selectFrom('records').select('id').where(isAnyOf('rootId', rootIds)).execute();
  return rows.map(({ id }) => id);
}

/** Puts `recordIds` in the feed of every active member who has access or has just lost it. */
export async function refreshAccess(change: FamilyChange, recordIds: readonly string[]): Promise<void> {
  const { db, changeNumber } = change;
  await sql`
    insert into record_access (record_id, member_id, state, change_number, state_change_number)
    select records.id, members.id, computed.state, ${changeNumber}, ${changeNumber}
    from records ${latestGrantJoin}
    join members on members.family_id = records.family_id and members.departed_change_number is null
    cross join lateral (
      select case
        when latest_grant.is_everyone or members.id = any(latest_grant.reader_ids) or bool_or(is_released) then 'readable'
        when count(*) > 0 then 'held'
        else 'revoked'
      end as state
      from holds where holds.record_id = records.root_id and holds.member_id = members.id
    ) computed
    where records.id = any(${recordIds})
      and not (records.is_purged and not exists (select from revisions where record_id = records.id))
      and (computed.state <> 'revoked' or exists (
        select from record_access where record_id = records.id and member_id = members.id and state <> 'revoked'))
    on conflict (record_id, member_id) do update set
      state = excluded.state,
      change_number = excluded.change_number,
      state_change_number = case when record_access.state = excluded.state
        then record_access.state_change_number else excluded.change_number end`.execute(db);
  await deleteUnauthorizedWraps(db, recordIds);
  await refreshMissingWraps(db, recordIds);
}

/** A held recipient keeps wraps for the heads only, so that a release does not reveal earlier drafts. */
async function deleteUnauthorizedWraps(db: Database, recordIds: readonly string[]): Promise<void> {
  await sql`
    delete from wraps using revisions, record_access
    where record_access.record_id = any(${recordIds})
      and revisions.record_id = record_access.record_id
      and wraps.revision_hash = revisions.hash and wraps.recipient_id = record_access.member_id
      and (record_access.state = 'revoked' or (record_access.state = 'held' and not revisions.is_head))`.execute(db);
}

async function refreshMissingWraps(db: Database, recordIds: readonly string[]): Promise<void> {
  await db.deleteFrom('missingWraps').where(isAnyOf('recordId', recordIds)).execute();
  await sql`
    insert into missing_wraps (revision_hash, recipient_id, record_id, family_id, side)
    select revisions.hash, members.id, records.id, records.family_id, records.side
    from records
    join revisions on revisions.record_id = records.id and revisions.is_head and revisions.ciphertext is not null
    join record_access on record_access.record_id = records.id and record_access.state <> 'revoked'
    join members on members.id = record_access.member_id and members.departed_change_number is null
    where records.id = any(${recordIds})
      and not exists (select from wraps where revision_hash = revisions.hash and recipient_id = members.id)`.execute(
    db,
  );
}

/** A restored database may not know that the member ever had access, and so would not tell their devices to forget. */
export function revokeUnlistedAccess(
  { db, changeNumber }: FamilyChange,
  memberId: string,
  recordIds: readonly string[],
): Promise<void> {
  const revocation = { memberId, state: 'revoked', changeNumber, stateChangeNumber: changeNumber } as const;
  const rows = recordIds.map((recordId) => ({ ...revocation, recordId }));
  return insertRows(db, 'recordAccess', rows, { ignoreDuplicates: true });
}

/** Gives a new member the Everyone records. The other members' devices add the wraps as they sync. */
export async function grantEveryoneRecords(
  { db, family, changeNumber }: FamilyChange,
  memberId: string,
): Promise<void> {
  const { rows } = await sql<{ recordId: string }>`
    insert into record_access (record_id, member_id, state, change_number, state_change_number)
    select records.id, ${memberId}, 'readable', ${changeNumber}, ${changeNumber}
    from records ${latestGrantJoin}
    where records.family_id = ${family.id} and latest_grant.is_everyone and not records.is_purged
    returning record_id`.execute(db);
  await refreshMissingWraps(
    db,
    rows.map(({ recordId }) => recordId),
  );
}

/** Leaves a former member with only the records that they own. */
export async function revokeSharedRecords({ db, changeNumber }: FamilyChange, memberId: string): Promise<void> {
  const { rows } = await sql<{ recordId: string }>`
    update record_access set state = 'revoked', change_number = ${changeNumber}, state_change_number = ${changeNumber}
    from records ${latestGrantJoin}
    where records.id = record_access.record_id and record_access.member_id = ${memberId}
      and latest_grant.owner_id <> ${memberId}
    returning record_access.record_id`.execute(db);
  await deleteUnauthorizedWraps(
    db,
    rows.map(({ recordId }) => recordId),
  );
  await db.deleteFrom('missingWraps').where('recipientId', '=', memberId).execute();
}
