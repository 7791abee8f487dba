import { hasErrorCode, MINUTE_MS } from '@vault/protocol';
import { isVaultError } from '../errors';
import { Observable } from '../observable';
import type { Unsubscribe } from '../ports';
import type { Session } from '../session';
import { ChangeSocket } from './change-socket';
import { runSync } from './run';
import type { SyncBlocker, SyncStatus } from './status';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const RECONNECT_DELAY_MS = 2_000;
/** Catches changes if the socket has died without closing. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

function getBlocker(error: unknown): SyncBlocker | undefined {
  if (isVaultError(error, 'server-untrusted')) return 'server-untrusted';
  if (hasErrorCode(error, 'unauthenticated')) return 'passkey-needed';
  if (hasErrorCode(error, 'device-revoked')) return 'device-revoked';
  return hasErrorCode(error, 'quota-exceeded') ? 'quota-exceeded' : undefined;
}

function isWaitingForLoginsKey(session: Session): boolean {
  if (session.keys.getValue().logins || session.isFormerMember()) return false;
  return [...session.outbox.values()].some(({ side }) => side === 'logins');
}

/** Decides when to sync: after a save, on the server's signal, when the network returns, and with backoff after a failure. */
export class SyncScheduler {
  readonly status = new Observable<SyncStatus>({
    isOnline: true,
    hasSynced: false,
    failureCount: 0,
    pendingCount: 0,
    rejectedCount: 0,
    uploadProgress: new Map(),
    clockOffsetMs: 0,
    syncCount: 0,
  });
  private readonly socket: ChangeSocket;
  private isStarted = false;
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun?: Promise<void>;
  private cancelTimer?: Unsubscribe;
  private stopWatchingNetwork?: Unsubscribe;

  constructor(private readonly session: Session) {
    this.socket = new ChangeSocket(session, {
      onChange: () => this.requestSync(),
      onClose: () => this.scheduleSync(RECONNECT_DELAY_MS),
    });
  }

  start(): void {
    this.isStarted = true;
    this.stopWatchingNetwork = this.session.ports.network.watchConnectivity((isOnline) => {
      if (isOnline === this.status.getValue().isOnline) return;
      this.publishStatus({ isOnline, failureCount: 0 });
      if (isOnline) this.requestSync();
      else this.socket.disconnect();
    });
    this.publishStatus();
    this.requestSync();
  }

  /** Ends automatic syncing. `syncNow` still works. */
  stop(): void {
    this.isStarted = false;
    this.stopWatchingNetwork?.();
    this.cancelTimer?.();
    this.socket.disconnect();
  }

  /** Starts a sync in the background. Its outcome shows in `status`. */
  requestSync(): void {
    if (this.isStarted && this.status.getValue().isOnline) this.syncNow().catch(() => undefined);
  }

  /** Settles with the outcome of a sync that begins after this call. Concurrent calls share one. */
  syncNow(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.lastRun.then(() => {
        this.queuedRun = undefined;
        return this.runAndReport();
      });
      this.lastRun = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  /** Calls `listener` after each successful sync, and so after every change on the server. */
  subscribeToSyncs(listener: () => void): Unsubscribe {
    let { syncCount } = this.status.getValue();
    return this.status.subscribe(() => {
      if (this.status.getValue().syncCount === syncCount) return;
      ({ syncCount } = this.status.getValue());
      listener();
    });
  }

  reportUploadProgress(recordId: string, fraction: number): void {
    this.publishStatus({ uploadProgress: new Map(this.status.getValue().uploadProgress).set(recordId, fraction) });
  }

  publishStatus(changes: Partial<SyncStatus> = {}): void {
    const { outbox, syncPosition } = this.session;
    const derived = {
      pendingCount: outbox.size,
      rejectedCount: syncPosition.rejectedIds.length,
      hasSynced: syncPosition.completedPullCount > 0,
    };
    this.status.setValue({ ...this.status.getValue(), ...derived, ...changes });
  }

  private async runAndReport(): Promise<void> {
    const { session } = this;
    try {
      const { serverTime, errorsByRecordId, isUnfinished } = await runSync(session);
      const errors = [...errorsByRecordId].filter(([id]) => session.outbox.has(id)).map(([, error]) => error);
      const blocker = session.hasOutdatedKey('vault') ? 'passkey-needed' : errors.map(getBlocker).find(Boolean);
      const clockOffsetMs = serverTime - session.ports.clock.getTime();
      this.finishRun(isUnfinished || errors.length > 0, {
        blocker,
        needsLoginsUnlock: !blocker && isWaitingForLoginsKey(session),
        clockOffsetMs,
        syncCount: this.status.getValue().syncCount + 1,
      });
      if (this.isStarted && !session.isFormerMember()) this.socket.connect();
    } catch (error) {
      this.finishRun(true, { blocker: getBlocker(error) ?? this.status.getValue().blocker });
      throw error;
    }
  }

  private finishRun(hasFailed: boolean, changes: Partial<SyncStatus>): void {
    const failureCount = hasFailed ? this.status.getValue().failureCount + 1 : 0;
    this.publishStatus({ ...changes, failureCount, uploadProgress: new Map() });
    this.scheduleSync(
      hasFailed ? Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) : POLL_INTERVAL_MS,
    );
  }

  private scheduleSync(delayMs: number): void {
    this.cancelTimer?.();
    if (this.isStarted) this.cancelTimer = this.session.ports.clock.setTimer(() => this.requestSync(), delayMs);
  }
}
