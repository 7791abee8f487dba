/** One byte per pixel, row by row. 0 is black. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}

export const WHITE = 255;

export function convertToGray({ width, height, data }: ImageData): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    // The luma weights of ITU-R BT.601.
    pixels[index] = 0.299 * (data[offset] ?? 0) + 0.587 * (data[offset + 1] ?? 0) + 0.114 * (data[offset + 2] ?? 0);
  }
  return { width, height, pixels };
}

export function convertToImageData({ width, height, pixels }: GrayImage): ImageData {
  const data = new Uint8ClampedArray(pixels.length * 4).fill(WHITE);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * 4;
    data[offset] = data[offset + 1] = data[offset + 2] = pixels[index] ?? 0;
  }
  return new ImageData(data, width, height);
}

/** Encodes as a binary PGM file, which Tesseract reads and which needs no compression. */
export function encodePgm({ width, height, pixels }: GrayImage): Blob {
  return new Blob([`P5\n${width} ${height}\n${WHITE}\n`, new Uint8Array(pixels)]);
}

function blurAlongAxis(pixels: Uint8ClampedArray, stride: number): Uint8ClampedArray {
  const blurred = pixels.slice();
  for (let index = stride; index < pixels.length - stride; index++)
    blurred[index] = ((pixels[index - stride] ?? 0) + (pixels[index] ?? 0) + (pixels[index + stride] ?? 0)) / 3;
  return blurred;
}

/** A 3 x 3 box blur. */
export function blurImage(image: GrayImage): GrayImage {
  return { ...image, pixels: blurAlongAxis(blurAlongAxis(image.pixels, 1), image.width) };
}
