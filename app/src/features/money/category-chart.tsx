import type { Session } from '@vault/core';
import {
  type BillFilter,
  CATEGORIES,
  type Category,
  CATEGORY_LABELS,
  findBills,
  formatMoney,
  type Spending,
} from '@vault/core/money';
import { useCallback, useState } from 'react';
import { Pressable } from 'react-native';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import {
  Card,
  Column,
  ExpandableRows,
  formatCount,
  formatDay,
  getPressedOpacity,
  IconDisc,
  Row,
  Section,
  useTheme,
} from '../../ui';
import { AmountBar } from './amount-bar';
import { CATEGORY_ICONS } from './category-icons';

function CategoryBills({ currency, month, category }: BillFilter) {
  const bills = useRecordQuery(
    useCallback((session: Session) => findBills(session, { currency, month, category }), [currency, month, category]),
  );
  return (
    <ExpandableRows
      title={formatCount(bills.length, 'expense')}
      items={bills}
      renderRow={({ record, bill }) => (
        <RecordRow record={record} subtitle={`${formatMoney(bill.terms.amount, currency)} · ${formatDay(bill.date)}`} />
      )}
    />
  );
}

export function CategoryChart({ spending, currency, month }: Omit<BillFilter, 'category'> & { spending: Spending }) {
  const theme = useTheme();
  const [expandedCategory, setExpandedCategory] = useState<Category>();
  const totals = [...spending.totalsByCategory].sort(([, a], [, b]) => b - a);
  const maxTotal = Math.max(...spending.totalsByCategory.values());
  return (
    <Section title="By category">
      <Card gap="lg">
        {totals.map(([category, total]) => (
          <Column key={category}>
            <Pressable
              role="button"
              aria-expanded={category === expandedCategory}
              onPress={() => setExpandedCategory(category === expandedCategory ? undefined : category)}
              style={({ pressed }) => getPressedOpacity(pressed)}
            >
              <Row>
                <IconDisc icon={CATEGORY_ICONS[category]} />
                <AmountBar
                  label={CATEGORY_LABELS[category]}
                  amountText={formatMoney(total, currency)}
                  fraction={total / maxTotal}
                  color={theme.getAccentColor(CATEGORIES.indexOf(category))}
                />
              </Row>
            </Pressable>
            {category === expandedCategory && <CategoryBills currency={currency} month={month} category={category} />}
          </Column>
        ))}
      </Card>
    </Section>
  );
}
