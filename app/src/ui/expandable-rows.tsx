import { Fragment, type ReactNode, useState } from 'react';
import { Button } from './button';
import { RowGroup, Section } from './layout';

const ROWS_PER_EXPANSION = 100;

interface ExpandableRowsProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  initialRowCount?: number;
}

/** A section of a scrolling screen that shows its first rows, and more on request. It renders nothing when empty. */
export function ExpandableRows<Item>({ title, items, renderRow, initialRowCount = 5 }: ExpandableRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (items.length === 0) return null;
  const nextRowCount = Math.min(items.length - rowCount, ROWS_PER_EXPANSION);
  return (
    <Section title={title}>
      <RowGroup>
        {items.slice(0, rowCount).map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
        {nextRowCount > 0 && (
          <Button
            label={`Show ${nextRowCount} more`}
            variant="plain"
            isCompact
            onPress={() => setRowCount(rowCount + nextRowCount)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
