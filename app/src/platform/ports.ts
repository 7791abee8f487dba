import type { Bytes, ClientPorts, FileSource, Observable, Unsubscribe } from '@vault/core';
import type { JpegImage, PdfDocument, PdfOpenResult } from '@vault/core/documents';
import type { ScanningPort } from './scanning-port';
import type { AudioPort } from './audio-port';
import type { PushPort } from './push-port';

export interface Clipboard {
  /** False in a browser, which can clear the clipboard only while its page has the focus. */
  canClearInBackground: boolean;
  copyText(text: string): Promise<void>;
  /** Marks the text as sensitive where the system allows, and clears it after `clearAfterMs`. */
  copySecret(text: string, clearAfterMs: number): Promise<void>;
}

export interface PickedFile extends FileSource {
  /** Deletes the picker's temporary copy, if there is one. Call it when the file has been read or refused. */
  dispose(): void;
}

export interface FilePicker {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(options: { source: 'photos' | 'files'; allowsMultiple: boolean }): Promise<PickedFile[]>;
}

/** Plaintext held in memory only, in a form that `<Image>` can show. */
export interface ImageUri {
  uri: string;
  release(): void;
}

export type { JpegImage as RenderedPage, PdfDocument, PdfOpenResult };

export interface Viewer {
  createImageUri(bytes: Bytes, mimeType: string): ImageUri;
  openPdf(bytes: Bytes): Promise<PdfOpenResult>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  chunks: AsyncIterable<Bytes> | Iterable<Bytes>;
}

export interface Exporter {
  /** Opens the share sheet on a phone, and downloads in a browser. Leaves no temporary file behind. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Absent where the system has no share sheet. */
  shareText?: (text: string) => Promise<void>;
  printHtml(html: string): Promise<void>;
}

export interface ScreenGuard {
  /** Blocks screenshots until the returned function is called. A browser cannot, and does nothing. */
  blockScreenshots(): Unsubscribe;
}

export interface Links {
  /** The link that last opened the app, with its fragment. */
  latestUrl: Observable<string | undefined>;
  /** Opens an `https:`, `http:`, `tel:` or `mailto:` address outside the app, and rejects any other. */
  openUrl(url: string): Promise<void>;
  /** Absent in a browser. */
  openSystemSettings?: () => Promise<void>;
}

/** Lets one browser tab at a time use the local database. */
export interface InstanceLock {
  /** Resolves to false if another tab holds the lock and `takesOver` is false. `onRelease` must stop all use of the store. */
  acquireLock(options: { takesOver: boolean; onRelease: () => Promise<void> }): Promise<boolean>;
}

/** Everything that the app needs from a device. An entry point builds it and hands it to `<App>`. */
export interface Platform extends ClientPorts {
  clipboard: Clipboard;
  filePicker: FilePicker;
  viewer: Viewer;
  exporter: Exporter;
  screenGuard: ScreenGuard;
  links: Links;
  push: PushPort;
  audio: AudioPort;
  scanning: ScanningPort;
  /** Absent on a phone, which runs one instance. */
  instanceLock?: InstanceLock;
  /** Calls `listener` when the app enters or leaves the foreground. */
  watchForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
