import { adoptRecords, canAdoptRecord, canEditRecord, getPerson, isRecordOwner, type VaultRecord } from '@vault/core';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useShowError } from '../../shared/async-state';
import { Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { useObservedValue } from '../../shared/observable';
import { useSessionWithPeople } from '../../shared/people';
import { useDeleteRecord } from '../../shared/records/delete-record';
import { useRecordSyncState } from '../../shared/records/hooks';
import { describeSharing, isPrivate } from '../../shared/records/sharing';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, Column, formatDateTime, IconButton, ListRow, ProgressBar, RowGroup, Text } from '../../ui';
import { TrashedRecordScreen } from './trashed-record-screen';
import { type RecordProps, withRecord } from './with-record';

function SyncNotice({ record }: { record: VaultRecord }) {
  const { sync } = useSession();
  const syncState = useRecordSyncState(record.id);
  const progress = useObservedValue(sync.status, ({ uploadProgress }) => uploadProgress.get(record.id));
  if (progress !== undefined) {
    return (
      <Column gap="xs">
        <Text variant="caption">Uploading…</Text>
        <ProgressBar label="Upload" fraction={progress} />
      </Column>
    );
  }
  return syncState === 'not-synced' ? (
    <Banner tone="warning" message="Saved on this device, but not synced yet." />
  ) : null;
}

function RecordFacts({ record, canShare }: { record: VaultRecord; canShare: boolean }) {
  const session = useSessionWithPeople();
  const { openScreen } = useNavigation();
  const showError = useShowError();
  const { id, sharing, ownerId, authorId, updatedAt } = record;
  const getName = (memberId: string) => (memberId === session.memberId ? 'you' : getPerson(session, memberId).name);
  const ownership = `Belongs to ${getName(ownerId)}${canEditRecord(session, record) ? '' : ' · View only'}`;
  return (
    <RowGroup>
      <ListRow
        icon={isPrivate(sharing) ? Lock : Users}
        title={canShare ? 'Share' : ownership}
        subtitle={describeSharing(session, sharing, ownerId)}
        onPress={canShare ? () => openScreen('share', { id }) : undefined}
        trailing={
          canAdoptRecord(session, record) ? (
            <Button
              label="Make it mine"
              isCompact
              onPress={() => void adoptRecords(session, [record]).catch(showError)}
            />
          ) : undefined
        }
      />
      <ListRow
        icon={History}
        title="History"
        subtitle={`Changed by ${getName(authorId)}, ${formatDateTime(updatedAt)}`}
        onPress={() => openScreen('history', { id })}
      />
    </RowGroup>
  );
}

function LiveRecordScreen({ record, view }: RecordProps) {
  const session = useSession();
  const { openScreen, goBack } = useNavigation();
  const deleteWithConfirmation = useDeleteRecord();
  const hiddenActions = view.getHiddenActions?.(record, session) ?? [];
  const { id, kind } = record;
  const actions = canEditRecord(session, record) && (
    <>
      {!hiddenActions.includes('delete') && (
        <IconButton label="Delete" icon={Trash} onPress={() => deleteWithConfirmation(record, goBack)} />
      )}
      {view.Form && !hiddenActions.includes('edit') && (
        <Button label="Edit" icon={Pencil} isCompact onPress={() => openScreen('record-form', { kind, id })} />
      )}
    </>
  );
  return (
    <Screen title={view.kind.getTitle(record.data)} actions={actions}>
      <SyncNotice record={record} />
      {record.conflicts && (
        <Banner
          tone="warning"
          message="This was changed in two places at once. A conflict copy was kept."
          action={{ label: 'Compare', onPress: () => openScreen('conflict', { id }) }}
        />
      )}
      <view.Detail record={record} isSnapshot={false} />
      <Slot name="recordSection" record={record} />
      <RecordFacts record={record} canShare={isRecordOwner(session, record) && !hiddenActions.includes('share')} />
    </Screen>
  );
}

export const RecordScreen = withRecord((props) =>
  props.record.deletedAt === undefined ? <LiveRecordScreen {...props} /> : <TrashedRecordScreen {...props} />,
);
