import { formatMoney, type SpendingByMonth } from '@vault/core/money';
import { StyleSheet, View } from 'react-native';
import { formatDay, getPressedOpacity, RADIUS, Row, Selectable, SPACING, Text, useTheme } from '../../ui';

const MAX_BAR_HEIGHT = 130;

export function formatMonth(month: string): string {
  return formatDay(month, { month: 'long', year: 'numeric' });
}

interface MonthChartProps {
  months: readonly string[];
  spendingByMonth: SpendingByMonth;
  currency: string;
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function MonthChart({ months, spendingByMonth, currency, selectedMonth, onSelect }: MonthChartProps) {
  const { colors } = useTheme();
  const getTotal = (month: string) => spendingByMonth.get(month)?.total ?? 0;
  const maxTotal = Math.max(1, ...months.map(getTotal));
  return (
    <Row role="radiogroup" aria-label="Spending by month" gap="none" align="flex-start">
      {months.map((month) => {
        const isSelected = month === selectedMonth;
        const barStyle = {
          height: (getTotal(month) / maxTotal) * MAX_BAR_HEIGHT,
          borderColor: colors.primary,
          backgroundColor: isSelected ? colors.primary : colors.primarySoft,
        };
        return (
          <Selectable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatMonth(month)}: ${formatMoney(getTotal(month), currency)}`}
            onPress={() => onSelect(month)}
            style={({ pressed }) => [styles.column, getPressedOpacity(pressed)]}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, barStyle]} />
            </View>
            <Text variant={isSelected ? 'label' : 'caption'} numberOfLines={1} adjustsFontSizeToFit>
              {formatDay(month, { month: 'short' })}
            </Text>
          </Selectable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  plot: { height: MAX_BAR_HEIGHT, width: '66%', justifyContent: 'flex-end' },
  bar: { minHeight: 2, borderWidth: 1, borderRadius: RADIUS.small },
});
