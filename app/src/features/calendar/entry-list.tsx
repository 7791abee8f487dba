import type { CalendarEntry } from '@vault/core/calendar';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, Text } from '../../ui';
import { List, type ListProps } from '../../ui/list';
import { describeDay } from './descriptions';
import { EntryRow } from './entry-row';

/** A section without a day holds the overdue reminders. */
export interface EntrySection {
  day?: string;
  entries: readonly CalendarEntry[];
}

/** A row without an entry is its section's heading. */
interface ListItem {
  day?: string;
  entry?: CalendarEntry;
}

export function DayHeading({ day, today }: { day?: string; today: string }) {
  return (
    <Text role="heading" aria-level={3} variant="label" color={day ? 'primary' : 'warning'} style={styles.heading}>
      {day ? describeDay(day, today) : 'Overdue'}
    </Text>
  );
}

interface EntryListProps extends Pick<ListProps<ListItem>, 'header' | 'footer' | 'emptyState'> {
  sections: readonly EntrySection[];
  today: string;
}

export function EntryList({ sections, today, ...list }: EntryListProps) {
  const items = useMemo(
    () =>
      sections.flatMap(({ day, entries }): ListItem[] =>
        entries.length > 0 ? [{ day }, ...entries.map((entry) => ({ day, entry }))] : [],
      ),
    [sections],
  );
  return (
    <List
      {...list}
      items={items}
      getKey={({ day, entry }) => `${day}/${entry?.key}`}
      getItemType={({ entry }) => (entry ? 'entry' : 'heading')}
      renderItem={({ day, entry }) =>
        entry ? <EntryRow entry={entry} day={day} /> : <DayHeading day={day} today={today} />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 2 },
});
