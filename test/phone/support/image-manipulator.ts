import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';

interface Size {
  width: number;
  height: number;
}

export function createJpeg({ width, height }: Size): Uint8Array {
  return new Uint8Array(createCanvas(width, height).toBuffer('image/jpeg'));
}

/** A stand-in for expo-image-manipulator that follows an image's size, and ignores its pixels. */
export function createImageManipulator(
  outputUri: string,
  writeFile: (uri: string, bytes: Uint8Array) => Promise<void>,
) {
  function createImage({ width, height }: Size) {
    async function saveAsync() {
      const uri = `${outputUri}/${randomUUID()}.jpg`;
      await writeFile(uri, createJpeg({ width, height }));
      return { uri, width, height };
    }
    return { width, height, saveAsync, release: () => undefined };
  }

  function manipulate(source: string | Size) {
    const steps: ((size: Size) => Size)[] = [];
    function addStep(step: (size: Size) => Size) {
      steps.push(step);
      return context;
    }
    const context = {
      rotate: (degrees) => addStep((size) => (degrees % 180 ? { width: size.height, height: size.width } : size)),
      resize: (size) => addStep(() => size),
      crop: ({ originX, originY, width, height }) =>
        addStep((size) => {
          if (originX + width > size.width || originY + height > size.height) throw new Error('Invalid crop options');
          return { width, height };
        }),
      async renderAsync() {
        const image =
          typeof source === 'string' ? await loadImage(readFileSync(source.replace('file://', ''))) : source;
        return createImage(steps.reduce((size, step) => step(size), image));
      },
      release: () => undefined,
    };
    return context;
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
}
