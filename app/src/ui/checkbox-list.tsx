import { type ReactNode, useState } from 'react';
import { CheckboxRow, type ToggleProps } from './choice';
import { Column } from './layout';
import { List } from './list';
import { Text } from './text';
import { SearchField } from './text-field';
import { SPACING } from './theme';

interface CheckboxListProps {
  items: readonly (ToggleProps & { key: string })[];
  header?: ReactNode;
}

/** A searchable, virtualized list of checkboxes. Put it in a `Screen` with `isScrollable={false}`. */
export function CheckboxList({ items, header }: CheckboxListProps) {
  const [query, setQuery] = useState('');
  return (
    <Column gap="xs" grow>
      <Column style={{ paddingHorizontal: SPACING.lg }}>
        <SearchField label="Search" onSearch={setQuery} />
      </Column>
      <List
        items={items.filter(({ label, hint = '' }) => `${label} ${hint}`.toLowerCase().includes(query.toLowerCase()))}
        getKey={({ key }) => key}
        renderItem={({ label, hint, value, onChange }) => (
          <Column style={{ paddingHorizontal: SPACING.sm }}>
            <CheckboxRow label={label} hint={hint} value={value} onChange={onChange} />
          </Column>
        )}
        header={<Column padding="sm">{header}</Column>}
        emptyState={
          <Text color="textMuted" align="center">
            {query ? 'Nothing matches. Try another spelling.' : 'There is nothing to choose from yet.'}
          </Text>
        }
      />
    </Column>
  );
}
