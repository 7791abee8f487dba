import {
  assertRule,
  DAY_MS,
  LIMITS,
  type MissingWrap,
  type pullRoute,
  type RequestOf,
  type ResponseOf,
  type Side,
} from '@vault/protocol';
import { type QueryResult, sql } from 'kysely';
import { readVaultEnvelopes } from '../accounts/devices';
import type { ServerContext } from '../context';
import { type Database, isAnyOf } from '../database/connection';
import { getVisibleChangeLimit, readLogEntries } from '../family/log';
import type { Caller } from '../http/caller';
import { issueSessionToken } from '../http/tokens';
import { createAccountBackup } from '../restore/account-backup';
import { readRecordPage } from './record-page';

type PullRequest = RequestOf<typeof pullRoute>;
type PullResponse = ResponseOf<typeof pullRoute>;
type Changes = Omit<PullResponse, 'serverTime' | 'renewedSessionToken'>;

const DEFERRED_WRITES_PER_PULL = 50;

interface FamilyPosition {
  changeNumber: number;
  token: string;
  logHead: string;
  logLength: number;
  isCursorKnown: boolean;
  hasPendingWork: boolean;
}

function selectPosition(caller: Caller, { cursor, unlockedSides }: PullRequest) {
  return sql<FamilyPosition>`
    select families.change_number, token, head.hash as log_head, head.index + 1 as log_length,
      exists (
        select from family_changes where family_id = families.id and not is_lost
          and change_number = ${cursor?.changeNumber ?? 0} and token = ${cursor?.token ?? ''}) as is_cursor_known,
      exists (select from missing_wraps where family_id = families.id and side = any(${unlockedSides}))
        or exists (select from deferred_writes where member_id = ${caller.memberId}) as has_pending_work
    from families
    join family_changes latest on latest.family_id = families.id and latest.change_number = families.change_number and not is_lost
    cross join lateral (
      select hash, index from log_entries where family_id = families.id and change_number <= ${getVisibleChangeLimit(caller)}
      order by index desc limit 1) head
    where families.id = ${caller.familyId}`;
}

function getVerifiedPosition(
  { rows: [position] }: QueryResult<FamilyPosition>,
  { cursor, logLength }: PullRequest,
): FamilyPosition {
  assertRule(
    position && (cursor === null || position.isCursorKnown) && logLength <= position.logLength,
    'server-restored',
    'The device has seen changes that the database does not hold',
  );
  return position;
}

function createEmptyChanges({ changeNumber, token, logHead }: FamilyPosition): Changes {
  return {
    cursor: { changeNumber, token },
    logHead,
    next: null,
    logEntries: [],
    account: null,
    pairKeys: [],
    records: [],
    missingWraps: [],
    deferredWrites: [],
  };
}

/** Lists the missing wraps that the caller can add, because they hold a wrap for the same revision. */
function readMissingWraps(db: Database, { familyId, memberId }: Caller, sides: Side[]): Promise<MissingWrap[]> {
  return db
    .selectFrom('missingWraps')
    .innerJoin('wraps', (join) =>
      join.onRef('wraps.revisionHash', '=', 'missingWraps.revisionHash').on('wraps.recipientId', '=', memberId),
    )
    .innerJoin('recordAccess', (join) =>
      join.onRef('recordAccess.recordId', '=', 'missingWraps.recordId').on('memberId', '=', memberId),
    )
    .select(['missingWraps.recordId', 'missingWraps.revisionHash', 'missingWraps.recipientId'])
    .where('familyId', '=', familyId)
    .where(isAnyOf('side', sides))
    .where('state', '=', 'readable')
    .limit(LIMITS.wrapsPerPush)
    .execute();
}

async function readChanges(
  context: ServerContext,
  db: Database,
  caller: Caller,
  request: PullRequest,
): Promise<Changes> {
  const { memberId } = caller;
  // The caller was read before this snapshot began, and the member may have been removed since.
  const member = await db
    .selectFrom('members')
    .select(['accountChangeNumber', 'departedChangeNumber'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const reader = { ...caller, ...member };
  const position = getVerifiedPosition(await selectPosition(reader, request).execute(db), request);
  const { since } = request;
  const changes: Changes = {
    ...createEmptyChanges(position),
    ...(await readRecordPage(db, reader, request)),
    pairKeys: await db
      .selectFrom('pairKeys')
      .select(['body', 'signature'])
      .where('recipientId', '=', memberId)
      .where('changeNumber', '>', request.refetchIds.length > 0 ? 0 : since)
      .execute(),
  };
  if (request.logLength < position.logLength) changes.logEntries = await readLogEntries(db, reader, request.logLength);
  if (member.accountChangeNumber > since) {
    changes.account = {
      envelopes: await readVaultEnvelopes(db, memberId),
      backup: await createAccountBackup(context, db, reader),
    };
  }
  if (position.hasPendingWork && changes.next === null && member.departedChangeNumber === null) {
    changes.missingWraps = await readMissingWraps(db, reader, request.unlockedSides);
    changes.deferredWrites = await db
      .selectFrom('deferredWrites')
      .select(['id', 'write'])
      .where('memberId', '=', memberId)
      .orderBy('position')
      .limit(DEFERRED_WRITES_PER_PULL)
      .execute();
  }
  return changes;
}

export async function pullChanges(context: ServerContext, caller: Caller, request: PullRequest): Promise<PullResponse> {
  const position = getVerifiedPosition(await context.runPrepared('position', selectPosition(caller, request)), request);
  const isUpToDate =
    position.changeNumber === request.since &&
    position.logLength === request.logLength &&
    !position.hasPendingWork &&
    request.refetchIds.length === 0;
  // One snapshot: a page never names a log entry or a pair key that the same response lacks.
  const changes = isUpToDate
    ? createEmptyChanges(position)
    : await context.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((db) => readChanges(context, db, caller, request));
  const serverTime = context.clock.getTime();
  const renewedSessionToken =
    serverTime - caller.tokenIssuedAt > DAY_MS ? await issueSessionToken(context, caller) : null;
  return { ...changes, serverTime, renewedSessionToken };
}
