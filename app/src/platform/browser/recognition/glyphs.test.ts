import { findGlyphs, measureGlyphHeight, measureSkew } from './glyphs';

const PAGE_SIZE = 600;
const GLYPH_HEIGHT = 10;

/** Eight lines of twenty black boxes, at `degrees` clockwise, and a horizontal rule. */
function drawLines(degrees) {
  const pixels = new Uint8ClampedArray(PAGE_SIZE * PAGE_SIZE).fill(255).fill(0, 0, 6 * PAGE_SIZE);
  for (let line = 0; line < 8; line++) {
    for (let x = 100; x < 400; x += 15) {
      const top = Math.round(200 + line * 30 + (x - 250) * Math.tan((degrees * Math.PI) / 180));
      for (let y = top; y < top + GLYPH_HEIGHT; y++) pixels.fill(0, y * PAGE_SIZE + x, y * PAGE_SIZE + x + 7);
    }
  }
  return { width: PAGE_SIZE, height: PAGE_SIZE, pixels };
}

test('letters are glyphs, and a rule is not', () => {
  expect(findGlyphs(drawLines(0))).toHaveLength(8 * 20);
});

test('the glyph height is that of the letters', () => {
  expect(measureGlyphHeight(findGlyphs(drawLines(0)))).toBe(GLYPH_HEIGHT);
});

test.each([-20, -3, 0, 7])('a skew of %i degrees is measured to half a degree', (degrees) => {
  const radians = measureSkew(findGlyphs(drawLines(degrees)), GLYPH_HEIGHT);
  expect((radians * 180) / Math.PI).toBeCloseTo(degrees, 0);
});
