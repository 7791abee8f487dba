import { documentKind } from '@vault/core';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { AddActionContext, Feature } from '../../shared/feature';
import { defineKindView } from '../../shared/records/kind-view';
import { DocumentDetail } from './document-detail';
import { DocumentForm } from './document-form';
import { ImportFilesScreen } from './import-files-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'import-files': { draftId: string };
  }
}

async function pickAndImport(
  { platform, navigation, saveDraft }: AddActionContext,
  source: 'photos' | 'files',
): Promise<void> {
  const [file] = await platform.filePicker.pickFiles({ source, allowsMultiple: false });
  if (file) navigation.openScreen('import-files', { draftId: saveDraft(file) });
}

export const documentsFeature: Feature = {
  screens: { 'import-files': ImportFilesScreen },
  addActions: [
    { label: 'Import photo', icon: ImagePlus, run: (context) => pickAndImport(context, 'photos') },
    { label: 'Import file', icon: FileUp, run: (context) => pickAndImport(context, 'files') },
  ],
  kindViews: [
    defineKindView({
      kind: documentKind,
      label: 'Document',
      icon: FileText,
      vaultFilter: 'Documents',
      Detail: DocumentDetail,
      Form: DocumentForm,
    }),
  ],
};
