import type { VaultRecord } from '@vault/core';
import Lock from 'lucide-react-native/icons/lock';
import { Badge, formatDate, Icon, ListRow } from '../../ui';
import { useNavigation } from '../navigation';
import { useSessionWithPeople } from '../people';
import { useRecordSyncState } from './hooks';
import { useKindView } from './kind-view';
import { isPrivate } from './sharing';

function RecordStatus({ record }: { record: VaultRecord }) {
  if (useRecordSyncState(record.id) === 'not-synced') return <Badge label="not synced" tone="warning" />;
  if (record.conflicts) return <Badge label="conflict" tone="warning" />;
  return isPrivate(record.sharing) && record.side === 'vault' ? <Icon icon={Lock} color="textMuted" size={16} /> : null;
}

/** A record of any kind in a list. It opens the record's detail. */
export function RecordRow({ record, subtitle }: { record: VaultRecord; subtitle?: string }) {
  const session = useSessionWithPeople();
  const { openScreen, selectedId } = useNavigation();
  const view = useKindView(record.kind);
  if (!view) return null;
  return (
    <ListRow
      title={view.kind.getTitle(record.data)}
      subtitle={subtitle ?? view.getSubtitle?.(record, session) ?? `${view.label} · ${formatDate(record.updatedAt)}`}
      icon={view.icon}
      leading={view.Thumbnail && <view.Thumbnail record={record} />}
      trailing={<RecordStatus record={record} />}
      isSelected={record.id === selectedId}
      onPress={() => openScreen('record', { id: record.id })}
    />
  );
}
