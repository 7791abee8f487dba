import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { RADIUS, useTheme } from './theme';

/** Decorative: show the name beside it, or put it in the parent's label. */
export const Avatar = memo(function Avatar({
  name,
  colorIndex,
  size = 44,
}: {
  name: string;
  colorIndex: number;
  size?: number;
}) {
  const theme = useTheme();
  const [initial = '?'] = name.trim();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: theme.getAccentColor(colorIndex),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant="strong"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.7 }}
      >
        {initial.toLocaleUpperCase()}
      </Text>
    </View>
  );
});
