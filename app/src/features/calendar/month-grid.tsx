import { getMonthGridRange } from '@vault/core/calendar';
import { getMonthStart, getWeekday } from '@vault/core/days';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, formatCount, RADIUS, Row, SPACING, Text, useIsWide, useTheme } from '../../ui';
import { type CalendarDay, useCalendarDays } from './calendar-state';
import { DayNumber, MAX_GRID_FONT_SCALE } from './day-number';
import { formatLongDay, formatWeekday } from './descriptions';
import { EntryPill } from './entry-pill';
import { useGetEntryColors } from './entry-style';
import type { CalendarViewProps } from './view-props';

const MAX_DOT_COUNT = 4;
const CELL_HEADER_HEIGHT = 38;
const PILL_HEIGHT = 24;

const DayDots = memo(function DayDots({ entries }: Pick<CalendarDay, 'entries'>) {
  const colors = new Set(entries.slice(0, MAX_DOT_COUNT).flatMap(useGetEntryColors()));
  return (
    <View style={styles.dots}>
      {[...colors].slice(0, MAX_DOT_COUNT).map((backgroundColor, index) => (
        <View key={index} style={[styles.dot, { backgroundColor }]} />
      ))}
    </View>
  );
});

interface DayCellProps extends CalendarDay, Pick<CalendarViewProps, 'selectedDay' | 'today' | 'onSelectDay'> {
  /** Undefined on a phone, where entries are dots. */
  pillCount?: number;
}

function DayCell({ day, entries, selectedDay, today, onSelectDay, pillCount }: DayCellProps) {
  const { colors } = useTheme();
  const isSelected = day === selectedDay;
  const number = (
    <DayNumber day={day} isToday={day === today} isMuted={getMonthStart(day) !== getMonthStart(selectedDay)} />
  );
  const labels = [
    formatLongDay(day),
    formatCount(entries.length, 'item'),
    day === today && 'today',
    isSelected && 'selected',
  ];
  return (
    <Pressable
      role="button"
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={() => onSelectDay(day)}
      style={({ pressed }) => [
        styles.cell,
        pillCount === undefined && styles.narrowCell,
        pressed && { backgroundColor: colors.surfacePressed },
        isSelected && { borderColor: colors.primary },
      ]}
    >
      {pillCount === undefined ? (
        <>
          {number}
          <DayDots entries={entries} />
        </>
      ) : (
        <>
          <Row justify="space-between" gap="none" style={styles.cellHeader}>
            {number}
            {entries.length > pillCount && <Text variant="caption">+{entries.length - pillCount}</Text>}
          </Row>
          {entries.slice(0, pillCount).map((entry, index) => (
            <View key={index}>
              <EntryPill entry={entry} />
            </View>
          ))}
        </>
      )}
    </Pressable>
  );
}

export function MonthGrid({ index, firstWeekday, personId, ...cell }: CalendarViewProps) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const [weekHeight, setWeekHeight] = useState(0);
  const days = useCalendarDays(index, getMonthGridRange(cell.selectedDay, firstWeekday), personId);
  const weeks = Array.from({ length: days.length / 7 }, (_, weekIndex) => days.slice(weekIndex * 7, weekIndex * 7 + 7));
  const pillCount = Math.max(0, Math.floor((weekHeight - CELL_HEADER_HEIGHT) / (PILL_HEIGHT * fontScale)));
  return (
    <Card gap="none" padding="xs" grow={isWide}>
      <Row gap="none" aria-hidden>
        {days.slice(0, 7).map(({ day }, position) => (
          <Text
            key={position}
            variant="caption"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(getWeekday(day), 'short')}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row
          key={weekIndex}
          gap="none"
          align="stretch"
          grow={isWide}
          style={isWide && { borderTopWidth: 1, borderColor: colors.border }}
          onLayout={weekIndex === 0 ? ({ nativeEvent }) => setWeekHeight(nativeEvent.layout.height) : undefined}
        >
          {week.map((calendarDay, position) => (
            <DayCell key={position} {...calendarDay} {...cell} pillCount={isWide ? pillCount : undefined} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  cell: {
    flex: 1,
    gap: 2,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  narrowCell: { alignItems: 'center', paddingBottom: 3, borderRadius: RADIUS.field },
  cellHeader: { paddingRight: SPACING.xs },
  dots: { height: 6, flexDirection: 'row', gap: 2 },
  dot: { width: 6, borderRadius: RADIUS.pill },
});
