import {
  createNameSearch,
  describeLifespan,
  type FamilyGraph,
  listRelativeIds,
  type TreePerson,
} from '@vault/core/tree';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useNavigation } from '../../shared/navigation';
import { Column, EmptyState, formatList, ListRow, SearchField, SPACING } from '../../ui';
import { List } from '../../ui/list';
import { Portrait } from './portrait';

function describeLinks(graph: FamilyGraph, { id, data }: TreePerson): string {
  const listNames = (relation: 'parents' | 'partners') =>
    formatList(
      [...new Set(listRelativeIds(graph, id, relation))].flatMap((other) => graph.get(other)?.data.name ?? []),
    );
  const [parentNames, partnerNames] = [listNames('parents'), listNames('partners')];
  return [
    describeLifespan(data),
    parentNames && `Child of ${parentNames}`,
    partnerNames && `Partner of ${partnerNames}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PersonList({ graph }: { graph: FamilyGraph }) {
  const { openScreen } = useNavigation();
  const [query, setQuery] = useState('');
  const searchPeople = useMemo(() => createNameSearch(graph), [graph]);
  return (
    <Column gap="sm" grow>
      <Column style={{ paddingHorizontal: SPACING.lg }}>
        <SearchField label="Search the tree" onSearch={setQuery} />
      </Column>
      <List
        items={searchPeople(query)}
        getKey={({ id }) => id}
        renderItem={(person) => (
          <ListRow
            leading={<Portrait personId={person.id} />}
            title={person.data.name}
            subtitle={describeLinks(graph, person)}
            onPress={() => openScreen('record', { id: person.id })}
          />
        )}
        emptyState={<EmptyState icon={Search} title="Nobody found" message="Try another name, or add the person." />}
      />
    </Column>
  );
}
