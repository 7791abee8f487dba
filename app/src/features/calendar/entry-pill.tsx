import { type CalendarEntry, isAllDay, getOccurrenceId } from '@vault/core/calendar';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getPressedOpacity, SPACING, Text } from '../../ui';
import { useOpenEntry, useReminderState } from './calendar-state';
import { describeTimeOnDay } from './descriptions';
import { useGetEntryColors } from './entry-style';

/** Appended to a hex color. It is faint enough for the theme's text to keep its contrast. */
const TINT_ALPHA = '29';

/** A stripe with one segment per person. */
export function ColorBar({ colors, style }: { colors: readonly string[]; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.bar, style]}>
      {colors.map((backgroundColor, index) => (
        <View key={index} style={{ flex: 1, backgroundColor }} />
      ))}
    </View>
  );
}

interface EntryPillProps {
  entry: CalendarEntry;
  caption?: string;
  titleLineCount?: number;
}

export function EntryPill({ entry, caption, titleLineCount = 1 }: EntryPillProps) {
  const colors = useGetEntryColors()(entry);
  const isDone = useReminderState(getOccurrenceId(entry))?.isDone;
  return (
    <View style={[styles.pill, { backgroundColor: `${colors[0]}${TINT_ALPHA}` }]}>
      <ColorBar colors={colors} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={titleLineCount} style={[styles.text, isDone && styles.done]}>
          {entry.title}
        </Text>
        {caption ? (
          <Text variant="caption" color="text" numberOfLines={1} style={styles.text}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface EntryButtonProps extends Omit<EntryPillProps, 'caption'> {
  day: string;
  style?: StyleProp<ViewStyle>;
}

export function EntryButton({ day, style, ...pill }: EntryButtonProps) {
  const openEntry = useOpenEntry();
  return (
    <Pressable
      role="button"
      onPress={() => openEntry(pill.entry)}
      style={({ pressed }) => [style, getPressedOpacity(pressed)]}
    >
      <EntryPill {...pill} caption={isAllDay(pill.entry) ? undefined : describeTimeOnDay(pill.entry, day)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { width: 4, alignSelf: 'stretch', overflow: 'hidden' },
  pill: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', borderRadius: 6, overflow: 'hidden' },
  texts: { flex: 1, paddingHorizontal: SPACING.xs + 2, paddingVertical: 1 },
  text: { flexShrink: 0 },
  done: { textDecorationLine: 'line-through' },
});
