import { getWeekRange } from '@vault/core/calendar';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, Row, SPACING, useIsWide, useTheme } from '../../ui';
import { List } from '../../ui/list';
import { useCalendarDays } from './calendar-state';
import { EntryButton } from './entry-pill';
import type { CalendarViewProps } from './view-props';
import { WeekDayButton } from './week-day';
import { WeekGrid } from './week-grid';

const MAX_ENTRIES_PER_DAY = 8;

/** Seven columns of hours on a wide screen. On a phone those would be too narrow to read, so each day is a row. */
export function WeekView(props: CalendarViewProps) {
  const { index, selectedDay, firstWeekday, personId, today, onSelectDay } = props;
  const { colors } = useTheme();
  const days = useCalendarDays(index, getWeekRange(selectedDay, firstWeekday), personId);
  if (useIsWide()) return <WeekGrid {...props} days={days} />;
  return (
    <List
      items={days}
      getKey={({ day }) => day}
      emptyState={null}
      renderItem={({ day, entries }) => (
        <Row gap="sm" style={[styles.day, { borderColor: colors.border }]}>
          <WeekDayButton
            day={day}
            entries={entries}
            today={today}
            onSelectDay={onSelectDay}
            hiddenCount={entries.length - MAX_ENTRIES_PER_DAY}
          />
          <Row gap="xs" align="stretch" grow wrap>
            {entries.slice(0, MAX_ENTRIES_PER_DAY).map((entry) => (
              <EntryButton key={entry.key} entry={entry} day={day} titleLineCount={2} style={styles.entry} />
            ))}
          </Row>
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { borderTopWidth: 1, paddingVertical: SPACING.xs + 2, marginHorizontal: SPACING.sm },
  entry: { flexBasis: '45%', flexGrow: 1, minHeight: MIN_TARGET_SIZE },
});
