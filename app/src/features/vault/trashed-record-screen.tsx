import { canEditRecord, DURATIONS, isRecordOwner, purgeRecords, restoreRecord, type VaultRecord } from '@vault/core';
import { type Action, useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, ErrorBanner, formatCount, formatDate, useConfirm } from '../../ui';
import type { RecordProps } from './with-record';

export function describeTrashPeriod({ deletedAt = 0 }: VaultRecord): string {
  return `In the trash until ${formatDate(deletedAt + DURATIONS.trashMs)}`;
}

export function usePurge(records: readonly VaultRecord[], onPurged?: () => void): Action<[]> {
  const session = useSession();
  const confirm = useConfirm();
  return useAction(async () => {
    const title = `Delete ${formatCount(records.length, 'item')} for good?`;
    if (
      !(await confirm({
        title,
        message: 'The history and files go too. This can’t be undone.',
        confirmLabel: 'Delete for good',
        isDestructive: true,
      }))
    )
      return;
    await purgeRecords(
      session,
      records.map(({ id }) => id),
    );
    onPurged?.();
  });
}

export function TrashedRecordScreen({ record, view }: RecordProps) {
  const session = useSession();
  const restore = useAction(() => restoreRecord(session, record));
  const purge = usePurge([record], useNavigation().goBack);
  const footer = (
    <>
      <ErrorBanner message={restore.error ?? purge.error} />
      {canEditRecord(session, record) && (
        <Button label="Restore" variant="primary" isBusy={restore.isBusy} onPress={restore.run} />
      )}
      {isRecordOwner(session, record) && <Button label="Delete for good" variant="danger" onPress={purge.run} />}
    </>
  );
  return (
    <Screen title={view.kind.getTitle(record.data)} footer={footer}>
      <Banner tone="warning" message={describeTrashPeriod(record)} />
      <view.Detail record={record} isSnapshot />
    </Screen>
  );
}
