import type { Network } from '@vault/core';
import { createConnectivityWatcher } from '../connectivity';

export function createBrowserNetwork(): Network {
  const watchNetInfo = createConnectivityWatcher();
  return {
    serverUrl: location.origin,
    fetch: (url, request) => fetch(url, request),
    openSocket: (url) => new WebSocket(url),
    watchConnectivity(listener) {
      // Where `navigator.connection` exists, NetInfo listens only to it and misses these two events.
      const controller = new AbortController();
      for (const type of ['online', 'offline'])
        window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
      const stopWatching = watchNetInfo(listener);
      return () => {
        controller.abort();
        stopWatching();
      };
    },
  };
}
