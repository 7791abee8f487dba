import {
  createRecord,
  type Kind,
  listUnsharedMemberIds,
  type Sharing,
  shareRecord,
  type StoredFile,
  updateRecord,
  type VaultRecord,
} from '@vault/core';
import { useShowToast } from '../../ui';
import { useNavigation } from '../navigation';
import { useSession } from '../session';
import { useKindViews } from './kind-view';

/** Changes a record's sharing, and gives the kind's advice if someone has lost access. */
export function useShareRecord(): (record: VaultRecord, sharing: Sharing) => Promise<void> {
  const session = useSession();
  const views = useKindViews();
  const showToast = useShowToast();
  return async (record, sharing) => {
    await shareRecord(session, record, sharing);
    const message = views.find(({ kind }) => kind.name === record.kind)?.unshareAdvice;
    if (message && listUnsharedMemberIds(session, record, sharing).length > 0) showToast({ message });
  };
}

/** The submit step of a record form: saves, then shows the new record or returns to the edited one. */
export function useSaveRecord<Data extends object, Input>(
  kind: Kind<Data, Input>,
  record: VaultRecord<Data> | undefined,
) {
  const session = useSession();
  const { replaceScreen, goBack } = useNavigation();
  const share = useShareRecord();
  return async (
    data: Input & Partial<Data>,
    { sharing, files }: { sharing?: Sharing; files?: StoredFile[] } = {},
  ): Promise<VaultRecord<Data>> => {
    if (!record) {
      const created = await createRecord(session, kind, data, { sharing, files });
      replaceScreen('record', { id: created.id });
      return created;
    }
    // Sharing goes first, so that a member who is being removed never gets this edit.
    if (sharing) await share(record, sharing);
    const updated = await updateRecord(session, record, data, files);
    goBack?.();
    return updated;
  };
}
