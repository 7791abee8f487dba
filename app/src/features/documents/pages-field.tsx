import FileUp from 'lucide-react-native/icons/file-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { usePlatform } from '../../shared/platform';
import { Banner, Button, Column, ErrorBanner, ProgressBar, Row, Text } from '../../ui';
import type { DraftContents, PageDraft } from './page-draft';
import { PageStrip } from './page-strip';

function CameraNotice({ status }: { status: PageDraft['cameraStatus'] }) {
  const { openSystemSettings } = usePlatform().links;
  if (status === 'unavailable')
    return <Banner tone="warning" message="No camera is available. You can import a photo instead." />;
  if (status !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      message="Allow camera in settings, or import a photo instead."
      action={openSystemSettings && { label: 'Open settings', onPress: () => void openSystemSettings() }}
    />
  );
}

export function PagesField({ contents, draft }: { contents: DraftContents; draft: PageDraft }) {
  const hasPages = contents.pages.length > 0;
  return (
    <Column gap="sm">
      {hasPages && <PageStrip contents={contents} draft={draft} />}
      {hasPages && <Text variant="caption">Choose a page to change, move or remove it.</Text>}
      <CameraNotice status={draft.cameraStatus} />
      <ErrorBanner message={draft.errors.join('\n')} />
      {draft.progress === undefined ? (
        <Row gap="sm" wrap>
          <Button label="Scan a page" icon={ScanLine} isCompact onPress={draft.scanPage} />
          <Button label="Import photo" icon={ImagePlus} isCompact onPress={() => draft.pickFiles('photos')} />
          <Button label="Import file" icon={FileUp} isCompact onPress={() => draft.pickFiles('files')} />
        </Row>
      ) : (
        <Row>
          <Column grow>
            <ProgressBar label="Adding pages" fraction={draft.progress} />
          </Column>
          <Button label="Cancel" variant="plain" isCompact onPress={draft.cancelImport} />
        </Row>
      )}
    </Column>
  );
}
