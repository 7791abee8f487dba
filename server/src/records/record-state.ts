import { type Grant, grantSchema, type Parsed, parseSignedBody, type RecordIdentity } from '@vault/protocol';
import { type Database, isAnyOf } from '../database/connection';

/** What the write rules need to know about a stored record. */
export interface RecordState {
  familyId: string;
  identity: RecordIdentity;
  isPurged: boolean;
  /** The arrival time of the latest revision. */
  updatedAt: number;
  /** Empty for a child record. */
  grants: Parsed<Grant>[];
  revisionHashes: Set<string>;
  headHashes: Set<string>;
}

export async function loadRecordStates(db: Database, recordIds: readonly string[]): Promise<Map<string, RecordState>> {
  const states = new Map<string, RecordState>();
  const records = await db.selectFrom('records').selectAll().where(isAnyOf('id', recordIds)).execute();
  for (const { id, familyId, rootId, side, creatorId, isPurged, updatedAt } of records) {
    const identity = { id, side, creatorId, parentId: rootId === id ? null : rootId };
    states.set(id, {
      familyId,
      identity,
      isPurged,
      updatedAt: updatedAt.getTime(),
      grants: [],
      revisionHashes: new Set(),
      headHashes: new Set(),
    });
  }
  if (states.size === 0) return states;

  const grants = await db
    .selectFrom('grants')
    .select(['recordId', 'hash', 'body', 'signature'])
    .where(isAnyOf('recordId', recordIds))
    .orderBy('index')
    .execute();
  for (const { recordId, hash, ...signed } of grants) {
    states.get(recordId)?.grants.push({ hash, signed, body: parseSignedBody(grantSchema, signed) });
  }
  const revisions = await db
    .selectFrom('revisions')
    .select(['recordId', 'hash', 'isHead'])
    .where(isAnyOf('recordId', recordIds))
    .execute();
  for (const { recordId, hash, isHead } of revisions) {
    states.get(recordId)?.revisionHashes.add(hash);
    if (isHead) states.get(recordId)?.headHashes.add(hash);
  }
  return states;
}
