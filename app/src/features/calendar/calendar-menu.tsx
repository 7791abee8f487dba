import { encodeUtf8 } from '@vault/core';
import { CALENDAR_MIME_TYPE, eventKind, exportCalendar } from '@vault/core/calendar';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useShowError } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { useRecords } from '../../shared/records/hooks';
import { ActionSheet, IconButton, type SheetAction } from '../../ui';

export function CalendarMenu() {
  const { openScreen } = useNavigation();
  const { exporter } = usePlatform();
  const events = useRecords(eventKind);
  const showError = useShowError();
  const [isOpen, setIsOpen] = useState(false);

  async function shareCalendarFile(): Promise<void> {
    const chunks = [encodeUtf8(await exportCalendar(events))];
    await exporter.shareFile({ name: 'Family calendar.ics', mimeType: CALENDAR_MIME_TYPE, chunks });
  }

  const importAction: SheetAction = {
    title: 'Import a calendar',
    subtitle: 'From Google, Apple, Outlook or Cozi',
    icon: FileUp,
    onPress: () => openScreen('import-calendar'),
  };
  const exportAction: SheetAction = {
    title: 'Export this calendar',
    subtitle: 'Anyone who has the file can read it',
    icon: FileDown,
    onPress: () => void shareCalendarFile().catch(showError),
  };
  return (
    <>
      <IconButton label="Import and export" icon={EllipsisVertical} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Import and export"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={events.length > 0 ? [importAction, exportAction] : [importAction]}
      />
    </>
  );
}
