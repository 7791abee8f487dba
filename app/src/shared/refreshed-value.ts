import type { Session, Unsubscribe } from '@vault/core';
import { useCallback, useEffect, useState } from 'react';
import { type LoadedValue, useLoadedValue } from './async-state';
import { getErrorMessage } from './error-message';
import { usePlatform } from './platform';
import { useSession } from './session';

/** Runs `load`, which must be memoized, on mount and after every sync. */
export function useSyncedValue<Value>(load: (session: Session) => Promise<Value>): LoadedValue<Value> {
  const session = useSession();
  const loaded = useLoadedValue(useCallback(() => load(session), [load, session]));
  useEffect(() => session.sync.subscribeToSyncs(loaded.reload), [session, loaded.reload]);
  return loaded;
}

/** Repeats `load`, which must be memoized, on a screen without a session. A failure keeps the last value. */
export function usePolledValue<Value>(
  load: () => Promise<Value>,
  intervalMs: number,
): Omit<LoadedValue<Value>, 'reload'> {
  const { clock } = usePlatform();
  const [state, setState] = useState<Omit<LoadedValue<Value>, 'reload'>>({});
  useEffect(() => {
    let isStopped = false;
    let cancelTimer: Unsubscribe | undefined;
    async function pollValue(): Promise<void> {
      const result = await load().then(
        (value) => ({ value, error: undefined }),
        (error: unknown) => ({ error: getErrorMessage(error) }),
      );
      if (isStopped) return;
      setState((previous) => ({ ...previous, ...result }));
      cancelTimer = clock.setTimer(() => void pollValue(), intervalMs);
    }
    void pollValue();
    return () => {
      isStopped = true;
      cancelTimer?.();
    };
  }, [load, intervalMs, clock]);
  return state;
}
