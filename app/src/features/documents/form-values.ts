import {
  type DocumentData,
  documentKind,
  type FileSource,
  getDefaultSharing,
  type Sharing,
  type VaultRecord,
} from '@vault/core';
import { isPicture, suggestTitleFromFileName } from '@vault/core/documents';
import type { DraftContents } from './page-draft';
import { createDefaultTitle } from './suggestions';

/** An optional field is an empty string while it is unset. */
export interface DocumentValues extends DraftContents {
  title: string;
  category: string;
  date: string;
  expiryDate: string;
  taggedPersonIds: string[];
  sharing: Sharing;
  savesSeparately: boolean;
}

export function createInitialValues(
  record: VaultRecord<DocumentData> | undefined,
  initialFiles: readonly FileSource[],
  time: number,
  initialPersonId?: string,
): DocumentValues {
  const data: Partial<DocumentData> = record?.data ?? {};
  return {
    title: data.title ?? suggestTitleFromFileName(initialFiles[0]?.name ?? '') ?? createDefaultTitle(time),
    category: data.category ?? '',
    date: data.date ?? '',
    expiryDate: data.expiryDate ?? '',
    taggedPersonIds: data.taggedPersonIds ?? (initialPersonId ? [initialPersonId] : []),
    pages: data.pages ?? [],
    ocrText: data.ocrText ?? '',
    isTextEdited: data.isTextEdited ?? false,
    files: record?.files ?? [],
    sharing: record?.sharing ?? getDefaultSharing(documentKind),
    savesSeparately: initialFiles.length > 1 && !initialFiles.every(isPicture),
  };
}

export function toDocumentData(values: DocumentValues): DocumentData {
  const { title, taggedPersonIds, pages, ocrText, isTextEdited } = values;
  return {
    title,
    taggedPersonIds,
    pages,
    ocrText,
    isTextEdited,
    category: values.category || undefined,
    date: values.date || undefined,
    expiryDate: values.expiryDate || undefined,
  };
}

export function isSeveralDocuments({ savesSeparately, pages }: DocumentValues): boolean {
  return savesSeparately && pages.length > 1;
}
