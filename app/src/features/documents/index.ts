import { type DocumentData, documentKind, type VaultRecord } from '@vault/core';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { AddActionContext, Feature } from '../../shared/feature';
import { defineKindView } from '../../shared/records/kind-view';
import { formatDate, formatDay } from '../../ui';
import { BackgroundReading } from './background-reading';
import { DocumentDetail } from './document-detail';
import { DocumentForm, ImportFilesScreen, ScanScreen } from './document-form';
import { FileDropListener } from './file-drops';
import { PersonDocumentsSection } from './person-documents';
import { DocumentThumbnail } from './thumbnail';

declare module '../../shared/navigation' {
  interface ScreenParams {
    /** The new document starts with `personId` tagged. */
    scan: { personId: string } | undefined;
    /** The draft is a `FileSelection`. */
    'import-files': { draftId: string };
  }
}

async function pickAndImport(
  { platform, navigation, saveDraft }: AddActionContext,
  source: 'photos' | 'files',
): Promise<void> {
  const files = await platform.filePicker.pickFiles({ source, allowsMultiple: true });
  if (files.length > 0) navigation.openScreen('import-files', { draftId: saveDraft({ files, source }) });
}

function getSubtitle({ data: { category = 'Document', date }, createdAt }: VaultRecord<DocumentData>): string {
  return `${category} · ${date ? formatDay(date) : formatDate(createdAt)}`;
}

export const documentsFeature: Feature = {
  screens: { scan: ScanScreen, 'import-files': ImportFilesScreen },
  addActions: [
    { label: 'Scan', icon: ScanLine, run: ({ navigation }) => navigation.openScreen('scan') },
    { label: 'Import photo', icon: ImagePlus, run: (context) => pickAndImport(context, 'photos') },
    { label: 'Import file', icon: FileUp, run: (context) => pickAndImport(context, 'files') },
  ],
  kindViews: [
    defineKindView({
      kind: documentKind,
      label: 'Document',
      icon: FileText,
      vaultFilter: 'Documents',
      getSubtitle,
      Thumbnail: DocumentThumbnail,
      Detail: DocumentDetail,
      Form: DocumentForm,
    }),
  ],
  slots: { banner: BackgroundReading, vaultAction: FileDropListener, recordSection: PersonDocumentsSection },
};
