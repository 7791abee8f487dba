import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useRef } from 'react';

/** The controls that have had the focus, oldest first. Text fields are left out: focusing one opens the keyboard. */
const focusHistory = new Set<HTMLElement>();

function recordFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement) || target.matches('input, textarea')) return;
  for (const element of focusHistory) if (element === target || !element.isConnected) focusHistory.delete(element);
  focusHistory.add(target);
}

function isRendered(element: Element): boolean {
  return element.getClientRects().length > 0;
}

function focusTitle(screen: HTMLElement): void {
  const title = screen.querySelector('h1');
  if (!title || screen.contains(screen.ownerDocument.activeElement)) return;
  title.tabIndex = -1;
  title.focus({ preventScroll: true });
}

function restoreLostFocus(screen: HTMLElement): void {
  const { activeElement, body } = screen.ownerDocument;
  if (activeElement !== body) return;
  // `main` includes the list pane of a wide layout, and excludes the tab bar.
  const main = screen.closest('main');
  const opener = [...focusHistory].findLast((element) => main?.contains(element) && isRendered(element));
  opener?.focus({ preventScroll: true });
}

/** Focuses the title of a screen when it opens, and the control that opened it when it closes. */
export function ScreenFocus({ isFirstScreen, children }: PropsWithChildren<{ isFirstScreen: boolean }>) {
  const screenRef = useRef<HTMLDivElement>(null);
  const isTopScreen = useIsFocused();

  useEffect(() => {
    if (!screenRef.current) return;
    // The browser ignores a second registration of the same listener, so all screens share one.
    screenRef.current.ownerDocument.addEventListener('focusin', recordFocus);
    if (!isFirstScreen) focusTitle(screenRef.current);
  }, [isFirstScreen]);

  useEffect(() => {
    if (isTopScreen && screenRef.current) restoreLostFocus(screenRef.current);
  }, [isTopScreen]);

  return (
    <div ref={screenRef} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
