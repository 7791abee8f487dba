import type { Bytes } from '@vault/crypto';
import { assertFileFits, createBytesSource, type FileSource, importFile, readFile } from '../files/files';
import type { DocumentPage } from '../kinds/document';
import type { ProgressOptions } from '../records/create';
import type { StoredFile } from '../records/record';
import type { Session } from '../session';
import { isPdf, JPEG_MIME_TYPE, MAX_PAGE_EDGE } from './pages';
import type { DocumentPorts, ImageTransform, JpegImage } from './ports';

const THUMBNAIL_EDGE = 320;
/** The formats that cameras write, and that can hold a location. */
const PHOTO_MIME_TYPE = /^image\/(jpe?g|png|hei[cf]|webp|avif)$/;

/** A page that is encrypted on the device, and not yet part of a record. */
export interface ImportedPage {
  page: DocumentPage;
  files: StoredFile[];
}

export interface PreparedPage {
  source: FileSource;
  thumbnail?: JpegImage;
  pageCount?: number;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/(.)\.[^.]+$/, '$1');
}

async function preparePhoto(
  { scanning }: DocumentPorts,
  fileName: string,
  bytes: Bytes,
  transform: Partial<ImageTransform> = {},
): Promise<PreparedPage> {
  const { jpeg } = await scanning.transformImage(bytes, { maxEdge: MAX_PAGE_EDGE, ...transform });
  return {
    source: createBytesSource(`${removeFileExtension(fileName)}.jpg`, JPEG_MIME_TYPE, jpeg),
    thumbnail: await scanning.transformImage(jpeg, { maxEdge: THUMBNAIL_EDGE }),
  };
}

async function preparePdf({ viewer }: DocumentPorts, source: FileSource, bytes: Bytes): Promise<PreparedPage> {
  const result = await viewer.openPdf(bytes);
  if (result.status !== 'opened') return { source };
  const { document: pdf } = result;
  try {
    return { source, pageCount: pdf.pageCount, thumbnail: await pdf.renderPage(0, THUMBNAIL_EDGE) };
  } finally {
    pdf.close();
  }
}

async function prepareOriginalPicture(
  { scanning }: DocumentPorts,
  source: FileSource,
  bytes: Bytes,
): Promise<PreparedPage> {
  return { source, thumbnail: await scanning.transformImage(bytes, { maxEdge: THUMBNAIL_EDGE }) };
}

/**
 * Unless `keepsOriginal` is set, a photo becomes an upright JPEG without metadata. Any other file, or one that does
 * not decode, stays as it is.
 */
export async function preparePage(
  ports: DocumentPorts,
  source: FileSource,
  { keepsOriginal = false } = {},
): Promise<PreparedPage> {
  assertFileFits(source);
  if (!isPdf(source) && !PHOTO_MIME_TYPE.test(source.mimeType)) return { source };
  const bytes = await source.readBytes(0, source.size);
  try {
    if (isPdf(source)) return await preparePdf(ports, source, bytes);
    if (keepsOriginal) return await prepareOriginalPicture(ports, source, bytes);
    return await preparePhoto(ports, source.name, bytes);
  } catch {
    return { source };
  }
}

/** Encrypts a prepared page and its thumbnail onto the device. */
export async function storePage(
  session: Session,
  { source, thumbnail, pageCount }: PreparedPage,
  options?: ProgressOptions,
): Promise<ImportedPage> {
  const file = await importFile(session, source, options);
  const page = { fileId: file.id, pageCount, isUnread: true };
  if (!thumbnail) return { page, files: [file] };
  const thumbnailFile = await importFile(session, createBytesSource('Thumbnail.jpg', JPEG_MIME_TYPE, thumbnail.jpeg));
  return { page: { ...page, thumbnailFileId: thumbnailFile.id }, files: [file, thumbnailFile] };
}

/** Stores a rotated or cropped copy of a picture. */
export async function transformPage(
  session: Session,
  ports: DocumentPorts,
  file: StoredFile,
  transform: Partial<ImageTransform>,
): Promise<ImportedPage> {
  return storePage(session, await preparePhoto(ports, file.name, await readFile(session, file), transform));
}
