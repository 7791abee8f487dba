import type { Unsubscribe } from '@vault/core';
import type { ImagePort } from '@vault/core/documents';
import type { PickedFile } from './ports';

export type CaptureResult =
  { status: 'captured'; file: PickedFile } | { status: 'cancelled' | 'denied' | 'unavailable' };

/** No method leaves a temporary file behind, apart from a `PickedFile` until it is disposed of. */
export interface ScanningPort extends ImagePort {
  /** Shows a full-screen camera for one photo, after asking for permission if needed. */
  capturePhoto(): Promise<CaptureResult>;
  /** Reports files that are dropped on the window. Absent on a phone. */
  watchFileDrops?: (listener: (files: PickedFile[]) => void) => Unsubscribe;
}
