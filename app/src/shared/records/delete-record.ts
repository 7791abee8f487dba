import { deleteRecord, restoreRecord, type VaultRecord } from '@vault/core';
import { useConfirm, useShowToast } from '../../ui';
import { useShowError } from '../async-state';
import { useSession } from '../session';
import { isPrivate } from './sharing';

/** Moves a record to the trash and offers Undo. It asks first, except for a child record. */
export function useDeleteRecord(): (record: VaultRecord, onDeleted?: () => void) => void {
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const showError = useShowError();

  function undoDelete(id: string): void {
    const record = session.records.get(id);
    if (record) restoreRecord(session, record).catch(showError);
  }

  async function confirmAndDelete(record: VaultRecord, onDeleted?: () => void): Promise<void> {
    const { id, sharing, parentId } = record;
    const message = `It moves to the trash${isPrivate(sharing) ? '' : ' for everyone who can see it'}, and can be restored for 30 days.`;
    if (
      parentId === null &&
      !(await confirm({ title: 'Delete this item?', message, confirmLabel: 'Delete', isDestructive: true }))
    )
      return;
    await deleteRecord(session, record);
    onDeleted?.();
    showToast({
      message: parentId === null ? 'Moved to the trash' : 'Deleted',
      action: { label: 'Undo', onPress: () => undoDelete(id) },
    });
  }

  return (record, onDeleted) => void confirmAndDelete(record, onDeleted).catch(showError);
}
