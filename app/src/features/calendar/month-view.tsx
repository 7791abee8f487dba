import { addDays } from '@vault/core/days';
import { StyleSheet, View } from 'react-native';
import { Row, SPACING, Text, useDelayedValue, useIsWide } from '../../ui';
import { useCalendarDays } from './calendar-state';
import { DayHeading, EntryList } from './entry-list';
import { MonthGrid } from './month-grid';
import type { CalendarViewProps } from './view-props';

/** The month, with the selected day's entries below it on a phone and beside it on a wide screen. */
export function MonthView(props: CalendarViewProps) {
  const { index, selectedDay, today, personId } = props;
  // The grid responds at once, and a busy day's rows follow.
  const listedDay = useDelayedValue(selectedDay);
  const sections = useCalendarDays(index, { from: listedDay, to: addDays(listedDay, 1) }, personId);
  const emptyState = (
    <>
      <DayHeading day={listedDay} today={today} />
      <Text color="textMuted" style={styles.emptyText}>
        Nothing planned. Choose Add event to put something here.
      </Text>
    </>
  );
  if (!useIsWide())
    return <EntryList sections={sections} today={today} emptyState={emptyState} header={<MonthGrid {...props} />} />;
  return (
    <Row grow gap="none" align="stretch" style={styles.wideLayout}>
      <MonthGrid {...props} />
      <View style={styles.dayPane}>
        <EntryList sections={sections} today={today} emptyState={emptyState} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  wideLayout: { paddingLeft: SPACING.lg, paddingBottom: SPACING.lg },
  dayPane: { width: '28%', minWidth: 240, maxWidth: 380 },
});
