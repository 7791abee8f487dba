import type { Bytes } from '@vault/core';
import type { CropArea, ImageTransform, JpegImage } from '@vault/core/documents';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';
import type { PhoneLibraries } from './libraries';
import { withTemporaryFile } from './temporary-files';

const JPEG_QUALITY = 0.9;

/** Converts fractions of `size` to whole pixels. The library rejects a range that is empty or leaves the image. */
function toPixelRange(start: number, end: number, size: number): [origin: number, length: number] {
  const origin = Math.min(Math.round(start * size), size - 1);
  return [origin, Math.max(1, Math.round(end * size) - origin)];
}

function toCropRectangle(image: ImageRef, { left = 0, top = 0, right = 1, bottom = 1 }: Partial<CropArea> = {}) {
  const [originX, width] = toPixelRange(left, right, image.width);
  const [originY, height] = toPixelRange(top, bottom, image.height);
  return { originX, originY, width, height };
}

/** A context and an image each hold a full bitmap, which the garbage collector would free too late. */
function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

export async function transformImage(
  libraries: PhoneLibraries,
  image: Bytes,
  { rotationDegrees = 0, crop, maxEdge }: ImageTransform,
): Promise<JpegImage> {
  const { ImageManipulator, SaveFormat } = libraries.imageManipulator;
  // The library applies the EXIF orientation as it loads, and reports the size only after rendering.
  const rotated = await withTemporaryFile(libraries, image, (uri) =>
    renderAndRelease(ImageManipulator.manipulate(uri).rotate(rotationDegrees)),
  );

  const rectangle = toCropRectangle(rotated, crop);
  const scale = Math.min(1, maxEdge / Math.max(rectangle.width, rectangle.height));
  const scaleEdge = (length: number) => Math.max(1, Math.round(length * scale));
  const resized = await renderAndRelease(
    ImageManipulator.manipulate(rotated)
      .crop(rectangle)
      .resize({ width: scaleEdge(rectangle.width), height: scaleEdge(rectangle.height) }),
  ).finally(() => rotated.release());

  const { uri, width, height } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => resized.release());
  const file = new libraries.fileSystem.File(uri);
  return { jpeg: await file.bytes().finally(() => file.delete()), width, height };
}
