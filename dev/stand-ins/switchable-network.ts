import { type Network, Observable } from '@vault/core';

export interface SwitchableNetwork extends Network {
  readonly isOnline: Observable<boolean>;
}

/** Puts an offline switch in front of a real transport. */
export function createSwitchableNetwork(transport: Omit<Network, 'watchConnectivity'>): SwitchableNetwork {
  const isOnline = new Observable(true);
  return {
    isOnline,
    serverUrl: transport.serverUrl,
    openSocket: (url) => transport.openSocket(url),
    fetch: (url, request) =>
      isOnline.getValue()
        ? transport.fetch(url, request)
        : Promise.reject(new TypeError('The network is switched off')),
    watchConnectivity(listener) {
      const report = () => listener(isOnline.getValue());
      report();
      return isOnline.subscribe(report);
    },
  };
}
