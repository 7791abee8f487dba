import { useCallback, useEffect, useState } from 'react';
import { useShowToast } from '../ui';
import { type ErrorMessages, getErrorMessage } from './error-message';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isBusy: boolean;
  /** Words for the member. */
  error?: string;
}

/** Tracks something that the member starts. Show `error` in an `ErrorBanner`. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  messages?: ErrorMessages,
): Action<Args> {
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ isBusy: false });
  function run(...args: Args): void {
    setState({ isBusy: true });
    perform(...args).then(
      () => setState({ isBusy: false }),
      (error: unknown) => setState({ isBusy: false, error: getErrorMessage(error, messages) }),
    );
  }
  return { ...state, run };
}

/** For work with no place of its own for an error, such as a tick or an undo: `promise.catch(showError)`. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback((error) => showToast({ message: getErrorMessage(error) }), [showToast]);
}

export interface LoadedValue<Value> {
  value?: Value;
  error?: string;
  reload: () => void;
}

/** Runs `load`, which must be memoized. Its signal aborts when the result is no longer needed. */
export function useLoadedValue<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
  messages?: ErrorMessages,
): LoadedValue<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ load: typeof load; value?: Value; error?: unknown }>();
  useEffect(() => {
    const controller = new AbortController();
    load(controller.signal).then(
      (value) => controller.signal.aborted || setResult({ load, value }),
      (error: unknown) => controller.signal.aborted || setResult({ load, error }),
    );
    return () => controller.abort();
  }, [load, attempt]);
  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const current = result?.load === load ? result : undefined;
  return {
    value: current?.value,
    error: current?.error ? getErrorMessage(current.error, messages) : undefined,
    reload,
  };
}

/** Ties a resource that `useLoadedValue` has loaded to its signal. */
export function releaseOnAbort(signal: AbortSignal, release: () => void): void {
  if (signal.aborted) release();
  else signal.addEventListener('abort', release);
}
