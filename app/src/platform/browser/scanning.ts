import type { Unsubscribe } from '@vault/core';
import type { PickedFile } from '../ports';
import type { ScanningPort } from '../scanning-port';
import { capturePhoto } from './camera';
import { toPickedFile } from './file-picker';
import { transformImage } from './image-transform';
import { createTextRecognizer } from './recognition/recognizer';

function watchFileDrops(listener: (files: PickedFile[]) => void): Unsubscribe {
  const controller = new AbortController();
  function handleDrag(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') listener(Array.from(event.dataTransfer.files, toPickedFile));
  }
  window.addEventListener('dragover', handleDrag, { signal: controller.signal });
  window.addEventListener('drop', handleDrag, { signal: controller.signal });
  return () => controller.abort();
}

export function createBrowserScanning(): ScanningPort {
  return {
    capturePhoto,
    transformImage,
    watchFileDrops,
    recognizeText: createTextRecognizer(),
  };
}
