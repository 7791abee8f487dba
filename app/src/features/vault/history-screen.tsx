import { canEditRecord, listHistory, type RecordVersion, restoreRecord } from '@vault/core';
import { useCallback, useState } from 'react';
import { useAction, useLoadedValue } from '../../shared/async-state';
import { LoadingState } from '../../shared/loading-state';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, ErrorBanner } from '../../ui';
import { List } from '../../ui/list';
import { VersionRow } from './version-row';
import { type RecordProps, withRecord } from './with-record';

function VersionScreen({
  record,
  view,
  version,
  onBack,
}: RecordProps & { version: RecordVersion; onBack: () => void }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const restore = useAction(() => restoreRecord(session, record, version).then(goBack));
  const isCurrent = version.revisionHash === record.revisionHash;
  const footer = !isCurrent && canEditRecord(session, record) && (
    <Button label="Restore this version" variant="primary" isBusy={restore.isBusy} onPress={restore.run} />
  );
  return (
    <Screen title="Version" onBack={onBack} footer={footer}>
      <ErrorBanner message={restore.error} />
      <VersionRow version={version} isCurrent={isCurrent} />
      <view.Detail record={{ ...record, ...version }} isSnapshot />
    </Screen>
  );
}

function HistoryList({ record, view }: RecordProps) {
  const session = useSession();
  const [selected, setSelected] = useState<RecordVersion>();
  const history = useLoadedValue(useCallback(() => listHistory(session, record), [session, record]));
  if (selected)
    return <VersionScreen record={record} view={view} version={selected} onBack={() => setSelected(undefined)} />;
  return (
    <Screen title="History" isScrollable={false}>
      <List
        items={history.value ?? []}
        getKey={({ revisionHash }) => revisionHash}
        renderItem={(version) => (
          <VersionRow
            version={version}
            isCurrent={version.revisionHash === record.revisionHash}
            onPress={() => setSelected(version)}
          />
        )}
        emptyState={<LoadingState loaded={history} />}
      />
    </Screen>
  );
}

export const HistoryScreen = withRecord(HistoryList);
