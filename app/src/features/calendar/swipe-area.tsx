import { type ReactNode, useMemo } from 'react';
import { PanResponder, View } from 'react-native';

const START_DISTANCE = 20;
const PAGE_DISTANCE = 60;

/** Calls `onStep`, which must be memoized, with 1 after a swipe to the left and -1 after a swipe to the right. */
export function SwipeArea({ onStep, children }: { onStep: (step: number) => void; children: ReactNode }) {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease(_, { dx }) {
          if (Math.abs(dx) > PAGE_DISTANCE) onStep(dx < 0 ? 1 : -1);
        },
      }),
    [onStep],
  );
  return (
    <View style={{ flex: 1 }} {...panHandlers}>
      {children}
    </View>
  );
}
