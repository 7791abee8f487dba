import { unopenedKind } from '@vault/core';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useState } from 'react';
import { Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { useObservedValue } from '../../shared/observable';
import { useRecords } from '../../shared/records/hooks';
import { useKindViews } from '../../shared/records/kind-view';
import { RecordRow } from '../../shared/records/record-row';
import { Screen } from '../../shared/screen';
import { useIsPreview, useSession } from '../../shared/session';
import { Banner, Button, ChipGroup, Column, EmptyState, IconButton, SearchField, SPACING, Spinner } from '../../ui';
import { List } from '../../ui/list';
import { AddSheet } from './add-sheet';
import { useVaultItems } from './vault-items';

function ListHeader({ filter }: { filter: string | undefined }) {
  const summaries = useKindViews().filter(({ vaultFilter }) => filter && vaultFilter === filter);
  const isWaitingForKeys = useRecords(unopenedKind).some(
    ({ side, data }) => side === 'vault' && data.reason === 'key-missing',
  );
  return (
    <Column gap="sm" style={{ paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs }}>
      {isWaitingForKeys && (
        <Banner message="More shared items will appear when another family member next opens the app." />
      )}
      {!filter && <Slot name="vaultHeader" />}
      {summaries.map(({ kind, ListSummary }) => ListSummary && <ListSummary key={kind.name} />)}
    </Column>
  );
}

function VaultEmptyState({ query, filter, onAdd }: { query: string; filter: string | undefined; onAdd: () => void }) {
  const isFirstSyncRunning = useObservedValue(
    useSession().sync.status,
    (status) => !status.hasSynced && status.isOnline && status.failureCount === 0,
  );
  if (useIsPreview() || isFirstSyncRunning) return <Spinner />;
  if (query)
    return (
      <EmptyState
        icon={Search}
        title="Nothing found"
        message={filter ? 'Try another word, or choose All.' : 'Try another word.'}
      />
    );
  if (filter) return <EmptyState icon={Archive} title="Nothing here yet" message="Choose Add to make the first one." />;
  return (
    <EmptyState
      icon={Archive}
      title="Your vault is empty"
      message="Keep passports, policies and notes here. Only the people you choose can open them."
    >
      <Button label="Add your first document" onPress={onAdd} />
    </EmptyState>
  );
}

export function VaultScreen() {
  const { openScreen } = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const query = useDeferredValue(searchText.trim());
  const filters = new Set(useKindViews().flatMap(({ vaultFilter }) => vaultFilter ?? []));
  const filterOptions = [{ value: undefined, label: 'All' }, ...[...filters].map((label) => ({ value: label, label }))];
  return (
    <Screen
      title="Vault"
      isScrollable={false}
      actions={
        <>
          <Slot name="vaultAction" />
          <IconButton label="Trash" icon={Trash} onPress={() => openScreen('trash')} />
        </>
      }
      floatingAction={<Button label="Add" icon={Plus} variant="primary" onPress={() => setIsAdding(true)} />}
    >
      <Column gap="sm" grow>
        <Column style={{ paddingHorizontal: SPACING.lg }}>
          <SearchField label="Search the vault" value={searchText} onChange={setSearchText} />
        </Column>
        <ChipGroup label="Type" options={filterOptions} value={filter} onChange={setFilter} isScrollable />
        <List
          items={useVaultItems(query, filter)}
          getKey={({ record }) => record.id}
          renderItem={({ record, matchingLine }) => <RecordRow record={record} subtitle={matchingLine} />}
          header={query ? null : <ListHeader filter={filter} />}
          emptyState={<VaultEmptyState query={query} filter={filter} onAdd={() => setIsAdding(true)} />}
        />
      </Column>
      <AddSheet isOpen={isAdding} filter={filter} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
