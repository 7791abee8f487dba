import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorName, getToneColors, RADIUS, type Tone, useTheme } from './theme';

/** Import each icon by its own path, such as `lucide-react-native/icons/plus`: Metro does not tree-shake. */
export type IconComponent = LucideIcon;

export const Icon = memo(function Icon({
  icon: Component,
  color = 'text',
  size = 22,
}: {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Component color={colors[color]} size={size} />
    </View>
  );
});

export const IconDisc = memo(function IconDisc({
  icon,
  tone = 'primary',
  size = 44,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}) {
  const { background } = getToneColors(useTheme(), tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
});
