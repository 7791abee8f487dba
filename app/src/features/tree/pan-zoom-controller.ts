import { Animated, type GestureResponderEvent, PanResponder } from 'react-native';
import { clampViewport, type Point, type Size, type Viewport, zoomViewport } from './viewport';

/** A touch that moves less than this is a tap. */
const DRAG_THRESHOLD = 6;
const WHEEL_ZOOM_RATE = 0.005;

/** The centroid of the touches in page coordinates, and the distance between the first two. */
interface TouchSample extends Point {
  touchCount: number;
  spread: number;
}

export interface WheelInput {
  deltaX: number;
  deltaY: number;
  pageX: number;
  pageY: number;
  ctrlKey: boolean;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    touchCount: nativeEvent.touches.length,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Turns gestures into animated values, so that a drag renders nothing again. */
export class PanZoomController {
  readonly offset = new Animated.ValueXY();
  readonly scale = new Animated.Value(1);
  /** True from a drag until the next touch. */
  hasDragged = false;
  /** In page coordinates. */
  frame: Point & Size = { x: 0, y: 0, width: 0, height: 0 };
  content: Size = { width: 0, height: 0 };
  private viewport: Viewport = { x: 0, y: 0, scale: 1 };
  private lastSample?: TouchSample;

  readonly panHandlers = PanResponder.create({
    onStartShouldSetPanResponderCapture: () => {
      this.hasDragged = false;
      return false;
    },
    onStartShouldSetPanResponder: () => true,
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy, numberActiveTouches }) =>
      numberActiveTouches > 1 || Math.hypot(dx, dy) > DRAG_THRESHOLD,
    onPanResponderGrant: (event) => (this.lastSample = sampleTouches(event)),
    onPanResponderMove: (event) => this.followTouches(sampleTouches(event)),
    onPanResponderTerminationRequest: () => false,
  }).panHandlers;

  setViewport(viewport: Viewport): void {
    this.viewport = clampViewport(viewport, this.frame, this.content);
    this.offset.setValue(this.viewport);
    this.scale.setValue(this.viewport.scale);
  }

  zoomAtCenter(factor: number): void {
    this.setViewport(zoomViewport(this.viewport, factor, { x: this.frame.width / 2, y: this.frame.height / 2 }));
  }

  /** A browser reports a trackpad pinch as a wheel event with `ctrlKey`. */
  followWheel({ deltaX, deltaY, pageX, pageY, ctrlKey }: WheelInput): void {
    if (ctrlKey) this.zoomAtPagePoint(Math.exp(-deltaY * WHEEL_ZOOM_RATE), { x: pageX, y: pageY });
    else this.panBy(-deltaX, -deltaY);
  }

  private followTouches(sample: TouchSample): void {
    const previous = this.lastSample;
    this.lastSample = sample;
    this.hasDragged = true;
    // The centroid jumps when a finger is added or lifted.
    if (previous?.touchCount !== sample.touchCount) return;
    this.panBy(sample.x - previous.x, sample.y - previous.y);
    if (previous.spread > 0) this.zoomAtPagePoint(sample.spread / previous.spread, sample);
  }

  panBy(deltaX: number, deltaY: number): void {
    this.setViewport({ ...this.viewport, x: this.viewport.x + deltaX, y: this.viewport.y + deltaY });
  }

  private zoomAtPagePoint(factor: number, { x, y }: Point): void {
    this.setViewport(zoomViewport(this.viewport, factor, { x: x - this.frame.x, y: y - this.frame.y }));
  }
}
