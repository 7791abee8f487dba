import type { VaultRecord } from '@vault/core';
import FileX from 'lucide-react-native/icons/file-x';
import type { ComponentType } from 'react';
import { useScreenshotBlock } from '../../shared/platform';
import { useRecordIndex } from '../../shared/records/hooks';
import { type KindView, useKindView } from '../../shared/records/kind-view';
import { Screen } from '../../shared/screen';
import { EmptyState } from '../../ui';

export interface RecordProps {
  record: VaultRecord;
  view: KindView;
}

export function MissingRecordScreen() {
  return (
    <Screen title="Not available">
      <EmptyState
        icon={FileX}
        title="This item isn’t here"
        message="It is locked, hasn’t synced yet, was deleted, or is no longer shared with you."
      />
    </Screen>
  );
}

/** Makes a screen for the record in `params.id`. A child record's id leads to its parent. */
export function withRecord(Content: ComponentType<RecordProps>) {
  return function ScreenWithRecord({ params }: { params: { id: string } | undefined }) {
    const id = params?.id ?? '';
    const record = useRecordIndex((records) => records.get(records.get(id)?.parentId ?? id));
    const view = useKindView(record?.kind);
    useScreenshotBlock(record?.side === 'logins');
    return record && view ? <Content key={record.id} record={record} view={view} /> : <MissingRecordScreen />;
  };
}
