import { Platform } from 'react-native';

/** For every scroll view that may hold a field. Dragging closes the keyboard, since an iOS number pad has no key for it. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
