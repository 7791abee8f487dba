import { canEditRecord, type Session, type VaultRecord } from '@vault/core';
import { type Budget, expenseKind, formatMoney, getOccasionCosts } from '@vault/core/money';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { useSession } from '../../shared/session';
import { Badge, Button, Card, ExpandableRows, formatList, ProgressBar, Row, Section, Text } from '../../ui';

function BudgetProgress({ budget: { amount, currency }, spentAmount }: { budget: Budget; spentAmount: number }) {
  const isOverBudget = spentAmount > amount;
  const tone = isOverBudget ? 'danger' : 'primary';
  const difference = formatMoney(Math.abs(amount - spentAmount), currency);
  return (
    <>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="strong">
          {formatMoney(spentAmount, currency)} of {formatMoney(amount, currency)}
        </Text>
        <Badge label={`${difference} ${isOverBudget ? 'over' : 'left'}`} tone={tone} />
      </Row>
      <ProgressBar label="Budget spent" fraction={spentAmount / amount} tone={tone} />
    </>
  );
}

export function BudgetSection({ occasion }: { occasion: VaultRecord }) {
  const { id } = occasion;
  const { openScreen } = useNavigation();
  const openNewRecordForm = useOpenNewRecordForm();
  const { budget, expenses, totalsByCurrency } = useRecordQuery(
    useCallback((session: Session) => getOccasionCosts(session, id), [id]),
  );
  const unbudgetedTotals = [...totalsByCurrency]
    .filter(([currency]) => currency !== budget?.currency)
    .map(([currency, total]) => formatMoney(total, currency));
  const editButton = canEditRecord(useSession(), occasion) && (
    <Button
      label={budget ? 'Change budget' : 'Set a budget'}
      variant="plain"
      isCompact
      onPress={() => openScreen('budget', { id })}
    />
  );
  return (
    <>
      <Section title="Budget" action={editButton}>
        <Card>
          {budget && <BudgetProgress budget={budget} spentAmount={totalsByCurrency.get(budget.currency) ?? 0} />}
          {unbudgetedTotals.length > 0 && (
            <Text>
              {budget ? 'Also spent' : 'Spent so far'}: {formatList(unbudgetedTotals)}
            </Text>
          )}
          <Button
            label="Add expense"
            icon={Plus}
            isCompact
            onPress={() => openNewRecordForm(expenseKind, { occasionId: id })}
          />
        </Card>
      </Section>
      <ExpandableRows title="Expenses" items={expenses} renderRow={(record) => <RecordRow record={record} />} />
    </>
  );
}
