import type { RecordVersion } from '@vault/core';
import { PersonAvatar, usePerson } from '../../shared/people';
import { Badge, formatDateTime, ListRow } from '../../ui';

export function VersionRow({
  version,
  isCurrent,
  onPress,
}: {
  version: RecordVersion;
  isCurrent: boolean;
  onPress?: () => void;
}) {
  const { name } = usePerson(version.authorId);
  return (
    <ListRow
      leading={<PersonAvatar personId={version.authorId} />}
      title={formatDateTime(version.updatedAt)}
      subtitle={`${version.deletedAt === undefined ? 'Saved' : 'Deleted'} by ${name}`}
      trailing={isCurrent ? <Badge label="Current" /> : undefined}
      onPress={onPress}
    />
  );
}
