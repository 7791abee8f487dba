// Stand-ins for the native halves of React Native's own modules, and of the libraries whose JavaScript runs for real.
import watermelonLogger from '@nozbe/watermelondb/utils/common/logger';
import { configure } from '@testing-library/react-native';
import { Dimensions, Linking, NativeModules } from 'react-native';
import { WebSocket } from 'ws';
import { connectAppState } from './app-state';
import { netInfoModule } from './net-info';
import { sqliteBridge } from './sqlite-bridge';

Object.defineProperties(NativeModules, {
  RNCNetInfo: { value: netInfoModule },
  WMDatabaseBridge: { value: sqliteBridge },
});
Object.assign(globalThis, { WebSocket, requestIdleCallback: setImmediate });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 30_000 });
watermelonLogger.silence();
connectAppState();

// Nothing is laid out under jest, so these two libraries would wait for a measurement forever.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
  useFlashListContext: () => undefined,
}));

// On Android this library looks up its native modules as it loads.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  sqliteBridge.deleteDatabase();
  netInfoModule.setConnected(true);
});
