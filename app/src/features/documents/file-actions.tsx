import { type DocumentData, type StoredFile, streamFile, type VaultRecord } from '@vault/core';
import { createPdfCopy, PDF_MIME_TYPE } from '@vault/core/documents';
import { listPinnedRecordIds, setRecordPinned } from '@vault/core/files';
import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import { useCallback } from 'react';
import { useAction, useLoadedValue } from '../../shared/async-state';
import { FILE_ERROR_MESSAGES } from '../../shared/file-image';
import { usePlatform } from '../../shared/platform';
import { useSession } from '../../shared/session';
import { Button, Card, ErrorBanner, formatList, Row, SwitchRow, useConfirm } from '../../ui';

export function ExportButtons({ record, shownFile }: { record: VaultRecord<DocumentData>; shownFile: StoredFile }) {
  const session = useSession();
  const platform = usePlatform();
  const confirm = useConfirm();
  const { exporter } = platform;
  const sendCopy = useAction(async () => {
    const { bytes, omittedFileNames } = await createPdfCopy(session, platform, record);
    const confirmation = {
      title: 'Send without some files?',
      message: `${formatList(omittedFileNames)} can’t be added to a PDF.`,
      confirmLabel: 'Send the rest',
    };
    if (omittedFileNames.length > 0 && !(await confirm(confirmation))) return;
    await exporter.shareFile({ name: `${record.data.title}.pdf`, mimeType: PDF_MIME_TYPE, chunks: [bytes] });
  }, FILE_ERROR_MESSAGES);
  const saveOriginal = useAction(() => {
    const { name, mimeType } = shownFile;
    return exporter.shareFile({ name, mimeType, chunks: streamFile(session, shownFile) });
  }, FILE_ERROR_MESSAGES);
  return (
    <>
      <Row gap="sm" justify="center" wrap>
        <Button label="Send a copy" icon={Send} isCompact isBusy={sendCopy.isBusy} onPress={sendCopy.run} />
        <Button
          label="Save original"
          icon={Download}
          isCompact
          isBusy={saveOriginal.isBusy}
          onPress={saveOriginal.run}
        />
      </Row>
      <ErrorBanner message={sendCopy.error ?? saveOriginal.error} />
    </>
  );
}

export function KeepOfflineSwitch({ record }: { record: VaultRecord }) {
  const session = useSession();
  const pinnedIds = useLoadedValue(useCallback(() => listPinnedRecordIds(session), [session]));
  const setPinned = useAction(
    (isPinned: boolean) => setRecordPinned(session, record, isPinned).finally(pinnedIds.reload),
    {
      'server-unreachable': 'It isn’t on this device yet. It will download when you are back online.',
    },
  );
  return (
    <Card padding="md">
      <SwitchRow
        label="Keep offline"
        hint={setPinned.isBusy ? 'Downloading…' : 'Always keep a copy on this device'}
        value={pinnedIds.value?.includes(record.id) ?? false}
        isDisabled={setPinned.isBusy}
        onChange={setPinned.run}
      />
      <ErrorBanner message={setPinned.error} />
    </Card>
  );
}
