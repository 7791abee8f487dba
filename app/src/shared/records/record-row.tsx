import type { VaultRecord } from '@vault/core';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { Badge, formatDate, Icon, ListRow } from '../../ui';
import { useNavigation } from '../navigation';
import { useSessionWithPeople } from '../people';
import { useRecordSyncState } from './hooks';
import { type KindView, useKindView } from './kind-view';
import { isPrivate } from './sharing';

function RecordStatus({ record }: { record: VaultRecord }) {
  if (useRecordSyncState(record.id) === 'not-synced') return <Badge label="not synced" tone="warning" />;
  if (record.conflicts) return <Badge label="conflict" tone="warning" />;
  return isPrivate(record.sharing) && record.side === 'vault' ? <Icon icon={Lock} color="textMuted" size={16} /> : null;
}

interface RowContentProps {
  record: VaultRecord;
  view: KindView;
  subtitle?: string;
}

const RowContent = memo(function RowContent({ record, view, subtitle }: RowContentProps) {
  const { openScreen, selectedId } = useNavigation();
  return (
    <ListRow
      title={view.kind.getTitle(record.data)}
      subtitle={subtitle ?? `${view.label} · ${formatDate(record.updatedAt)}`}
      icon={view.icon}
      leading={view.Thumbnail && <view.Thumbnail record={record} />}
      trailing={<RecordStatus record={record} />}
      isSelected={record.id === selectedId}
      onPress={() => openScreen('record', { id: record.id })}
    />
  );
});

/** A record of any kind in a list. It opens the record's detail. */
export function RecordRow({ record, subtitle }: Omit<RowContentProps, 'view'>) {
  const session = useSessionWithPeople();
  const view = useKindView(record.kind);
  // The subtitle may depend on other records, so it is computed outside the memoized part.
  return view && <RowContent record={record} view={view} subtitle={subtitle ?? view.getSubtitle?.(record, session)} />;
}
