import { canEditRecord, restoreRecord, type VaultRecord } from '@vault/core';
import {
  deleteEventPart,
  type EditScope,
  type EditTarget,
  type EventData,
  eventKind,
  getOccurrence,
} from '@vault/core/calendar';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useShowError } from '../../shared/async-state';
import { useDraft, useSaveDraft } from '../../shared/drafts';
import { Slot } from '../../shared/feature';
import { type ScreenParams, useNavigation } from '../../shared/navigation';
import { useRecord } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { ActionSheet, Banner, Button, IconButton, useShowToast } from '../../ui';
import { useLocalClock } from './calendar-state';
import { OccurrenceDetail } from './event-detail';

const SCOPE_CHOICES = [
  { scope: 'one', title: 'Only this one', icon: Calendar1 },
  { scope: 'following', title: 'This and following', icon: CalendarRange },
  { scope: 'all', title: 'All of them', icon: Repeat },
] as const;

/** Falls back to the record's own screen when a reload has dropped the draft, or the record has gone. */
export function RecordRedirect({ id }: { id: string }) {
  const { replaceScreen } = useNavigation();
  useEffect(() => replaceScreen('record', { id }), [replaceScreen, id]);
  return null;
}

function OccurrenceActions({ record, originalStart }: { record: VaultRecord<EventData>; originalStart: string }) {
  const session = useSession();
  const { replaceScreen, goBack } = useNavigation();
  const saveDraft = useSaveDraft();
  const showToast = useShowToast();
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete'>();
  const getTarget = (scope: EditScope): EditTarget => ({ record, scope, originalStart });

  // The form replaces this screen, since the edit may move the occurrence that it shows.
  const editPart = (scope: EditScope) =>
    replaceScreen('edit-series', { id: record.id, draftId: saveDraft(getTarget(scope)) });

  async function deletePart(scope: EditScope): Promise<void> {
    const remainder = await deleteEventPart(session, getTarget(scope));
    goBack?.();
    const undoDelete = () => void restoreRecord(session, remainder, record).catch(showError);
    showToast({
      message: remainder.deletedAt === undefined ? 'Deleted' : 'Moved to the trash',
      action: { label: 'Undo', onPress: undoDelete },
    });
  }

  return (
    <>
      <IconButton label="Delete" icon={Trash} onPress={() => setOpenSheet('delete')} />
      <Button label="Edit" icon={Pencil} isCompact onPress={() => setOpenSheet('edit')} />
      <ActionSheet
        title="Which do you want to edit?"
        isOpen={openSheet === 'edit'}
        onClose={() => setOpenSheet(undefined)}
        actions={SCOPE_CHOICES.map(({ scope, ...choice }) => ({ ...choice, onPress: () => editPart(scope) }))}
      />
      <ActionSheet
        title="Which do you want to delete?"
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(undefined)}
        actions={SCOPE_CHOICES.map(({ scope, ...choice }) => ({
          ...choice,
          tone: 'danger',
          onPress: () => void deletePart(scope).catch(showError),
        }))}
      />
    </>
  );
}

/** One occurrence of a series. */
export function OccurrenceScreen({ params }: { params: ScreenParams['occurrence'] | undefined }) {
  const session = useSession();
  const { openScreen } = useNavigation();
  const { zone } = useLocalClock();
  const originalStart = useDraft(params?.draftId) as string | undefined;
  const record = useRecord(eventKind, params?.id);
  if (!record || !originalStart) return <RecordRedirect id={params?.id ?? ''} />;
  const occurrence = getOccurrence(record.data, originalStart, zone);
  const isDeleted = record.deletedAt !== undefined || record.data.excludedStarts.includes(originalStart);
  const canEdit = canEditRecord(session, record) && !isDeleted;
  return (
    <Screen
      title={occurrence.title}
      actions={canEdit && <OccurrenceActions record={record} originalStart={originalStart} />}
    >
      {isDeleted && <Banner tone="warning" message="This has been deleted." />}
      {record.conflicts && (
        <Banner
          tone="warning"
          message="This series was changed in two places at once."
          action={{ label: 'Compare', onPress: () => openScreen('conflict', { id: record.id }) }}
        />
      )}
      <OccurrenceDetail
        record={record}
        isSnapshot={isDeleted}
        occurrence={occurrence}
        viewerZone={zone}
        onPressSeries={() => openScreen('record', { id: record.id })}
      />
      {!isDeleted && <Slot name="recordSection" record={record} />}
    </Screen>
  );
}
