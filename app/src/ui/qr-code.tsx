import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const SIZE = 220;

/** Always dark on white, which is what every camera reads. */
export function QrCode({ label, value }: { label: string; value: string }) {
  const { data, size } = encode(value, { border: 4, ecc: 'M' });
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="#FFFFFF" />
        <Path d={path} fill="#171B13" />
      </Svg>
    </View>
  );
}
