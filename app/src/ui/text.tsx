import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, FONTS, useTheme } from './theme';

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  code: { fontFamily: FONTS.monospace, fontSize: 18, lineHeight: 26 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
}

const HEADING_PROPS: Partial<Record<string, object>> = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
};

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'caption' ? 'textMuted' : 'text',
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  // An English sentence may start with a right-to-left name. Selectable text is a member's own, in any language.
  const direction = props.selectable ? undefined : styles.leftToRight;
  return (
    <NativeText
      {...HEADING_PROPS[variant]}
      {...props}
      style={[
        TEXT_STYLES[variant],
        styles.shrinkable,
        direction,
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1, minWidth: 0 },
  leftToRight: { writingDirection: 'ltr' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
