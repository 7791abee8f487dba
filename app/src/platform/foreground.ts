import { AppState } from 'react-native';
import type { Platform } from './ports';

export const watchForeground: Platform['watchForeground'] = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
};
