import type { WatchMouseInput } from './mouse-input';

export const watchMouseInput: WatchMouseInput = (view, controller) => {
  // In react-native-web, a View's ref is its DOM element.
  const element = view as unknown as HTMLElement;
  const abortController = new AbortController();
  const { signal } = abortController;

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    controller.followWheel(event);
  }

  /** A drag moves the card with the pointer, so it ends in a click on that card. `detail` is 0 for a key press. */
  function suppressClickAfterDrag(event: MouseEvent): void {
    if (controller.hasDragged && event.detail > 0) event.stopPropagation();
  }

  /** The browser scrolls the clipped frame to show a card that has the keyboard focus. */
  function convertScrollToPan(): void {
    controller.panBy(-element.scrollLeft, -element.scrollTop);
    element.scrollTo(0, 0);
  }

  // React's own wheel listener is passive, so it could not stop the page from zooming.
  element.addEventListener('wheel', handleWheel, { passive: false, signal });
  element.addEventListener('click', suppressClickAfterDrag, { capture: true, signal });
  element.addEventListener('scroll', convertScrollToPan, { signal });
  element.style.touchAction = 'none';
  return () => abortController.abort();
};
