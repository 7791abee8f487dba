import { assertRule, getLogHead, getPermission, grantSchema, parseSignedBody, type RequestOf } from '@vault/protocol';
import { replaceRemindersRoute } from '@vault/protocol/reminders';
import type { Subject } from '../context';
import { type Database, isAnyOf } from '../database/connection';
import { changeFamily, type FamilyChange } from '../family/change';
import { replaceRecordJobs } from '../notifications/jobs';

async function listEditableIds({ db, family }: FamilyChange, memberId: string, recordIds: string[]): Promise<string[]> {
  const latestGrants = await db
    .selectFrom('records')
    .innerJoin('grants', 'grants.recordId', 'records.rootId')
    .distinctOn('records.id')
    .select(['records.id', 'grants.body', 'grants.signature'])
    .where(isAnyOf('records.id', recordIds))
    .where('records.familyId', '=', family.id)
    .where('records.isPurged', '=', false)
    .orderBy('records.id')
    .orderBy('grants.index', 'desc')
    .execute();
  return latestGrants
    .filter((signed) => {
      const permission = getPermission(parseSignedBody(grantSchema, signed), memberId);
      return permission === 'owner' || permission === 'edit';
    })
    .map(({ id }) => id);
}

/** The records among `recordIds` that, or whose children, entered the member's feed after `changeNumber`. */
async function listChangedIds(db: Database, memberId: string, recordIds: string[], changeNumber: number) {
  const rows = await db
    .selectFrom('recordAccess')
    .innerJoin('records', 'records.id', 'recordAccess.recordId')
    .select(['records.id', 'records.rootId'])
    .where('recordAccess.memberId', '=', memberId)
    .where('recordAccess.changeNumber', '>', changeNumber)
    .where((eb) => eb.or([isAnyOf('records.id', recordIds), isAnyOf('records.rootId', recordIds)]))
    .execute();
  const changedIds = new Set(rows.flatMap(({ id, rootId }) => [id, rootId]));
  return recordIds.filter((id) => changedIds.has(id));
}

async function replaceReminders(
  change: FamilyChange,
  memberId: string,
  { cursor, logHead, records }: RequestOf<typeof replaceRemindersRoute>,
) {
  const { db, family, now } = change;
  change.shouldNotify = false;
  assertRule(logHead === getLogHead(family).hash, 'stale', 'logHead is not the latest log entry');
  const knownChange = await db
    .selectFrom('familyChanges')
    .select('changeNumber')
    .where((eb) => eb.and({ familyId: family.id, ...cursor, isLost: false }))
    .executeTakeFirst();
  assertRule(knownChange, 'stale', 'cursor is not a change of this database');

  const editableIds = await listEditableIds(
    change,
    memberId,
    records.map(({ recordId }) => recordId),
  );
  const staleIds = await listChangedIds(db, memberId, editableIds, cursor.changeNumber);
  await replaceRecordJobs(
    db,
    now,
    records
      .filter(({ recordId }) => editableIds.includes(recordId) && !staleIds.includes(recordId))
      .map(({ recordId, reminders }) => ({ recordId, schedule: { reminders, taggedMemberIds: [] } })),
  );
  return { staleIds };
}

export const remindersSubject: Subject = {
  registerRoutes(router, context) {
    // The family's lock orders this against pushes, and the new change number lets devices notice if a restore loses it.
    router.addRoute(replaceRemindersRoute, (request, { familyId, memberId }) =>
      changeFamily(context, familyId, (change) => replaceReminders(change, memberId, request)),
    );
  },
};
