import { type AddedWrap, addWrapsRoute, listRecipients, type MissingWrap, type Side } from '@vault/protocol';
import { buildLocalRecord, readWithParents } from '../records/local-record';
import type { StoredRecord } from '../records/stored-record';
import { selectHeads } from '../records/winner';
import type { Session } from '../session';
import { mapInTimeSlices } from '../time-slices';
import { readSealedPairKeys } from './batches';

/** The server's list is only a hint: the recipient must be in the verified grant, and the revision must be a head. */
async function createWrap(
  session: Session,
  storedRecords: ReadonlyMap<string, StoredRecord>,
  missing: MissingWrap,
): Promise<{ side: Side; wrap: AddedWrap }[]> {
  const local = buildLocalRecord(session, missing.recordId, storedRecords);
  const keyring = local && session.keys.getValue()[local.identity.side];
  if (!local?.stored || !keyring) return [];
  const recipient = listRecipients(session.family.getValue(), local.audience).find(
    ({ id }) => id === missing.recipientId,
  );
  const revision = selectHeads(local.revisions).find(({ hash }) => hash === missing.revisionHash);
  if (!recipient || !revision?.content) return [];
  const key = await session.pairKeys.unwrapKey(keyring, revision.hash, revision.content.wrap).catch(() => undefined);
  if (!key) return [];
  const wrap = await session.pairKeys.wrapKey(keyring, recipient, revision.hash, key);
  return [{ side: keyring.side, wrap: { ...wrap, revisionHash: revision.hash } }];
}

/** Wraps revision keys for recipients who lack them, such as a new member. Returns how many it sent. */
export async function addMissingWraps(session: Session, missingWraps: readonly MissingWrap[]): Promise<number> {
  if (missingWraps.length === 0) return 0;
  const created = await session.runExclusive(async () => {
    const storedRecords = await readWithParents(
      session,
      missingWraps.map(({ recordId }) => recordId),
    );
    return (
      await mapInTimeSlices(session.ports, missingWraps, (missing) => createWrap(session, storedRecords, missing))
    ).flat();
  });
  if (created.length > 0) {
    await session.api.call(addWrapsRoute, {
      wraps: created.map(({ wrap }) => wrap),
      pairKeys: await readSealedPairKeys(session.ports.store, created),
    });
  }
  return created.length;
}
