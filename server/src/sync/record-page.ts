import {
  LIMITS,
  type PagePosition,
  type PulledRecord,
  type pullRoute,
  type RequestOf,
  type Wrap,
} from '@vault/protocol';
import { sql } from 'kysely';
import { type Database, isAnyOf } from '../database/connection';
import { getVisibleChangeLimit } from '../family/log';
import type { Caller } from '../http/caller';

type PullRequest = RequestOf<typeof pullRoute>;

/** A page ends after the record that crosses this size, so it always holds at least one. */
const PAGE_CIPHERTEXT_LENGTH = 4 * 1024 * 1024;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

function selectAccess(db: Database, memberId: string) {
  return db
    .selectFrom('recordAccess')
    .innerJoin('records', 'records.id', 'recordAccess.recordId')
    .select(['recordId', 'rootId', 'state', 'changeNumber', 'stateChangeNumber'])
    .where('memberId', '=', memberId);
}

type AccessRow = Awaited<ReturnType<ReturnType<typeof selectAccess>['execute']>>[number];

async function readChangedRows(
  db: Database,
  memberId: string,
  after: PagePosition,
): Promise<{ rows: AccessRow[]; hasMore: boolean }> {
  const candidates = await selectAccess(db, memberId)
    .select(
      sql<number>`(select coalesce(sum(octet_length(ciphertext)), 0)::float from revisions where record_id = records.id)`.as(
        'ciphertextLength',
      ),
    )
    .where(sql<boolean>`(change_number, record_id) > (${after.changeNumber}, ${after.recordId})`)
    .orderBy('changeNumber')
    .orderBy('recordId')
    .limit(LIMITS.recordsPerPull + 1)
    .execute();
  const rows: AccessRow[] = [];
  let totalLength = 0;
  for (const row of candidates) {
    if (rows.length === LIMITS.recordsPerPull || totalLength > PAGE_CIPHERTEXT_LENGTH) break;
    rows.push(row);
    totalLength += row.ciphertextLength;
  }
  return { rows, hasMore: rows.length < candidates.length };
}

export async function readRecordPage(
  db: Database,
  caller: Caller,
  request: PullRequest,
): Promise<{ records: PulledRecord[]; next: PagePosition | null }> {
  const { since } = request;
  const { rows, hasMore } = await readChangedRows(
    db,
    caller.memberId,
    request.after ?? { changeNumber: since, recordId: MAX_UUID },
  );
  const last = rows.at(-1);
  const next = hasMore && last ? { changeNumber: last.changeNumber, recordId: last.recordId } : null;

  const rowsById = new Map(rows.map((row) => [row.recordId, row]));
  async function includeRecords(recordIds: string[]): Promise<void> {
    const absentIds = recordIds.filter((id) => !rowsById.has(id));
    if (absentIds.length === 0) return;
    for (const row of await selectAccess(db, caller.memberId).where(isAnyOf('recordId', absentIds)).execute())
      rowsById.set(row.recordId, row);
  }
  await includeRecords(request.refetchIds);
  // A child is verified against its parent's grants, and the parent's own change may be on a later page.
  await includeRecords([...rowsById.values()].map(({ rootId }) => rootId));

  const records = new Map<string, PulledRecord>();
  const ranges: RecordRange[] = [];
  for (const { recordId: id, rootId, state, stateChangeNumber } of rowsById.values()) {
    records.set(id, { id, parentId: rootId === id ? null : rootId, access: state, grants: [], revisions: [] });
    const isSentWhole = stateChangeNumber > since || request.refetchIds.includes(id);
    if (state !== 'revoked') ranges.push({ id, since: isSentWhole ? 0 : since, isReadable: state === 'readable' });
  }
  if (ranges.length > 0) await fillRecords(db, caller, records, ranges);
  return {
    next,
    records: [...records.values()].sort((a, b) => Number(a.parentId !== null) - Number(b.parentId !== null)),
  };
}

interface RecordRange {
  id: string;
  since: number;
  isReadable: boolean;
}

interface SignedRow {
  recordId: string;
  body: string;
  signature: string;
}

type RevisionRow = SignedRow &
  Omit<Wrap, 'ciphertext' | 'recipientId'> & { receivedAt: Date; ciphertext: string | null; wrapCiphertext: string };

async function fillRecords(
  db: Database,
  caller: Caller,
  records: Map<string, PulledRecord>,
  ranges: RecordRange[],
): Promise<void> {
  const changeLimit = getVisibleChangeLimit(caller);
  const rangeTable = sql`
    unnest(${ranges.map(({ id }) => id)}::uuid[], ${ranges.map(({ since }) => since)}::integer[], ${ranges.map(({ isReadable }) => isReadable)}::boolean[])
    ranges (record_id, since, is_readable)`;

  const grants = await sql<SignedRow>`
    select record_id, body, signature from ${rangeTable} join grants using (record_id)
    where change_number > since and change_number <= ${changeLimit}
    order by index`.execute(db);
  for (const { recordId, ...signed } of grants.rows) records.get(recordId)?.grants.push(signed);

  // Without a deliverable wrap, only the signed header is sent: a held recipient gets no ciphertext either.
  const revisions = await sql<RevisionRow>`
    select record_id, body, signature, received_at, sender_id, sender_generation, recipient_generation,
      wraps.ciphertext as wrap_ciphertext, case when wraps.ciphertext is not null then revisions.ciphertext end as ciphertext
    from ${rangeTable} join revisions using (record_id)
    left join wraps on is_readable and revision_hash = revisions.hash and recipient_id = ${caller.memberId}
    where (revisions.change_number > since or wraps.change_number > since) and revisions.change_number <= ${changeLimit}
    order by received_at`.execute(db);
  for (const { recordId, body, signature, receivedAt, ciphertext, wrapCiphertext, ...pair } of revisions.rows) {
    const wrap = { ...pair, recipientId: caller.memberId, ciphertext: wrapCiphertext };
    records.get(recordId)?.revisions.push({
      signed: { body, signature },
      receivedAt: receivedAt.getTime(),
      content: ciphertext === null ? null : { ciphertext, wrap },
    });
  }
}
