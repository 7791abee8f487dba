import type { InstanceLock } from '../ports';

/** A frozen tab does not answer a takeover request, so its lock is stolen after this time. */
const HANDOVER_TIMEOUT_MS = 3_000;

export function createInstanceLock(name: string): InstanceLock {
  const takeoverRequests = new BroadcastChannel(name);

  function holdLock(options: LockOptions, onRelease: () => Promise<void>): Promise<boolean> {
    let isHeld = false;
    async function releaseVault(): Promise<void> {
      if (!isHeld) return;
      isHeld = false;
      await onRelease();
    }

    return new Promise((resolve) => {
      navigator.locks
        .request(name, options, async (lock) => {
          isHeld = lock !== null;
          resolve(isHeld);
          if (!isHeld) return;
          await new Promise((onRequest) => takeoverRequests.addEventListener('message', onRequest, { once: true }));
          await releaseVault();
        })
        // The wait timed out, or another tab stole the lock.
        .catch(() => {
          resolve(false);
          return releaseVault();
        });
    });
  }

  return {
    async acquireLock({ takesOver, onRelease }) {
      if (!takesOver) return holdLock({ ifAvailable: true }, onRelease);
      takeoverRequests.postMessage('release');
      return (
        (await holdLock({ signal: AbortSignal.timeout(HANDOVER_TIMEOUT_MS) }, onRelease)) ||
        holdLock({ steal: true }, onRelease)
      );
    },
  };
}
