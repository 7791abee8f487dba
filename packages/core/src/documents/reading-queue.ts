import { readFile } from '../files/files';
import { type DocumentData, documentKind } from '../kinds/document';
import { Observable } from '../observable';
import type { Unsubscribe } from '../ports';
import type { ProgressOptions } from '../records/create';
import { canEditRecord } from '../records/edit';
import type { StoredFile, VaultRecord } from '../records/record';
import type { Session } from '../session';
import { findFile } from './pages';
import type { DocumentPorts } from './ports';
import { readFileText, scaleProgress } from './read-text';
import { savePageTexts } from './save-text';

/** Each save stores the whole text again, and a restart repeats the pages since the last save. */
const FILES_PER_SAVE = 10;

export interface ReadingProgress {
  recordId: string;
  fraction: number;
}

export function readStoredFileText(
  session: Session,
  ports: DocumentPorts,
  file: StoredFile,
  options: ProgressOptions,
): Promise<string> {
  const loadBytes = () => readFile(session, file, { signal: options.signal });
  return readFileText(ports, { mimeType: file.mimeType, loadBytes }, options);
}

/** Reads the unread pages of saved documents, one document at a time. Its backlog is the documents themselves. */
export class ReadingQueue {
  readonly progress = new Observable<ReadingProgress | undefined>(undefined);
  private readonly requestedIds = new Set<string>();
  /** Tried again on request, or in the next session. */
  private readonly failedIds = new Set<string>();
  private readonly controller = new AbortController();
  private readonly unsubscribe: Unsubscribe;
  private isRunning = false;

  constructor(
    private readonly session: Session,
    private readonly ports: DocumentPorts,
  ) {
    this.unsubscribe = session.records.subscribeToSide('vault', () => void this.readBacklog());
    void this.readBacklog();
  }

  /** Reads a document that failed, or that was left to another device. */
  requestReading(recordId: string): void {
    this.requestedIds.add(recordId);
    this.failedIds.delete(recordId);
    void this.readBacklog();
  }

  stop(): void {
    this.unsubscribe();
    this.controller.abort();
  }

  private findNextDocument(): VaultRecord<DocumentData> | undefined {
    if (this.controller.signal.aborted) return undefined;
    return this.session.records
      .list(documentKind)
      .find(
        (record) =>
          record.data.pages.some(({ isUnread }) => isUnread) &&
          (record.data.readingDeviceId === this.session.deviceId || this.requestedIds.has(record.id)) &&
          !this.failedIds.has(record.id) &&
          canEditRecord(this.session, record),
      );
  }

  private async readBacklog(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (let record = this.findNextDocument(); record; record = this.findNextDocument()) {
      const { id } = record;
      await this.readDocument(record).catch(() => this.failedIds.add(id));
      this.progress.setValue(undefined);
    }
    this.isRunning = false;
  }

  private async readDocument({ id: recordId, data: { pages }, files }: VaultRecord<DocumentData>): Promise<void> {
    const options: ProgressOptions = {
      signal: this.controller.signal,
      onProgress: (fraction) => this.progress.setValue({ recordId, fraction }),
    };
    const textsByFileId = new Map<string, string>();
    for (const page of pages.filter(({ isUnread }) => isUnread).slice(0, FILES_PER_SAVE)) {
      const pageOptions = scaleProgress(options, pages.indexOf(page), pages.length);
      pageOptions.onProgress?.(0);
      const file = findFile(files, page.fileId);
      textsByFileId.set(page.fileId, file ? await readStoredFileText(this.session, this.ports, file, pageOptions) : '');
    }
    await savePageTexts(this.session, recordId, textsByFileId);
  }
}
