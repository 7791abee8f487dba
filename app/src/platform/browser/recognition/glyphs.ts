// Measures the size and the skew of a page's text from its connected components.
import { type GrayImage, WHITE } from './gray-image';

const MAX_INK_LEVEL = 170;
const MIN_GLYPH_HEIGHT = 5;
const MAX_GLYPH_ASPECT_RATIO = 6;
const MAX_SKEW_DEGREES = 30;
const SKEW_STEP_DEGREES = 0.2;
/** Fewer glyphs than this line up by chance. */
const MIN_GLYPHS_FOR_SKEW = 8;

export interface Glyph {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** Erases the component that contains `seedIndex` from `pixels`, and returns its bounding box. */
function eraseComponent({ width, pixels }: GrayImage, seedIndex: number): Glyph {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  const stack: number[] = [];
  function visitPixel(index: number): void {
    if ((pixels[index] ?? WHITE) > MAX_INK_LEVEL) return;
    pixels[index] = WHITE;
    stack.push(index);
  }
  visitPixel(seedIndex);
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    if (x > 0) visitPixel(index - 1);
    if (x < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left + 1,
    height: bottom - top + 1,
  };
}

/** The components that could be letters, which leaves out specks and rules. */
export function findGlyphs(image: GrayImage): Glyph[] {
  const remaining = { ...image, pixels: image.pixels.slice() };
  const glyphs: Glyph[] = [];
  for (let index = 0; index < remaining.pixels.length; index++) {
    if ((remaining.pixels[index] ?? WHITE) > MAX_INK_LEVEL) continue;
    const glyph = eraseComponent(remaining, index);
    const aspectRatio = Math.max(glyph.width / glyph.height, glyph.height / glyph.width);
    if (glyph.height >= MIN_GLYPH_HEIGHT && aspectRatio <= MAX_GLYPH_ASPECT_RATIO) glyphs.push(glyph);
  }
  return glyphs;
}

/** The median height, weighted by height so that the fragments of broken letters count for little. */
export function measureGlyphHeight(glyphs: readonly Glyph[]): number | undefined {
  const heights = glyphs.map(({ height }) => height).sort((a, b) => a - b);
  let remainingWeight = heights.reduce((sum, height) => sum + height, 0) / 2;
  return heights.find((height) => (remainingWeight -= height) <= 0);
}

/** The number of pairs of glyphs that share a row, when rows run at the angle `radians`. */
function countAlignedPairs(glyphs: readonly Glyph[], radians: number, rowHeight: number): number {
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const offsets = Float32Array.from(glyphs, ({ centerX, centerY }) => centerY * cosine - centerX * sine).sort();
  let pairCount = 0;
  let rowStart = 0;
  offsets.forEach((offset, index) => {
    while (offset - (offsets[rowStart] ?? offset) > rowHeight) rowStart++;
    pairCount += index - rowStart;
  });
  return pairCount;
}

/** The clockwise angle of the lines of text, in radians. Of equally good angles it returns the smallest. */
export function measureSkew(glyphs: readonly Glyph[], glyphHeight: number): number {
  const letters = glyphs.filter(({ height }) => height > glyphHeight / 2 && height < glyphHeight * 2);
  if (letters.length < MIN_GLYPHS_FOR_SKEW) return 0;
  let best = { radians: 0, pairCount: 0 };
  for (let degrees = 0; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    for (const radians of [(degrees * Math.PI) / 180, (-degrees * Math.PI) / 180]) {
      const pairCount = countAlignedPairs(letters, radians, glyphHeight / 5);
      if (pairCount > best.pairCount) best = { radians, pairCount };
    }
  }
  return best.radians;
}
