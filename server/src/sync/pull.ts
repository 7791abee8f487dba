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
import { sql } from 'kysely';
import { readVaultEnvelopes } from '../accounts/devices';
import type { ServerContext } from '../context';
import { type Database, isAnyOf } from '../database/connection';
import { readLogEntries } from '../family/log';
import { type FamilyPosition, selectPosition } from '../family/position';
import type { Caller } from '../http/caller';
import { issueSessionToken } from '../http/tokens';
import { createAccountBackup } from '../restore/account-backup';
import { readRecordPage } from './record-page';

type PullRequest = RequestOf<typeof pullRoute>;
type PullResponse = ResponseOf<typeof pullRoute>;
type Changes = Omit<PullResponse, 'serverTime' | 'renewedSessionToken'>;

const DEFERRED_WRITES_PER_PULL = 50;

type MemberRow = Pick<Caller, 'departedChangeNumber' | 'position'> & { accountChangeNumber: number };

/** Reads the caller again inside the snapshot, since the family may have changed after they were authenticated. */
async function readMember(db: Database, memberId: string, { cursor, logLength }: PullRequest): Promise<MemberRow> {
  const {
    rows: [member],
  } = await sql<MemberRow & { isCursorKnown: boolean }>`
    select account_change_number, departed_change_number, ${selectPosition} as position,
      exists (
        select from family_changes where family_id = members.family_id and not is_lost
          and change_number = ${cursor?.changeNumber ?? 0} and token = ${cursor?.token ?? ''}) as is_cursor_known
    from members where id = ${memberId}`.execute(db);
  assertRule(
    member && (cursor === null || member.isCursorKnown) && logLength <= member.position.logLength,
    'server-restored',
    'The device has seen changes that the database does not hold',
  );
  return member;
}

function hasPendingWork(
  { hasMissingWraps, hasDeferredWrites }: FamilyPosition,
  { unlockedSides }: PullRequest,
): boolean {
  return hasDeferredWrites || unlockedSides.some((side) => hasMissingWraps[side]);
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
  const member = await readMember(db, memberId, request);
  const reader = { ...caller, ...member };
  const { position } = member;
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
  if (hasPendingWork(position, request) && changes.next === null && member.departedChangeNumber === null) {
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
  const { position } = caller;
  const isUpToDate =
    position.token === request.cursor?.token &&
    position.changeNumber === request.since &&
    position.logLength === request.logLength &&
    !hasPendingWork(position, request) &&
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
