import {
  type AddedWrap,
  formatPairId,
  type FamilyState,
  findMember,
  getCurrentGeneration,
  type SealedPairKey,
  type Side,
  type Signed,
  verifyPairKey,
  type Wrap,
} from '@vault/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { insertRows, isAnyOf } from '../database/connection';
import type { FamilyChange } from '../family/change';
import type { Writer } from './write-rules';

/** Decides whether the server keeps a wrap that `writer` has sent. */
export type WrapFilter = (wrap: Wrap, side: Side) => boolean;

function isCurrentGeneration(family: FamilyState, memberId: string, generation: number): boolean {
  const member = findMember(family, memberId);
  return member !== undefined && member.departedAt === undefined && getCurrentGeneration(member) === generation;
}

/** A restoring device re-uploads what it had received. Any other write is between current keys, from the writer. */
function isPairPermitted(family: FamilyState, writer: Writer, pair: Wrap | SealedPairKey): boolean {
  if (writer.isRestoring) return pair.recipientId === writer.memberId;
  return (
    pair.senderId === writer.memberId &&
    isCurrentGeneration(family, pair.senderId, pair.senderGeneration) &&
    isCurrentGeneration(family, pair.recipientId, pair.recipientGeneration)
  );
}

/** Stores a request's sealed pair keys, and returns the filter for the wraps of the same request. */
export async function storePairKeys(
  context: ServerContext,
  change: FamilyChange,
  writer: Writer,
  pairKeys: readonly Signed[],
): Promise<WrapFilter> {
  const { db, family, changeNumber } = change;
  const verified = await Promise.all(
    pairKeys.map(async (signed) => ({ signed, pair: await verifyPairKey(context.verifier, family, signed) })),
  );
  const rows = verified
    .filter(({ pair }) => isPairPermitted(family, writer, pair))
    .map(({ signed, pair: { side, senderId, senderGeneration, recipientId, recipientGeneration } }) => ({
      ...signed,
      side,
      senderId,
      senderGeneration,
      recipientId,
      recipientGeneration,
      changeNumber,
    }));
  await insertRows(db, 'pairKeys', rows, { ignoreDuplicates: true });
  const pairIds = new Set(rows.map((row) => formatPairId(row, row.side)));
  // A member derives the pair key for their own wraps, so it is never sealed.
  return (wrap, side) =>
    isPairPermitted(family, writer, wrap) &&
    (wrap.senderId === wrap.recipientId || pairIds.has(formatPairId(wrap, side)));
}

/** Accepts wraps that are listed as missing, from a member who can read the record. Ignores the others. */
export async function addMissingWraps(
  change: FamilyChange,
  memberId: string,
  wraps: readonly AddedWrap[],
  isWrapKept: WrapFilter,
): Promise<void> {
  const { db, changeNumber } = change;
  const missing = await db
    .selectFrom('missingWraps')
    .innerJoin('recordAccess', 'recordAccess.recordId', 'missingWraps.recordId')
    .select(['revisionHash', 'recipientId', 'side'])
    .where(
      isAnyOf(
        'revisionHash',
        wraps.map(({ revisionHash }) => revisionHash),
      ),
    )
    .where('memberId', '=', memberId)
    .where('state', '=', 'readable')
    .execute();
  const sides = new Map(missing.map(({ revisionHash, recipientId, side }) => [`${revisionHash}/${recipientId}`, side]));
  const accepted = wraps.filter((wrap) => {
    const side = sides.get(`${wrap.revisionHash}/${wrap.recipientId}`);
    return side !== undefined && isWrapKept(wrap, side);
  });
  change.shouldNotify = accepted.length > 0;
  await insertRows(
    db,
    'wraps',
    accepted.map((wrap) => ({ ...wrap, changeNumber })),
    { ignoreDuplicates: true },
  );
  await sql`
    with filled as (
      delete from missing_wraps
      where (revision_hash, recipient_id) in (
        select * from unnest(${accepted.map(({ revisionHash }) => revisionHash)}::text[], ${accepted.map(({ recipientId }) => recipientId)}::uuid[]))
      returning record_id, recipient_id
    )
    update record_access set change_number = ${changeNumber}
    from filled where record_access.record_id = filled.record_id and member_id = filled.recipient_id`.execute(db);
}
