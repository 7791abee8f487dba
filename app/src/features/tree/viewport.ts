const MIN_SCALE = 0.1;
const MAX_SCALE = 2.5;
/** Below this scale a name is too small to read. */
const MIN_READABLE_SCALE = 0.8;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A point of the content appears in the frame at `x + point.x * scale`, `y + point.y * scale`. */
export interface Viewport extends Point {
  scale: number;
}

/** Scales by `factor` while the content under `anchor`, a point of the frame, stays in place. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: Point): Viewport {
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  const ratio = scale / viewport.scale;
  return { scale, x: anchor.x - (anchor.x - viewport.x) * ratio, y: anchor.y - (anchor.y - viewport.y) * ratio };
}

/** Keeps the middle of the frame over the content, so that it cannot be dragged out of sight. */
export function clampViewport({ x, y, scale }: Viewport, frame: Size, content: Size): Viewport {
  const clampOffset = (offset: number, frameLength: number, contentLength: number) =>
    Math.min(frameLength / 2, Math.max(frameLength / 2 - contentLength * scale, offset));
  return { scale, x: clampOffset(x, frame.width, content.width), y: clampOffset(y, frame.height, content.height) };
}

/** Shows as much as stays readable. Along an axis that does not fit, it shows the part around `focus`. */
export function getInitialViewport(frame: Size, content: Size, focus: Point): Viewport {
  const fittingScale = Math.min(1, frame.width / content.width, frame.height / content.height);
  const scale = Math.max(MIN_READABLE_SCALE, fittingScale);
  function getOffset(frameLength: number, contentLength: number, focusPosition: number): number {
    const spareLength = frameLength - contentLength * scale;
    if (spareLength >= 0) return spareLength / 2;
    return Math.min(0, Math.max(spareLength, frameLength / 2 - focusPosition * scale));
  }
  return {
    scale,
    x: getOffset(frame.width, content.width, focus.x),
    y: getOffset(frame.height, content.height, focus.y),
  };
}
