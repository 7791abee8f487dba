import { canAdopt, type Sharing } from '@vault/protocol';
import { dequal } from 'dequal';
import { VaultError } from '../errors';
import { computeSchedule } from '../notifications/schedule';
import type { Session } from '../session';
import { mapInTimeSlices } from '../time-slices';
import { saveEntries } from './commit';
import { loadLocalRecord, type LocalRecord } from './local-record';
import { createOutboxEntry, type OutboxEntry } from './outbox';
import type { Content, VaultRecord } from './record';
import { sealGrant } from './seal';
import { getAudience, listRemovedRecipientIds, rebaseSharing, removesRecipient } from './sharing';

/** Whether the pending grants still follow the last confirmed one. */
export function isGrantChainIntact({ grants }: LocalRecord): boolean {
  return grants.every(({ body }, index) => body.previousHash === (grants[index - 1]?.hash ?? null));
}

async function sealSharing(session: Session, record: VaultRecord, chosen: Sharing): Promise<OutboxEntry> {
  const family = session.family.getValue();
  const local = await loadLocalRecord(session, record.id);
  const sharing = rebaseSharing(family, session.memberId, local.audience.sharing, {
    before: record.sharing,
    after: chosen,
  });
  const audience = { authorId: session.memberId, sharing };
  const entry = local.pending ?? createOutboxEntry(local.identity);
  // A pending grant may already be on its way to the server, so it is extended, not replaced.
  const keptGrants = isGrantChainIntact(local) ? entry.grants : [];
  const grant = await sealGrant(session, local.identity, [...(local.stored?.grants ?? []), ...keptGrants], sharing);
  const { kind, data, files, deletedAt } = session.records.get(record.id) ?? record;
  const content: Content = { kind, data, files, isDeleted: deletedAt === undefined ? undefined : true };
  return {
    ...entry,
    grants: [...keptGrants, grant],
    needsReencryption: entry.needsReencryption || removesRecipient(family, local.audience, audience),
    schedule: await computeSchedule(session, {
      recordId: record.id,
      audience,
      content,
      previousData: data,
      previousAudience: local.audience,
      queued: entry.schedule,
    }),
  };
}

/** Changes who can open each record. Only the difference between `record.sharing` and `sharing` is applied. */
export async function shareRecords(
  session: Session,
  changes: readonly { record: VaultRecord; sharing: Sharing }[],
): Promise<void> {
  const effective = changes.filter(({ record, sharing }) => !dequal(record.sharing, sharing));
  if (effective.some(({ record }) => record.ownerId !== session.memberId || record.parentId !== null)) {
    throw new VaultError('read-only', 'Only the owner of a root record can change its sharing');
  }
  if (effective.length > 0)
    await saveEntries(session, () =>
      mapInTimeSlices(session.ports, effective, ({ record, sharing }) => sealSharing(session, record, sharing)),
    );
}

export function shareRecord(session: Session, record: VaultRecord, sharing: Sharing): Promise<void> {
  return shareRecords(session, [{ record, sharing }]);
}

/** The members who would lose access if `record` were shared as `sharing`. */
export function listUnsharedMemberIds(session: Session, record: VaultRecord, sharing: Sharing): string[] {
  return listRemovedRecipientIds(session.family.getValue(), getAudience(record), { authorId: record.ownerId, sharing });
}

export function canAdoptRecord(session: Session, record: VaultRecord): boolean {
  return record.parentId === null && canAdopt(session.family.getValue(), getAudience(record), session.memberId);
}

/** Makes this founder the owner of a former member's Everyone records. */
export function adoptRecords(session: Session, records: readonly VaultRecord[]): Promise<void> {
  return saveEntries(session, () =>
    mapInTimeSlices(session.ports, records, (record) => sealSharing(session, record, record.sharing)),
  );
}
