// Turns shaded paper white, and faded ink black.
import { type GrayImage, WHITE } from './gray-image';

const TILES_ALONG_LONGER_EDGE = 48;
const MIN_TILE_SIZE = 16;
/** Even a tile full of text is more than a fifth paper. */
const PAPER_QUANTILE = 0.8;
/** Keeps the noise of a dark surround from being amplified into false ink. */
const MIN_PAPER_LEVEL = 48;
/** On white paper, a pixel darker than this is taken as ink. */
const MAX_INK_LEVEL = 230;
const BLACK_INK_QUANTILE = 0.1;

function countLevels({ width, height, pixels }: GrayImage, left = 0, top = 0, size = Infinity): Uint32Array {
  const histogram = new Uint32Array(WHITE + 1);
  const right = Math.min(width, left + size);
  const bottom = Math.min(height, top + size);
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const level = pixels[y * width + x] ?? 0;
      histogram[level] = (histogram[level] ?? 0) + 1;
    }
  }
  return histogram;
}

function findQuantile(histogram: Uint32Array, quantile: number): number {
  let remainingCount = histogram.reduce((sum, count) => sum + count, 0) * quantile;
  return histogram.findIndex((count) => (remainingCount -= count) <= 0);
}

function createImage(width: number, height: number, getLevel: (x: number, y: number) => number): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) pixels[y * width + x] = getLevel(x, y);
  return { width, height, pixels };
}

/** A position outside the image gives the nearest edge pixel. */
function getPixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  return pixels[Math.min(Math.max(y, 0), height - 1) * width + Math.min(Math.max(x, 0), width - 1)] ?? 0;
}

function filterNeighbors(image: GrayImage, combine: (...levels: number[]) => number): GrayImage {
  const offsets = [-1, 0, 1];
  return createImage(image.width, image.height, (x, y) =>
    combine(...offsets.flatMap((dy) => offsets.map((dx) => getPixel(image, x + dx, y + dy)))),
  );
}

/** A small image of the paper's brightness without its ink: one pixel per tile. */
export function estimatePaper(image: GrayImage): GrayImage {
  const tileSize = Math.max(MIN_TILE_SIZE, Math.ceil(Math.max(image.width, image.height) / TILES_ALONG_LONGER_EDGE));
  const tiles = createImage(Math.ceil(image.width / tileSize), Math.ceil(image.height / tileSize), (column, row) =>
    Math.max(
      MIN_PAPER_LEVEL,
      findQuantile(countLevels(image, column * tileSize, row * tileSize, tileSize), PAPER_QUANTILE),
    ),
  );
  // A morphological closing fills tiles that a large letter covers, and keeps the edge of a shadow where it is.
  return filterNeighbors(filterNeighbors(tiles, Math.max), Math.min);
}

/** `paper` must have the size of `image`. */
export function divideByPaper(image: GrayImage, paper: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((level, index) => (level * WHITE) / (paper.pixels[index] ?? WHITE)) };
}

/** Expects white paper. A `gamma` above 1 darkens faint strokes. */
export function stretchContrast(image: GrayImage, gamma = 1): GrayImage {
  const blackLevel = findQuantile(countLevels(image).subarray(0, MAX_INK_LEVEL), BLACK_INK_QUANTILE);
  const levels = Uint8ClampedArray.from(
    { length: WHITE + 1 },
    (_, level) => WHITE * (Math.max(0, level - blackLevel) / (WHITE - blackLevel)) ** gamma,
  );
  return { ...image, pixels: image.pixels.map((level) => levels[level] ?? level) };
}
