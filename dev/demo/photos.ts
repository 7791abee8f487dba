import { createBytesSource, encodeUtf8, importFile, type Session, type StoredFile } from '@vault/core';

const BMP_HEADER_BYTES = 54;
const BMP_INFO_HEADER_BYTES = 40;
const PIXEL_BYTES = 4;

/** The center and the radius are fractions of the picture's side. `color` is 0xRRGGBB. */
type Disc = [x: number, y: number, radius: number, color: number];

/** Paints `discs` in order onto a square BMP, which needs neither a canvas nor compression. */
function drawDiscs(size: number, backgroundColor: number, discs: Disc[]) {
  const bytes = new Uint8Array(BMP_HEADER_BYTES + size * size * PIXEL_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeUtf8('BM'));
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, BMP_HEADER_BYTES, true);
  view.setUint32(14, BMP_INFO_HEADER_BYTES, true);
  view.setInt32(18, size, true);
  // A negative height stores the rows from the top.
  view.setInt32(22, -size, true);
  view.setUint16(26, 1, true);
  view.setUint16(28, PIXEL_BYTES * 8, true);
  for (let index = 0; index < size * size; index++) {
    const [pixelX, pixelY] = [(index % size) / size, Math.floor(index / size) / size];
    const [, , , color = backgroundColor] =
      discs.findLast(([x, y, radius]) => Math.hypot(pixelX - x, pixelY - y) < radius) ?? [];
    view.setUint32(BMP_HEADER_BYTES + index * PIXEL_BYTES, color, true);
  }
  return bytes;
}

export function addPortraitFile(session: Session, hairColor: number, clothesColor: number): Promise<StoredFile> {
  const bytes = drawDiscs(240, 0xe1e9cd, [
    [0.5, 1.08, 0.42, clothesColor],
    [0.5, 0.38, 0.24, hairColor],
    [0.5, 0.46, 0.19, 0x9c6644],
  ]);
  return importFile(session, createBytesSource('Portrait.bmp', 'image/bmp', bytes));
}

export function addGardenPhotoFile(session: Session): Promise<StoredFile> {
  const bytes = drawDiscs(480, 0xcfe3ee, [
    [0.75, 0.25, 0.11, 0xf0c975],
    [0.85, 1.35, 0.8, 0xb5d48c],
    [0.15, 1.45, 0.8, 0x7fa35a],
    [0.3, 0.58, 0.15, 0x41622c],
    [0.25, 0.55, 0.018, 0xa8452a],
    [0.35, 0.52, 0.018, 0xa8452a],
    [0.33, 0.63, 0.018, 0xa8452a],
  ]);
  return importFile(session, createBytesSource('The apple tree.bmp', 'image/bmp', bytes));
}
