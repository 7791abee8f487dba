import { type DocumentData, type DocumentPage, MAX_DOCUMENT_TEXT_LENGTH } from '../kinds/document';
import type { RecordVersion, StoredFile } from '../records/record';

export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';
/** Keeps a 12-megapixel photo, or A4 at 300 dpi, at its full size. */
export const MAX_PAGE_EDGE = 4_096;

export type DocumentContents = Pick<DocumentData, 'pages' | 'ocrText' | 'isTextEdited'>;

export function isPdf({ mimeType }: { mimeType: string }): boolean {
  return mimeType === PDF_MIME_TYPE;
}

export function isPicture({ mimeType }: { mimeType: string }): boolean {
  return mimeType.startsWith('image/');
}

export function findFile(files: readonly StoredFile[], fileId: string | undefined): StoredFile | undefined {
  return files.find(({ id }) => id === fileId);
}

/** The document's own files in reading order, without their thumbnails. */
export function listPageFiles({ data, files }: RecordVersion<DocumentData>): StoredFile[] {
  return data.pages.flatMap(({ fileId }) => findFile(files, fileId) ?? []);
}

export function selectReferencedFiles(files: readonly StoredFile[], pages: readonly DocumentPage[]): StoredFile[] {
  const fileIds = new Set(pages.flatMap(({ fileId, thumbnailFileId }) => [fileId, thumbnailFileId]));
  return files.filter(({ id }) => fileIds.has(id));
}

export function countPages(pages: readonly DocumentPage[]): number {
  return pages.reduce((sum, { pageCount = 1 }) => sum + pageCount, 0);
}

/** Finds the file that holds the document's page `pageIndex`. */
export function locatePage(
  pages: readonly DocumentPage[],
  pageIndex: number,
): { fileId: string; indexInFile: number } | undefined {
  let indexInFile = pageIndex;
  for (const { fileId, pageCount = 1 } of pages) {
    if (indexInFile < pageCount) return { fileId, indexInFile };
    indexInFile -= pageCount;
  }
  return undefined;
}

export function joinPageTexts(texts: readonly string[]): string {
  return texts.filter(Boolean).join('\n\n').slice(0, MAX_DOCUMENT_TEXT_LENGTH);
}

/** Appends the text of each unread page that `textsByFileId` has, and marks that page as read. */
export function addPageTexts(
  { pages, ocrText, isTextEdited }: DocumentContents,
  textsByFileId: ReadonlyMap<string, string>,
): DocumentContents {
  const newTexts = pages.flatMap(({ fileId, isUnread }) => (isUnread ? (textsByFileId.get(fileId) ?? []) : []));
  return {
    pages: pages.map((page) => (textsByFileId.has(page.fileId) ? { ...page, isUnread: false } : page)),
    ocrText: joinPageTexts([ocrText, ...newTexts]),
    isTextEdited,
  };
}

/** For pages that were moved, replaced or removed: the text is assembled again, unless a member has edited it. */
export function replacePages(contents: DocumentContents, pages: DocumentPage[]): DocumentContents {
  if (contents.isTextEdited) return { ...contents, pages };
  return { pages: pages.map((page) => ({ ...page, isUnread: true })), ocrText: '' };
}

/** For a page that was turned, cropped or retaken. Text that a member has edited does not get that page's text twice. */
export function replacePage(contents: DocumentContents, fileId: string, newPage: DocumentPage): DocumentContents {
  const pages = contents.pages.map((page) => (page.fileId === fileId ? { ...newPage, isUnread: page.isUnread } : page));
  return replacePages(contents, pages);
}
