import { canEditRecord, compareNewestFirst, isRecordOwner, type Session } from '@vault/core';
import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useScreenshotBlock } from '../../shared/platform';
import { useRecordQuery } from '../../shared/records/hooks';
import { useKindViews } from '../../shared/records/kind-view';
import { RecordRow } from '../../shared/records/record-row';
import { Screen } from '../../shared/screen';
import { areLoginsUnlockedAtom, useSession } from '../../shared/session';
import { Button, EmptyState, ErrorBanner } from '../../ui';
import { List } from '../../ui/list';
import { describeTrashPeriod, usePurge } from './trashed-record-screen';

/** Lists what the member can restore, so not another member's deleted message. Includes logins while unlocked. */
export function TrashScreen() {
  const session = useSession();
  const areLoginsUnlocked = useAtomValue(areLoginsUnlockedAtom);
  const views = useKindViews();
  const listTrash = useCallback(
    (current: Session) =>
      views
        .flatMap(({ kind }) => current.records.listTrash(kind))
        .filter((record) => record.parentId === null && canEditRecord(current, record))
        .sort(compareNewestFirst),
    [views],
  );
  const records = useRecordQuery(listTrash);
  const ownRecords = records.filter((record) => isRecordOwner(session, record));
  const purge = usePurge(ownRecords);
  useScreenshotBlock(records.some(({ side }) => side === 'logins'));
  return (
    <Screen
      title="Trash"
      isScrollable={false}
      actions={
        ownRecords.length > 0 && <Button label="Empty my trash" variant="danger" isCompact onPress={purge.run} />
      }
    >
      <List
        // A hidden list is frozen, and would keep the titles of logins after they lock.
        key={String(areLoginsUnlocked)}
        items={records}
        getKey={({ id }) => id}
        renderItem={(record) => <RecordRow record={record} subtitle={describeTrashPeriod(record)} />}
        header={<ErrorBanner message={purge.error} />}
        emptyState={
          <EmptyState
            icon={Trash}
            title="The trash is empty"
            message="Deleted items stay here for 30 days, so that you can restore them."
          />
        }
      />
    </Screen>
  );
}
