import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, SPACING, useIsTextLarge, useTheme } from './theme';

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primary' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  plain: { background: undefined, foreground: 'primary' },
} satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For screen readers, where several buttons have the same `label`. It must contain `label`. */
  accessibilityLabel?: string;
}

export function getPressedOpacity(isPressed: boolean, isDisabled = false): { opacity: number } {
  if (isDisabled) return { opacity: 0.45 };
  return { opacity: isPressed ? 0.7 : 1 };
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
}: ButtonProps) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      // A busy button stays enabled, so that it keeps the keyboard focus.
      onPress={isBusy ? undefined : () => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        getPressedOpacity(pressed, isDisabled),
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isTextLarge && <Icon icon={icon} color={foreground} size={20} />
      )}
      <Text variant={isCompact ? 'label' : 'strong'} color={foreground} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  isDisabled,
  badgeCount = 0,
}: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isDisabled'> & { icon: IconComponent; badgeCount?: number }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.iconButton,
        background && { backgroundColor: colors[background] },
        getPressedOpacity(pressed, isDisabled),
      ]}
    >
      <Icon icon={icon} color={foreground} />
      {badgeCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="label" color="onPrimary" allowFontScaling={false} style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
  },
  badgeText: { fontSize: 11, lineHeight: 18 },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
