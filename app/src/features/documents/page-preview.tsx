import type { Bytes, StoredFile } from '@vault/core';
import { isPdf, isPicture, JPEG_MIME_TYPE, type PdfDocument } from '@vault/core/documents';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useCallback, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { releaseOnAbort, useLoadedValue } from '../../shared/async-state';
import { FILE_ERROR_MESSAGES, LoadedImage, useFileLoader, useImageUri } from '../../shared/file-image';
import { usePlatform } from '../../shared/platform';
import { Banner, getPressedOpacity, IconDisc, SPACING } from '../../ui';
import { ZoomDialog } from './zoom-dialog';

const PDF_RENDER_WIDTH = 1_800;
const MAX_PREVIEW_HEIGHT = 460;
const PDF_PROBLEM_MESSAGES = {
  'password-protected': 'This PDF is password-protected, so it has no preview. It is still stored.',
  damaged: 'This PDF is damaged, so it has no preview. It is still stored.',
};

interface PagePreviewProps {
  label: string;
  file: StoredFile;
  indexInFile: number;
}

interface ZoomablePageProps {
  label: string;
  loadBytes: (signal: AbortSignal) => Promise<Bytes>;
  mimeType: string;
}

function ZoomablePage({ label, loadBytes, mimeType }: ZoomablePageProps) {
  const image = useImageUri(loadBytes, mimeType);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <LoadedImage label={label} image={image} maxHeight={MAX_PREVIEW_HEIGHT}>
      <Pressable
        role="button"
        aria-label="Enlarge the page"
        onPress={() => setIsZoomed(true)}
        style={({ pressed }) => [StyleSheet.absoluteFill, styles.zoomButton, getPressedOpacity(pressed)]}
      >
        <IconDisc icon={ZoomIn} size={36} />
      </Pressable>
      {isZoomed && <ZoomDialog label={label} image={image} onClose={() => setIsZoomed(false)} />}
    </LoadedImage>
  );
}

function PdfPage({ label, pdf, indexInFile }: Omit<PagePreviewProps, 'file'> & { pdf: PdfDocument }) {
  const renderPage = useCallback(
    async () => (await pdf.renderPage(indexInFile, PDF_RENDER_WIDTH)).jpeg,
    [pdf, indexInFile],
  );
  return <ZoomablePage label={label} loadBytes={renderPage} mimeType={JPEG_MIME_TYPE} />;
}

function PdfPreview({ file, label, indexInFile }: PagePreviewProps) {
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
  const { value: result, error, reload } = useLoadedValue(openPdf, FILE_ERROR_MESSAGES);
  if (!result) return <LoadedImage label={label} image={{ error, reload }} />;
  if (result.status !== 'opened') return <Banner message={PDF_PROBLEM_MESSAGES[result.status]} />;
  return <PdfPage label={label} pdf={result.document} indexInFile={indexInFile} />;
}

export function PagePreview({ file, label, indexInFile }: PagePreviewProps) {
  const loadFile = useFileLoader(file);
  if (isPdf(file)) return <PdfPreview file={file} label={label} indexInFile={indexInFile} />;
  if (isPicture(file)) return <ZoomablePage label={label} loadBytes={loadFile} mimeType={file.mimeType} />;
  return <Banner message={`“${file.name}” is stored, but this type of file has no preview.`} />;
}

const styles = StyleSheet.create({
  zoomButton: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: SPACING.sm },
});
