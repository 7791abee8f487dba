import { AppState } from 'react-native';
import type { Platform } from './ports';

export const watchForeground: Platform['watchForeground'] = (listener) => {
  let wasInForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports "inactive" while Face ID, a passkey sheet or a permission prompt is over the app.
    const isInForeground = state === 'inactive' ? wasInForeground : state === 'active';
    if (isInForeground === wasInForeground) return;
    wasInForeground = isInForeground;
    listener(isInForeground);
  });
  return () => subscription.remove();
};
