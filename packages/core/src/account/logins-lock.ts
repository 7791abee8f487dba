import { DURATIONS } from '@vault/protocol';
import type { Unsubscribe } from '../ports';
import type { ProgressOptions } from '../records/create';
import type { Session } from '../session';
import { confirmWithPasskey } from './confirmation';
import type { Keyring } from './keyring';

const CHECK_INTERVAL_MS = 1_000;

/** Holds the logins key in the session for five minutes after a passkey confirmation. */
export class LoginsLock {
  private elapsedMs = 0;
  private lastCheck?: { time: number; monotonicTime: number };
  private cancelTimer?: Unsubscribe;

  constructor(private readonly session: Session) {}

  /** `onProgress` is called only when many logins must be decrypted, as after a large sync. */
  async unlock(onProgress?: ProgressOptions['onProgress']): Promise<void> {
    await this.unlockWithKeyring((await confirmWithPasskey(this.session)).logins, onProgress);
  }

  /** For a flow that has just obtained the logins key, such as a finished recovery. */
  async unlockWithKeyring(keyring: Keyring<'logins'>, onProgress?: ProgressOptions['onProgress']): Promise<void> {
    const { clock } = this.session.ports;
    const start = { time: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
    await this.session.cache.openSide(keyring, { onProgress });
    this.elapsedMs = 0;
    this.lastCheck = start;
    this.lockIfExpired();
    this.session.sync.requestSync();
  }

  lock(): void {
    this.cancelTimer?.();
    this.lastCheck = undefined;
    this.session.cache.closeSide('logins');
  }

  /**
   * Runs every second, and when the app returns to the foreground. The monotonic clock may pause during sleep and
   * the wall clock can be changed, so each interval counts as the larger of the two differences.
   */
  lockIfExpired(): void {
    if (!this.lastCheck) return;
    const { clock } = this.session.ports;
    const check = { time: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
    this.elapsedMs += Math.max(
      Math.abs(check.time - this.lastCheck.time),
      check.monotonicTime - this.lastCheck.monotonicTime,
    );
    this.lastCheck = check;
    this.cancelTimer?.();
    if (this.elapsedMs >= DURATIONS.loginsUnlockMs) this.lock();
    else this.cancelTimer = clock.setTimer(() => this.lockIfExpired(), CHECK_INTERVAL_MS);
  }
}
