import type { Sharing } from '@vault/protocol';
import { type DocumentData, documentKind } from '../kinds/document';
import { createRecords } from '../records/create';
import type { StoredFile } from '../records/record';
import type { Session } from '../session';
import { findFile, selectReferencedFiles } from './pages';
import { suggestTitleFromFileName } from './suggest-title';

/** Saves each file as a document of its own, named after the file, with the other details of `data`. */
export function createSeparateDocuments(
  session: Session,
  data: DocumentData,
  { files, sharing }: { files: readonly StoredFile[]; sharing: Sharing },
): Promise<string[]> {
  const records = data.pages.map((page, index) => ({
    kind: documentKind,
    sharing,
    files: selectReferencedFiles(files, [page]),
    data: {
      ...data,
      title: suggestTitleFromFileName(findFile(files, page.fileId)?.name ?? '') ?? `${data.title} (${index + 1})`,
      pages: [{ ...page, isUnread: true }],
      ocrText: '',
      isTextEdited: false,
    },
  }));
  return createRecords(session, records);
}
