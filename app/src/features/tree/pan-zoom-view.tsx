import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { IconButton, Row, SPACING } from '../../ui';
import { watchMouseInput } from './mouse-input';
import { PanZoomController } from './pan-zoom-controller';
import { getInitialViewport, type Point, type Size } from './viewport';

const ZOOM_STEP = 1.4;

interface PanZoomViewProps extends Size {
  /** The point of the content to show first. */
  focus: Point;
  children: ReactNode;
}

export function PanZoomView({ width, height, focus: { x, y }, children }: PanZoomViewProps) {
  const frameView = useRef<View>(null);
  const [controller] = useState(() => new PanZoomController());
  const [frame, setFrame] = useState<Point & Size>();

  const resetViewport = useCallback(() => {
    if (!frame) return;
    controller.frame = frame;
    controller.content = { width, height };
    controller.setViewport(getInitialViewport(frame, { width, height }, { x, y }));
  }, [controller, frame, width, height, x, y]);
  useLayoutEffect(resetViewport, [resetViewport]);
  useEffect(() => (frameView.current ? watchMouseInput(frameView.current, controller) : undefined), [controller]);

  function measureFrame(): void {
    frameView.current?.measure((_x, _y, frameWidth, frameHeight, pageX, pageY) => {
      // A screen below the top of the stack has no size in a browser.
      const isResized = frameWidth > 0 && (frameWidth !== frame?.width || frameHeight !== frame.height);
      if (isResized) setFrame({ x: pageX, y: pageY, width: frameWidth, height: frameHeight });
    });
  }

  const transform = [...controller.offset.getTranslateTransform(), { scale: controller.scale }];
  return (
    <View style={styles.container}>
      <View ref={frameView} style={styles.frame} onLayout={measureFrame} {...controller.panHandlers}>
        <Animated.View style={[styles.content, { width, height, transform, opacity: frame ? 1 : 0 }]}>
          {children}
        </Animated.View>
      </View>
      <Row gap="sm" style={styles.controls}>
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          variant="secondary"
          onPress={() => controller.zoomAtCenter(1 / ZOOM_STEP)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          variant="secondary"
          onPress={() => controller.zoomAtCenter(ZOOM_STEP)}
        />
        <IconButton label="Centre the tree" icon={LocateFixed} variant="secondary" onPress={resetViewport} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'top left' },
  controls: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
