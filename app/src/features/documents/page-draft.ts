// The pages of an open form. Each is encrypted as soon as it is added, so no readable copy waits for Save.
import { type DocumentPage, InputError, type StoredFile } from '@vault/core';
import {
  type DocumentContents,
  type ImageTransform,
  type ImportedPage,
  preparePage,
  replacePage,
  replacePages,
  scaleProgress,
  storePage,
  transformPage,
} from '@vault/core/documents';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../platform/ports';
import type { CaptureResult } from '../../platform/scanning-port';
import { getErrorMessage } from '../../shared/error-message';
import { FILE_ERROR_MESSAGES } from '../../shared/file-image';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';

export interface DraftContents extends DocumentContents {
  files: StoredFile[];
}

export interface FileSelection {
  files: readonly PickedFile[];
  /** Photos are re-encoded without their location. Files are stored byte for byte. */
  source: 'photos' | 'files';
}

export type UpdateContents = (getChanges: (contents: DraftContents) => Partial<DraftContents>) => void;
export type PageDraft = ReturnType<typeof usePageDraft>;

export function usePageDraft(updateContents: UpdateContents) {
  const session = useSession();
  const platform = usePlatform();
  const [progress, setProgress] = useState<number>();
  const [errors, setErrors] = useState<string[]>([]);
  const [cameraStatus, setCameraStatus] = useState<CaptureResult['status']>();
  const lastTask = useRef(Promise.resolve());
  const errorCount = useRef(0);
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  function reportError(error: unknown, fileName?: string): void {
    errorCount.current++;
    const message = getErrorMessage(error, FILE_ERROR_MESSAGES);
    setErrors((messages) => [...messages, fileName ? `${fileName}: ${message}` : message]);
  }

  function enqueueTask(runTask: (signal: AbortSignal) => Promise<void>): void {
    lastTask.current = lastTask.current.then(async () => {
      controller.current = new AbortController();
      setErrors([]);
      setProgress(0);
      await runTask(controller.current.signal).catch(reportError);
      setProgress(undefined);
    });
  }

  function addPage({ page, files }: ImportedPage, replacedPage?: DocumentPage): void {
    updateContents((contents) => ({
      ...(replacedPage ? replacePage(contents, replacedPage.fileId, page) : { pages: [...contents.pages, page] }),
      files: [...contents.files, ...files],
    }));
  }

  function importFiles({ files, source }: FileSelection, replacedPage?: DocumentPage): void {
    enqueueTask(async (signal) => {
      for (const [index, file] of files.entries()) {
        try {
          if (signal.aborted) continue;
          const options = scaleProgress({ onProgress: setProgress, signal }, index, files.length);
          const prepared = await preparePage(platform, file, { keepsOriginal: source === 'files' });
          addPage(await storePage(session, prepared, options), replacedPage);
        } catch (error) {
          if (!signal.aborted) reportError(error, file.name);
        } finally {
          file.dispose();
        }
      }
    });
  }

  async function scanPage(replacedPage?: DocumentPage): Promise<void> {
    const result = await platform.scanning.capturePhoto();
    setCameraStatus(result.status);
    if (result.status === 'captured') importFiles({ files: [result.file], source: 'photos' }, replacedPage);
  }

  return {
    /** Undefined unless pages are being added or changed. */
    progress,
    errors,
    cameraStatus,
    importFiles,
    cancelImport: () => controller.current?.abort(),
    /** Rejects if a page fails in the meantime, so that it is not left out unnoticed. */
    async waitForTasks(): Promise<void> {
      const initialErrorCount = errorCount.current;
      await lastTask.current;
      if (errorCount.current > initialErrorCount)
        throw new InputError('A page wasn’t added. Check the pages, then save again.');
    },
    scanPage: (replacedPage?: DocumentPage) => void scanPage(replacedPage).catch(reportError),
    pickFiles(source: FileSelection['source']): void {
      platform.filePicker
        .pickFiles({ source, allowsMultiple: true })
        .then((files) => importFiles({ files, source }), reportError);
    },
    transformPicture(page: DocumentPage, file: StoredFile, transform: Partial<ImageTransform>): void {
      enqueueTask(async () => addPage(await transformPage(session, platform, file, transform), page));
    },
    setPages(pages: DocumentPage[]): void {
      updateContents((contents) => replacePages(contents, pages));
    },
  };
}
