import { View } from 'react-native';
import { Column, RADIUS, Row, Text } from '../../ui';

const BAR_HEIGHT = 8;

interface AmountBarProps {
  label: string;
  amountText: string;
  fraction: number;
  color: string;
}

/** One row of a horizontal bar chart. */
export function AmountBar({ label, amountText, fraction, color }: AmountBarProps) {
  return (
    <Column gap="xs" grow>
      <Row justify="space-between" gap="none" wrap>
        <Text>{label}</Text>
        <Text variant="strong">{amountText}</Text>
      </Row>
      <View
        style={{
          width: `${fraction * 100}%`,
          minWidth: BAR_HEIGHT,
          height: BAR_HEIGHT,
          borderRadius: RADIUS.pill,
          backgroundColor: color,
        }}
      />
    </Column>
  );
}
