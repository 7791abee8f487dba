import type { PropsWithChildren } from 'react';

/** On a phone the native stack moves the screen reader's focus between screens. */
export function ScreenFocus({ children }: PropsWithChildren<{ isFirstScreen: boolean }>) {
  return children;
}
