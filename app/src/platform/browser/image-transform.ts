import type { Bytes } from '@vault/core';
import type { ImageTransform, JpegImage } from '@vault/core/documents';
import { createWhiteCanvas } from './canvas';

const JPEG_QUALITY = 0.9;
const WHOLE_IMAGE = { left: 0, top: 0, right: 1, bottom: 1 };

export async function transformImage(
  image: Bytes,
  { rotationDegrees = 0, crop = WHOLE_IMAGE, maxEdge }: ImageTransform,
): Promise<JpegImage> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(new Blob([image]));
  const isSideways = rotationDegrees % 180 !== 0;
  const rotatedWidth = isSideways ? bitmap.height : bitmap.width;
  const rotatedHeight = isSideways ? bitmap.width : bitmap.height;
  const cropWidth = rotatedWidth * (crop.right - crop.left);
  const cropHeight = rotatedHeight * (crop.bottom - crop.top);
  const scale = Math.min(1, maxEdge / Math.max(cropWidth, cropHeight));
  const width = Math.max(1, Math.round(cropWidth * scale));
  const height = Math.max(1, Math.round(cropHeight * scale));

  const context = createWhiteCanvas(width, height);
  context.scale(scale, scale);
  context.translate(rotatedWidth * (0.5 - crop.left), rotatedHeight * (0.5 - crop.top));
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();

  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), width, height };
}
