// Keeps the server's due times right when no save uploads them: as time passes, after concurrent edits are merged,
// after a reply, tick or snooze, after a member joins, and after the server is restored.
import { DAY_MS, getLogHead, LIMITS } from '@vault/protocol';
import { type RecordReminders, replaceRemindersRoute } from '@vault/protocol/reminders';
import pLimit from 'p-limit';
import * as z from 'zod';
import { readDeviceSetting, writeDeviceSetting } from '../account/device-settings';
import { eventKind } from '../kinds/event';
import { eventReplyKind } from '../kinds/event-reply';
import { KINDS } from '../kinds/registry';
import { reminderStateKind } from '../kinds/reminder-state';
import type { Unsubscribe } from '../ports';
import { canEditRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { getAudience } from '../records/sharing';
import type { Session } from '../session';
import { canHaveReminders, computeReminders } from './reminders';

const FULL_TOP_UP_INTERVAL_MS = 7 * DAY_MS;
/** Each request is computed without a pause, so a small one keeps the app responsive. */
const TARGET_REQUEST_LENGTH = 128 * 1024;
const STATE_KEY = 'reminder-top-up';
const RESTORE_FLAG_KEY = 'reminders-need-restore';
const RESPONSE_KIND_NAMES = [eventReplyKind.name, reminderStateKind.name];

const stateSchema = z.object({
  lastFullTopUpAt: z.number(),
  /** How many members had ever joined at the last full top-up. */
  memberCount: z.number(),
  pendingIds: z.array(z.string()),
});
type TopUpState = z.infer<typeof stateSchema>;

/** Makes the next top-up replace the due times of every dated record, since a restored server holds old ones. */
export function requestReminderRestore(session: Session): Promise<void> {
  return writeDeviceSetting(session, RESTORE_FLAG_KEY, true);
}

function listDatedKinds() {
  return KINDS.filter((kind) => kind === eventKind || kind.getDates);
}

/** The first revision of a record went up with due times that nothing can have contradicted. */
function hasChangedSinceCreation(session: Session, { id, createdAt, updatedAt }: VaultRecord): boolean {
  return updatedAt !== createdAt || session.records.listChildIds(id).length > 0;
}

function hasQueuedChanges({ outbox, records }: Session, id: string): boolean {
  return [id, ...records.listChildIds(id)].some((recordId) => outbox.has(recordId));
}

/** Returns the ids that must be tried again after the next sync. */
async function uploadReminders(session: Session, recordIds: readonly string[]): Promise<string[]> {
  // Read before any record is, so that the request never claims a later state than the one it was computed from.
  const { cursor, after, logHead } = await session.runExclusive(() =>
    Promise.resolve({ ...session.syncPosition, logHead: getLogHead(session.family.getValue()).hash }),
  );
  if (!cursor || after) return [...recordIds];
  const retryIds: string[] = [];
  let records: RecordReminders[] = [];
  let requestLength = 0;
  for (const [index, recordId] of recordIds.entries()) {
    const record = session.records.get(recordId);
    if (hasQueuedChanges(session, recordId)) {
      retryIds.push(recordId);
    } else if (record && listDatedKinds().some(({ name }) => name === record.kind) && canEditRecord(session, record)) {
      const isLive = session.records.isLive(record);
      const reminders = isLive ? await computeReminders(session, record, getAudience(record)) : [];
      records.push({ recordId, reminders });
      requestLength += JSON.stringify(reminders).length;
    }
    const isFull = records.length === LIMITS.writesPerPush || requestLength > TARGET_REQUEST_LENGTH;
    if (isFull || (index === recordIds.length - 1 && records.length > 0)) {
      retryIds.push(...(await session.api.call(replaceRemindersRoute, { cursor, logHead, records })).staleIds);
      records = [];
      requestLength = 0;
    }
  }
  return retryIds;
}

class ReminderTopUp {
  /** Records that this device has written, or whose replies and ticks have changed, since the last run. */
  private readonly changedIds = new Set<string>();
  private state?: TopUpState;

  constructor(private readonly session: Session) {}

  trackChanges(recordIds: Iterable<string>): void {
    const datedKindNames = listDatedKinds().map(({ name }) => name);
    for (const id of recordIds) {
      const { kind = '', parentId } = this.session.records.get(id) ?? {};
      if (parentId && RESPONSE_KIND_NAMES.includes(kind)) this.changedIds.add(parentId);
      else if (datedKindNames.includes(kind) && this.session.outbox.has(id)) this.changedIds.add(id);
    }
  }

  async run(): Promise<void> {
    const { session } = this;
    const needsRestore = (await readDeviceSetting(session, RESTORE_FLAG_KEY, z.boolean())) ?? false;
    const state = this.addDueRecords(
      this.state ?? (await readDeviceSetting(session, STATE_KEY, stateSchema)),
      needsRestore,
    );
    this.state = state;
    if (state.pendingIds.length > 0) await writeDeviceSetting(session, STATE_KEY, state);
    if (needsRestore) await writeDeviceSetting(session, RESTORE_FLAG_KEY, undefined);
    if (state.pendingIds.length === 0) return;
    state.pendingIds = await uploadReminders(session, state.pendingIds);
    await writeDeviceSetting(session, STATE_KEY, state);
  }

  private addDueRecords(previous: TopUpState | undefined, needsRestore: boolean): TopUpState {
    const { session } = this;
    const { records } = session;
    const now = session.ports.clock.getTime();
    const memberCount = session.family.getValue().members.length;
    const isFullTopUpDue =
      previous?.memberCount !== memberCount || Math.abs(now - previous.lastFullTopUpAt) > FULL_TOP_UP_INTERVAL_MS;
    const dueRecords = [
      ...[...this.changedIds]
        .flatMap((id) => records.get(id) ?? [])
        .filter((record) => hasChangedSinceCreation(session, record)),
      ...listDatedKinds().flatMap((kind) => {
        if (needsRestore) return [...records.list(kind), ...records.listTrash(kind)];
        return isFullTopUpDue ? records.list(kind).filter((record) => canHaveReminders(session, record)) : [];
      }),
    ];
    this.changedIds.clear();
    return {
      lastFullTopUpAt: isFullTopUpDue ? now : previous.lastFullTopUpAt,
      memberCount,
      pendingIds: [...new Set([...(previous?.pendingIds ?? []), ...dueRecords.map(({ id }) => id)])],
    };
  }
}

export function startReminderTopUps(session: Session): Unsubscribe {
  const topUp = new ReminderTopUp(session);
  const queue = pLimit(1);
  topUp.trackChanges(session.outbox.keys());
  const stopTracking = session.records.subscribeToSide('vault', (changedIds) => topUp.trackChanges(changedIds));
  const stopRunning = session.sync.subscribeToSyncs(() => {
    // A failed run keeps its records pending for the next sync.
    if (queue.pendingCount === 0) queue(() => topUp.run()).catch(() => undefined);
  });
  return () => {
    stopTracking();
    stopRunning();
  };
}
