import { DeviceEventEmitter } from 'react-native';

let state = { type: 'wifi', isConnected: true };

/** The native half of @react-native-community/netinfo. */
export const netInfoModule = {
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => state,
  setConnected(isConnected: boolean): void {
    state = { type: isConnected ? 'wifi' : 'none', isConnected };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  },
};
