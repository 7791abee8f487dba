import type { Session } from '../session';

/** After the first attempt and this many failed retries, a queued record shows as "not synced". */
const RETRY_COUNT = 3;

/** Why syncing cannot go on until someone acts. */
export type SyncBlocker = 'passkey-needed' | 'server-untrusted' | 'quota-exceeded' | 'device-revoked';

export interface SyncStatus {
  isOnline: boolean;
  /** Whether this device has ever completed a pull. */
  hasSynced: boolean;
  /** Consecutive syncs that failed, or that left a record rejected. */
  failureCount: number;
  blocker?: SyncBlocker;
  /** Whether a queued change to a login can only be finished with the logins key. */
  needsLoginsUnlock?: boolean;
  pendingCount: number;
  /** Records for which the server sent something that failed verification. */
  rejectedCount: number;
  uploadProgress: ReadonlyMap<string, number>;
  /** The server's time minus the device's, at the last sync. */
  clockOffsetMs: number;
  /** Successful syncs of this session. It increases after every change on the server. */
  syncCount: number;
}

export type RecordSyncState = 'synced' | 'syncing' | 'not-synced';

export function getRecordSyncState(session: Session, recordId: string): RecordSyncState {
  if (!session.outbox.has(recordId)) return 'synced';
  if (session.isFormerMember()) return 'not-synced';
  const { isOnline, failureCount, blocker } = session.sync.status.getValue();
  return !isOnline || blocker || failureCount > RETRY_COUNT ? 'not-synced' : 'syncing';
}

/** An estimate for display. The server enforces every deadline by its own clock. */
export function estimateServerTime(session: Session): number {
  return session.ports.clock.getTime() + session.sync.status.getValue().clockOffsetMs;
}
