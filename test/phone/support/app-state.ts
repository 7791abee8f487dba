import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'appStateDidChange';

/** React Native's jest preset has an AppState that never calls its listeners. */
export function connectAppState(): void {
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => DeviceEventEmitter.addListener(EVENT_NAME, listener));
}

export function setAppState(state: AppStateStatus): void {
  act(() => DeviceEventEmitter.emit(EVENT_NAME, state));
}
