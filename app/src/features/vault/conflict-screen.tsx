import { canEditRecord, type RecordVersion, resolveConflict } from '@vault/core';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, Column, ErrorBanner, Text } from '../../ui';
import { VersionRow } from './version-row';
import { type RecordProps, withRecord } from './with-record';

function ConflictComparison({ record, view }: RecordProps) {
  const session = useSession();
  const { goBack } = useNavigation();
  const keep = useAction((version: RecordVersion) => resolveConflict(session, record, version).then(goBack));
  return (
    <Screen title="Compare versions">
      <Text>Choose the version to keep. The other stays in the history.</Text>
      <ErrorBanner message={keep.error} />
      {[record, ...(record.conflicts ?? [])].map((version) => (
        <Column key={version.revisionHash} gap="sm">
          <VersionRow version={version} isCurrent={version === record} />
          <view.Detail record={{ ...record, ...version }} isSnapshot />
          {canEditRecord(session, record) && (
            <Button label="Keep this one" isDisabled={keep.isBusy} onPress={() => keep.run(version)} />
          )}
        </Column>
      ))}
    </Screen>
  );
}

export const ConflictScreen = withRecord(ConflictComparison);
