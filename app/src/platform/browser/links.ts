import { Observable } from '@vault/core';
import { assertUrlIsOpenable } from '../external-url';
import type { Links } from '../ports';

export function createBrowserLinks(): Links {
  const latestUrl = new Observable<string | undefined>(undefined);

  /** The fragment holds a one-time code, which must not stay in the address bar. */
  function captureLink(): void {
    if (!location.hash) return;
    latestUrl.setValue(location.href);
    history.replaceState(history.state, '', location.pathname);
  }

  captureLink();
  window.addEventListener('hashchange', captureLink);
  return {
    latestUrl,
    openUrl: (url) =>
      new Promise((resolve) => {
        assertUrlIsOpenable(url);
        window.open(url, '_blank', 'noopener,noreferrer');
        resolve();
      }),
  };
}
