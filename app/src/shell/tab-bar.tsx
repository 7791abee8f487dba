import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Tab } from '../shared/feature';
import { getPressedOpacity, Icon, RADIUS, Selectable, SPACING, Text, useIsWide, useTheme } from '../ui';

/** Five labels must fit a 320-point screen. */
const MAX_LABEL_SCALE = 1.15;

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/** Bottom tabs on a phone, and a side rail on a wide screen. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  if (useIsKeyboardOpen() && !isWide) return null;

  function selectTab(name: string, index: number): void {
    // The tab's stack listens for this event, and returns to its first screen on a second press.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[
        isWide ? styles.rail : [styles.bar, { paddingBottom: insets.bottom }],
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View role="tablist" style={isWide ? styles.railItems : styles.barItems}>
        {tabs.map(({ name, label, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Selectable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(name, index)}
              style={({ pressed }) => [styles.tab, !isWide && styles.barTab, getPressedOpacity(pressed)]}
            >
              <View style={[styles.indicator, isSelected && { backgroundColor: colors.primarySoft }]}>
                <Icon icon={icon} color={color} />
              </View>
              <Text
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Selectable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { width: 96, borderRightWidth: 1 },
  barItems: { flexDirection: 'row' },
  railItems: { gap: SPACING.sm, paddingTop: SPACING.md },
  tab: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  barTab: { flex: 1 },
  indicator: {
    width: 56,
    height: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  label: { fontSize: 12.5 },
});
