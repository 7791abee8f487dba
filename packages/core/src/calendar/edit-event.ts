import type { Sharing } from '@vault/protocol';
import { type EventData, eventKind } from '../kinds/event';
import { createRecord } from '../records/create';
import { deleteRecord, updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { shareRecord } from '../records/share';
import type { Session } from '../session';

export type EditScope = 'one' | 'following' | 'all';

/** The part of an event that an edit or a deletion applies to. */
export interface EditTarget {
  record: VaultRecord<EventData>;
  scope: EditScope;
  originalStart: string;
}

function isWholeEvent({ record, scope, originalStart }: EditTarget): boolean {
  return scope === 'all' || (scope === 'following' && originalStart <= record.data.start);
}

/** The data that the form starts from. */
export async function loadEditedPart(session: Session, target: EditTarget): Promise<EventData> {
  const { record, scope, originalStart } = target;
  if (isWholeEvent(target)) return record.data;
  const { detachOccurrence, getSeriesTail } = await import('./lazy-exports');
  const getPart = scope === 'one' ? detachOccurrence : getSeriesTail;
  return getPart(record.data, originalStart, session.ports.clock.getTimeZone());
}

/** The new half of a split series belongs to whoever split it, so the first owner needs access of their own. */
function getTailSharing(session: Session, ownerId: string, sharing: Sharing): Sharing {
  if (ownerId === session.memberId) return { ...sharing, holds: [] };
  const members = Object.fromEntries(Object.entries(sharing.members).filter(([id]) => id !== session.memberId));
  if (sharing.everyone !== 'edit') members[ownerId] = 'edit';
  return { everyone: sharing.everyone, members, holds: [] };
}

/**
 * Saves `edited`, which is the result of `loadEditedPart` with the member's changes. Returns the record that holds
 * it, which for the scope "following" is a new one.
 */
export async function saveEditedPart(
  session: Session,
  target: EditTarget,
  edited: EventData,
  sharing: Sharing = target.record.sharing,
): Promise<VaultRecord<EventData>> {
  const { record, scope, originalStart } = target;
  const zone = session.ports.clock.getTimeZone();
  const { getSeriesHead, overrideOccurrence, rebaseExceptions } = await import('./lazy-exports');
  const data =
    scope === 'one'
      ? overrideOccurrence(record.data, originalStart, edited, zone)
      : rebaseExceptions(await loadEditedPart(session, target), edited, zone);
  if (scope === 'one' || isWholeEvent(target)) {
    // Sharing goes first, so that a member who is being removed never gets this edit.
    await shareRecord(session, record, sharing);
    return updateRecord(session, record, data);
  }
  // The tail goes first, so that an interruption duplicates occurrences instead of losing them.
  const tail = await createRecord(session, eventKind, data, {
    sharing: getTailSharing(session, record.ownerId, sharing),
  });
  await updateRecord(session, record, getSeriesHead(record.data, originalStart));
  return tail;
}

export async function deleteEventPart(session: Session, target: EditTarget): Promise<VaultRecord<EventData>> {
  const { record, scope, originalStart } = target;
  if (isWholeEvent(target)) return deleteRecord(session, record);
  const { excludeOccurrence, getSeriesHead } = await import('./lazy-exports');
  const getRemainder = scope === 'one' ? excludeOccurrence : getSeriesHead;
  return updateRecord(session, record, getRemainder(record.data, originalStart));
}
