import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@vault/core';

export function createConnectivityWatcher(): Network['watchConnectivity'] {
  // By default the library probes a third-party address to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
