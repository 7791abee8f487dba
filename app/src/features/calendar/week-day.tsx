import { getWeekday } from '@vault/core/days';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { formatCount, getPressedOpacity, MIN_TARGET_SIZE, Text } from '../../ui';
import type { CalendarDay } from './calendar-state';
import { DayNumber, MAX_GRID_FONT_SCALE } from './day-number';
import { formatLongDay, formatWeekday } from './descriptions';
import type { CalendarViewProps } from './view-props';

interface WeekDayButtonProps extends CalendarDay, Pick<CalendarViewProps, 'today' | 'onSelectDay'> {
  /** How many of the day's entries the week has no room for. */
  hiddenCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Heads one day of a week, and opens that day's whole list. */
export function WeekDayButton({ day, entries, today, onSelectDay, hiddenCount, style }: WeekDayButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${formatLongDay(day)}, ${formatCount(entries.length, 'item')}`}
      onPress={() => onSelectDay(day)}
      style={({ pressed }) => [styles.button, style, getPressedOpacity(pressed)]}
    >
      <Text variant="caption" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatWeekday(getWeekday(day), 'short')}
      </Text>
      <DayNumber day={day} isToday={day === today} />
      {hiddenCount > 0 && (
        <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          +{hiddenCount}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, alignItems: 'center' },
});
