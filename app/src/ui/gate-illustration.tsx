import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { FLOWERS, GATE_PATHS } from './gate-shapes';
import { useTheme } from './theme';

/** The app's emblem: a closed garden gate in a hedge. */
export const GateIllustration = memo(function GateIllustration({ width = 280 }: { width?: number }) {
  const { colors, getAccentColor } = useTheme();
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={(width * 180) / 280} viewBox="0 0 280 180">
        <Circle cx={226} cy={38} r={22} fill={colors.warningSoft} />
        <Path d={GATE_PATHS.hedge} fill={colors.primarySoft} />
        <Path d={GATE_PATHS.gate} fill={colors.primary} />
        <Path d={GATE_PATHS.planks} stroke={colors.primarySoft} strokeWidth={2} opacity={0.45} />
        <Path d={GATE_PATHS.keyhole} fill={colors.background} />
        {FLOWERS.map(({ x, y, colorIndex }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={4}
            fill={colors.surface}
            stroke={getAccentColor(colorIndex)}
            strokeWidth={4}
          />
        ))}
        <Path d={GATE_PATHS.ground} fill={colors.primary} />
      </Svg>
    </View>
  );
});
