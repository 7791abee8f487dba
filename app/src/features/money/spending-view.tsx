import { addMonths, countMonthsBetween, getMonthStart, getToday } from '@vault/core/days';
import { computeSpending, formatMoney, getLedger } from '@vault/core/money';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useRecordQuery } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { Card, ChipGroup, Column, EmptyState, IconButton, Row, Text, TEXT_STYLES } from '../../ui';
import { CategoryChart } from './category-chart';
import { formatMonth, MonthChart } from './month-chart';

const MONTHS_PER_PAGE = 6;

/** The chart page that contains `selectedMonth`. One page ends with `currentMonth`. */
function listPageMonths(selectedMonth: string, currentMonth: string): string[] {
  const pageIndex = Math.ceil(countMonthsBetween(currentMonth, selectedMonth) / MONTHS_PER_PAGE);
  const firstOffset = (pageIndex - 1) * MONTHS_PER_PAGE + 1;
  return Array.from({ length: MONTHS_PER_PAGE }, (_, index) => addMonths(currentMonth, firstOffset + index));
}

export function SpendingView() {
  const { bills } = useRecordQuery(getLedger);
  const currentMonth = getMonthStart(getToday(useSession().ports.clock));
  const spendingByCurrency = useMemo(() => computeSpending(bills), [bills]);
  const [month, setMonth] = useState(currentMonth);
  const [selectedCurrency, setSelectedCurrency] = useState('');
  const currencies = [...spendingByCurrency.keys()];
  const currency = spendingByCurrency.has(selectedCurrency) ? selectedCurrency : (currencies[0] ?? '');
  const spendingByMonth = spendingByCurrency.get(currency);
  if (!spendingByMonth)
    return (
      <EmptyState icon={ChartColumn} title="No spending yet" message="Add an expense to see where the money goes." />
    );

  const spending = spendingByMonth.get(month);
  return (
    <>
      <Card>
        {currencies.length > 1 && (
          <ChipGroup
            label="Currency"
            options={currencies.map((value) => ({ value, label: value }))}
            value={currency}
            onChange={setSelectedCurrency}
          />
        )}
        <Row>
          <IconButton label="Previous month" icon={ChevronLeft} onPress={() => setMonth(addMonths(month, -1))} />
          <Column gap="none" align="center" grow>
            <Text color="textMuted">{formatMonth(month)}</Text>
            <Text style={TEXT_STYLES.title}>{formatMoney(spending?.total ?? 0, currency)}</Text>
          </Column>
          <IconButton label="Next month" icon={ChevronRight} onPress={() => setMonth(addMonths(month, 1))} />
        </Row>
        <MonthChart
          months={listPageMonths(month, currentMonth)}
          spendingByMonth={spendingByMonth}
          currency={currency}
          selectedMonth={month}
          onSelect={setMonth}
        />
      </Card>
      {spending && <CategoryChart spending={spending} currency={currency} month={month} />}
    </>
  );
}
