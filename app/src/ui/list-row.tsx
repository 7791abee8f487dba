import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent, IconDisc } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, type Tone, useIsTextLarge, useTheme } from './theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** In a row with `onPress` it must not be interactive, since controls cannot nest. */
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress, isSelected }: ListRowProps) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const maxLineCount = isTextLarge ? 4 : 2;
  const content = (
    <>
      {leading ?? (icon && !isTextLarge && <IconDisc icon={icon} tone={tone} />)}
      <Column gap="none" grow style={isTextLarge && styles.largeTextColumn}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={onPress ? maxLineCount : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="textMuted" size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && { backgroundColor: colors.surfacePressed }]}
    >
      {content}
    </Pressable>
  );
}

/** A labelled, read-only value on a detail screen. It renders nothing without a value. */
export function DetailRow({
  label,
  value,
  trailing,
  isMonospace,
}: {
  label: string;
  value?: string;
  trailing?: ReactNode;
  isMonospace?: boolean;
}) {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <Column gap="none" grow>
        <Text variant="caption">{label}</Text>
        <Text variant={isMonospace ? 'code' : 'body'} selectable>
          {value}
        </Text>
      </Column>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.xs,
  },
  // A wide `trailing` wraps onto its own line instead of squeezing the title.
  largeTextColumn: { minWidth: '55%' },
});
