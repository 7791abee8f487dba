import { useRef } from 'react';
import { type GestureResponderEvent, Platform, type ViewProps } from 'react-native';

/** Keeps a browser from scrolling, zooming or selecting text during the gesture. */
export const GESTURE_STYLE = Platform.select<object>({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'move' },
});

/** The movement since the previous event. */
export interface GestureStep {
  deltaX: number;
  deltaY: number;
  /** Above 1 when two fingers have moved apart. */
  scaleFactor: number;
}

function measureTouches({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Props for a `View` that follows a drag or a pinch. */
export function useGesture(onStep: (step: GestureStep) => void): ViewProps {
  const previous = useRef({ x: 0, y: 0, distance: 0 });
  function restartGesture(event: GestureResponderEvent): void {
    previous.current = measureTouches(event);
  }
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    // These fire for each finger that is added or lifted, which moves the midpoint.
    onResponderStart: restartGesture,
    onResponderEnd: restartGesture,
    onResponderMove(event) {
      const from = previous.current;
      const to = measureTouches(event);
      previous.current = to;
      const scaleFactor = from.distance > 0 && to.distance > 0 ? to.distance / from.distance : 1;
      onStep({ deltaX: to.x - from.x, deltaY: to.y - from.y, scaleFactor });
    },
  };
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
