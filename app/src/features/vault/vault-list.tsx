import { unopenedKind } from '@vault/core';
import { findSearchExcerpt } from '@vault/core/search';
import Archive from 'lucide-react-native/icons/archive';
import Search from 'lucide-react-native/icons/search';
import { memo, useMemo, useState } from 'react';
import { Slot } from '../../shared/feature';
import { useObservedValue } from '../../shared/observable';
import { useRecords } from '../../shared/records/hooks';
import { useKindViews } from '../../shared/records/kind-view';
import { RecordRow } from '../../shared/records/record-row';
import { useIsPreview, useSession } from '../../shared/session';
import {
  Banner,
  Button,
  ChipGroup,
  type ChoiceProps,
  Column,
  EmptyState,
  SearchField,
  SPACING,
  Spinner,
} from '../../ui';
import { LazyList } from '../../ui/list';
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

interface ResultListProps {
  query: string;
  filter: string | undefined;
  onAdd: () => void;
}

function VaultEmptyState({ query, filter, onAdd }: ResultListProps) {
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

function ResultList({ query, filter, onAdd }: ResultListProps) {
  const header = useMemo(() => (query ? null : <ListHeader filter={filter} />), [query, filter]);
  return (
    <LazyList
      listItems={useVaultItems(query, filter)}
      getKey={({ id }) => id}
      renderItem={(record) => (
        <RecordRow record={record} subtitle={query ? findSearchExcerpt(record, query) : undefined} />
      )}
      header={header}
      emptyState={<VaultEmptyState query={query} filter={filter} onAdd={onAdd} />}
    />
  );
}

const FilterChips = memo(function FilterChips(props: Pick<ChoiceProps<string | undefined>, 'value' | 'onChange'>) {
  const filters = new Set(useKindViews().flatMap(({ vaultFilter }) => vaultFilter ?? []));
  const options = [{ value: undefined, label: 'All' }, ...[...filters].map((label) => ({ value: label, label }))];
  return <ChipGroup label="Type" options={options} isScrollable {...props} />;
});

interface VaultListProps extends Omit<ResultListProps, 'query'> {
  onFilter: (filter: string | undefined) => void;
}

/** Holds the query, so that a search renders nothing else of the screen. */
export function VaultList({ filter, onFilter, onAdd }: VaultListProps) {
  const [query, setQuery] = useState('');
  return (
    <Column gap="sm" grow>
      <Column style={{ paddingHorizontal: SPACING.lg }}>
        <SearchField label="Search the vault" onSearch={setQuery} />
      </Column>
      <FilterChips value={filter} onChange={onFilter} />
      <ResultList query={query} filter={filter} onAdd={onAdd} />
    </Column>
  );
}
