import { View } from 'react-native';
import type { DateInputProps } from './date-input-props';
import { useFieldBoxStyle } from './text-field';
import { FONTS, useTheme } from './theme';

/** The browser's own picker, which shows and accepts the locale's format. */
export function DateInput({ mode, label, value, onChange, hasError }: DateInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <View style={useFieldBoxStyle({ hasError })}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 44,
          border: 0,
          background: 'none',
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: FONTS.regular,
          fontSize: 17,
        }}
      />
    </View>
  );
}
