import { type CalendarEntry, isAllDay, layOutDay, type PlacedEntry } from '@vault/core/calendar';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, formatTimeOfDay, MIN_TARGET_SIZE, Row, SPACING, Text, useTheme } from '../../ui';
import type { CalendarDay } from './calendar-state';
import { MAX_GRID_FONT_SCALE } from './day-number';
import { EntryButton } from './entry-pill';
import type { CalendarViewProps } from './view-props';
import { WeekDayButton } from './week-day';

const HOUR_HEIGHT = 48;
const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
const HOUR_LABEL_WIDTH = 72;
const FIRST_VISIBLE_HOUR = 7.5;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MAX_COLUMN_COUNT = 3;
const MAX_ALL_DAY_COUNT = 2;

function getEntryPosition({ startMinute, endMinute, columnIndex, columnCount }: PlacedEntry): ViewStyle {
  const widthPercent = 100 / Math.min(columnCount, MAX_COLUMN_COUNT);
  return {
    position: 'absolute',
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT,
    left: `${columnIndex * widthPercent}%`,
    width: `${widthPercent}%`,
    padding: 1,
  };
}

function selectVisibleEntries({ day, entries }: CalendarDay): { allDay: CalendarEntry[]; timed: PlacedEntry[] } {
  const placed = layOutDay(
    entries.filter((entry) => !isAllDay(entry)),
    day,
    MIN_TARGET_SIZE / MINUTE_HEIGHT,
  );
  return {
    allDay: entries.filter(isAllDay).slice(0, MAX_ALL_DAY_COUNT),
    timed: placed.filter(({ columnIndex }) => columnIndex < MAX_COLUMN_COUNT),
  };
}

function HourLines() {
  const { colors } = useTheme();
  return HOURS.slice(1).map((hour) => (
    <Row key={hour} aria-hidden gap="none" style={[styles.hourLine, { top: (hour - 0.5) * HOUR_HEIGHT }]}>
      <Text variant="caption" align="right" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.hourLabel}>
        {formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`)}
      </Text>
      <View style={{ flex: 1, height: 1, backgroundColor: colors.border }} />
    </Row>
  ));
}

export function WeekGrid({ days, today, now, onSelectDay }: CalendarViewProps & { days: CalendarDay[] }) {
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const columns = days.map((calendarDay) => ({ ...calendarDay, ...selectVisibleEntries(calendarDay) }));
  const columnStyle = [styles.column, { borderColor: colors.border }];
  const nowTop = Number(now.slice(11, 13)) * HOUR_HEIGHT + Number(now.slice(14, 16)) * MINUTE_HEIGHT;
  return (
    <Card gap="none" padding="none" grow style={styles.card}>
      <Row gap="none" align="stretch" style={[styles.header, { borderColor: colors.border }]}>
        {columns.map(({ day, entries, allDay, timed }) => (
          <View key={day} style={columnStyle}>
            <WeekDayButton
              day={day}
              entries={entries}
              today={today}
              onSelectDay={onSelectDay}
              hiddenCount={entries.length - allDay.length - timed.length}
              style={styles.dayButton}
            />
            {allDay.map((entry) => (
              <EntryButton key={entry.key} entry={entry} day={day} titleLineCount={2} style={styles.allDayEntry} />
            ))}
          </View>
        ))}
      </Row>
      <ScrollView
        ref={scrollView}
        // A scroll bar would push the columns out of line with their headers.
        showsVerticalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({ y: FIRST_VISIBLE_HOUR * HOUR_HEIGHT, animated: false })
        }
      >
        <Row gap="none" align="stretch" style={styles.hours}>
          <HourLines />
          {columns.map(({ day, timed }) => (
            <View key={day} style={columnStyle}>
              {timed.map((placed) => (
                <EntryButton key={placed.entry.key} entry={placed.entry} day={day} style={getEntryPosition(placed)} />
              ))}
              {day === today && <View style={[styles.nowLine, { top: nowTop, backgroundColor: colors.danger }]} />}
            </View>
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg, overflow: 'hidden' },
  header: { paddingLeft: HOUR_LABEL_WIDTH, borderBottomWidth: 1 },
  column: { flex: 1, borderLeftWidth: 1 },
  dayButton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
  },
  allDayEntry: { minHeight: MIN_TARGET_SIZE, padding: 1 },
  hours: { height: HOURS.length * HOUR_HEIGHT, paddingLeft: HOUR_LABEL_WIDTH },
  hourLine: { position: 'absolute', left: 0, right: 0, height: HOUR_HEIGHT },
  hourLabel: { width: HOUR_LABEL_WIDTH, paddingRight: SPACING.sm },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
});
