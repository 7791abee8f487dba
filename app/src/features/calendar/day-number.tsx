import { StyleSheet, View } from 'react-native';
import { RADIUS, Text, useTheme } from '../../ui';

/** Seven of these must fit across a phone. The day's control has the whole date as its label. */
export const MAX_GRID_FONT_SCALE = 1.3;

export function DayNumber({ day, isToday, isMuted }: { day: string; isToday: boolean; isMuted?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, isToday && { backgroundColor: colors.primary }]}>
      <Text
        variant={isMuted ? 'body' : 'strong'}
        color={isToday ? 'onPrimary' : isMuted ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { minWidth: 30, minHeight: 30, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
