import type { Clock } from '@vault/core';
import type { Clipboard } from '../ports';

const CHECK_INTERVAL_MS = 500;

/** A page can write the clipboard only while it has the focus, so a due clear is repeated until it succeeds. */
export function createBrowserClipboard(clock: Clock): Clipboard {
  let pendingClear: AbortController | undefined;

  async function copyText(text: string): Promise<void> {
    await navigator.clipboard.writeText(text);
    pendingClear?.abort();
  }

  function scheduleClear(clearAt: number): void {
    const controller = new AbortController();
    const { signal } = controller;
    pendingClear = controller;
    const clearIfDue = () => {
      if (clock.getTime() < clearAt || !document.hasFocus()) return;
      navigator.clipboard.writeText('').then(
        () => controller.abort(),
        () => undefined,
      );
    };
    const interval = setInterval(clearIfDue, CHECK_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(interval));
    // Safari and Firefox also need a user gesture.
    for (const type of ['focus', 'pointerup', 'keydown']) window.addEventListener(type, clearIfDue, { signal });
    // Something else was copied from this page, which has replaced the secret.
    document.addEventListener('copy', () => document.getSelection()?.toString() && controller.abort(), { signal });
  }

  return {
    canClearInBackground: false,
    copyText,
    async copySecret(text, clearAfterMs) {
      await copyText(text);
      scheduleClear(clock.getTime() + clearAfterMs);
    },
  };
}
