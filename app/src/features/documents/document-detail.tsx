import { type DataOf, type documentKind, type StoredFile, streamFile } from '@vault/core';
import Download from 'lucide-react-native/icons/download';
import { useCallback } from 'react';
import type { PdfDocument } from '../../platform/ports';
import { releaseOnAbort, useAction, useLoadedValue } from '../../shared/async-state';
import { FILE_ERROR_MESSAGES, FileImage, LoadedImage, useFileLoader, useImageUri } from '../../shared/file-image';
import { usePlatform } from '../../shared/platform';
import type { DetailProps } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { Banner, Button, Column, ErrorBanner, Spinner } from '../../ui';

const PAGE_WIDTH = 1400;

function PdfPage({ pdf, pageIndex }: { pdf: PdfDocument; pageIndex: number }) {
  const renderPage = useCallback(async () => (await pdf.renderPage(pageIndex, PAGE_WIDTH)).jpeg, [pdf, pageIndex]);
  return <LoadedImage label={`Page ${pageIndex + 1}`} image={useImageUri(renderPage, 'image/jpeg')} />;
}

function PdfPreview({ file }: { file: StoredFile }) {
  const { viewer } = usePlatform();
  const loadFile = useFileLoader(file);
  const openPdf = useCallback(
    async (signal: AbortSignal) => {
      const result = await viewer.openPdf(await loadFile(signal));
      if (result.status === 'opened') releaseOnAbort(signal, result.document.close);
      return result;
    },
    [viewer, loadFile],
  );
  const { value: result, error } = useLoadedValue(openPdf, FILE_ERROR_MESSAGES);
  if (!result) return error ? <ErrorBanner message={error} /> : <Spinner />;
  if (result.status !== 'opened')
    return <Banner message={`This PDF is ${result.status}, so it has no preview. It is still stored.`} />;
  return Array.from({ length: result.document.pageCount }, (_, index) => (
    <PdfPage key={index} pdf={result.document} pageIndex={index} />
  ));
}

function FilePreview({ file }: { file: StoredFile }) {
  const session = useSession();
  const { exporter } = usePlatform();
  const save = useAction(() => exporter.shareFile({ ...file, chunks: streamFile(session, file) }), FILE_ERROR_MESSAGES);
  return (
    <Column>
      {file.mimeType === 'application/pdf' && <PdfPreview file={file} />}
      {file.mimeType.startsWith('image/') && <FileImage label="Page 1" file={file} />}
      <Button label="Save original" icon={Download} isBusy={save.isBusy} onPress={save.run} />
      <ErrorBanner message={save.error} />
    </Column>
  );
}

export function DocumentDetail({ record }: DetailProps<DataOf<typeof documentKind>>) {
  return record.files.map((file) => <FilePreview key={file.id} file={file} />);
}
