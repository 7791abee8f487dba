import type { Session } from '@vault/core';
import { type AttentionItem, type CalendarIndex, listAttentionItems } from '@vault/core/calendar';
import { addDays } from '@vault/core/days';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Button, formatCount, MIN_TARGET_SIZE, Row, RowGroup, SPACING, Text } from '../../ui';
import { useLocalClock, usePrefetchedIndex } from './calendar-state';
import { EntryRow } from './entry-row';

/** Leaves the Vault's list visible on a small phone. */
const COLLAPSED_ROW_COUNT = 2;
const ROWS_PER_EXPANSION = 20;

function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Expires today';
  const duration = formatCount(Math.abs(daysLeft), 'day');
  return daysLeft > 0 ? `Expires in ${duration}` : `Expired ${duration} ago`;
}

function renderItem(item: AttentionItem, today: string) {
  return item.type === 'expiry' ? (
    <RecordRow key={item.record.id} record={item.record} subtitle={describeDaysLeft(item.daysLeft)} />
  ) : (
    <EntryRow
      key={`${item.type}/${item.entry.key}`}
      entry={item.entry}
      day={item.type === 'today' ? today : undefined}
    />
  );
}

function TodayRows({ index, now, today }: { index: CalendarIndex; now: string; today: string }) {
  const items = useRecordQuery(
    useCallback((session: Session) => listAttentionItems(session, index, now), [index, now]),
  );
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (items.length === 0) return null;
  const hiddenCount = items.length - rowCount;
  return (
    <RowGroup>
      <Row justify="space-between" gap="none" wrap style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" color="primary">
          For today
        </Text>
        {items.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={hiddenCount > 0 ? `${hiddenCount} more` : 'Show less'}
            variant="plain"
            isCompact
            onPress={() => setRowCount(hiddenCount > 0 ? rowCount + ROWS_PER_EXPANSION : COLLAPSED_ROW_COUNT)}
          />
        )}
      </Row>
      {items.slice(0, rowCount).map((item) => renderItem(item, today))}
    </RowGroup>
  );
}

/** Renders nothing when nothing needs attention. */
export function TodayCard() {
  const { zone, now, today } = useLocalClock();
  const index = usePrefetchedIndex(zone, { from: today, to: addDays(today, 1) });
  return index ? <TodayRows index={index} now={now} today={today} /> : null;
}

const styles = StyleSheet.create({ heading: { minHeight: MIN_TARGET_SIZE, paddingLeft: SPACING.md } });
