import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

const FLOWERS = [
  { x: 36, y: 128, colorIndex: 0 },
  { x: 62, y: 104, colorIndex: 4 },
  { x: 74, y: 146, colorIndex: 2 },
  { x: 208, y: 140, colorIndex: 5 },
  { x: 224, y: 110, colorIndex: 1 },
  { x: 250, y: 142, colorIndex: 4 },
];

/** The app's emblem: a closed garden gate in a hedge. */
export function GateIllustration({ width = 280 }: { width?: number }) {
  const { colors, getAccentColor } = useTheme();
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={(width * 180) / 280} viewBox="0 0 280 180">
        <Circle cx={226} cy={38} r={22} fill={colors.warningSoft} />
        <Path
          d="M8 172a40 40 0 0 1 14-66 44 44 0 0 1 50-32 68 68 0 0 1 136 0 42 42 0 0 1 48 36 38 38 0 0 1 16 62z"
          fill={colors.primarySoft}
        />
        <Path d="M94 172V80a46 46 0 0 1 92 0v92z" fill={colors.primary} />
        <Path
          d="M117 44v128M163 44v128M140 36v50M140 140v32"
          stroke={colors.primarySoft}
          strokeWidth={2}
          opacity={0.45}
        />
        <Path d="M140 95a11 11 0 0 1 5 20.8l3 15.2h-16l3-15.2A11 11 0 0 1 140 95z" fill={colors.background} />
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
        <Rect x={0} y={169} width={280} height={6} rx={3} fill={colors.primary} />
      </Svg>
    </View>
  );
}
