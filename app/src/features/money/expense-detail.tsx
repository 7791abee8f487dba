import { getPerson } from '@vault/core';
import { getToday } from '@vault/core/days';
import {
  CATEGORY_LABELS,
  type Expense,
  findNextBillDay,
  formatMoney,
  listBills,
  splitAmount,
  toCategory,
} from '@vault/core/money';
import { View } from 'react-native';
import { FileImage } from '../../shared/file-image';
import { PersonAvatar, useSessionWithPeople } from '../../shared/people';
import type { DetailProps } from '../../shared/records/kind-view';
import { DetailRow, ExpandableRows, formatDay, ListRow, RowGroup, Section, Text } from '../../ui';
import { AmountCard } from './amount-card';
import { CATEGORY_ICONS } from './category-icons';
import { getObjectName, REPEAT_LABELS } from './descriptions';
import { LinkedRecordRow } from './linked-records';

const SPLIT_TITLES = { equal: 'Split equally', exact: 'Split by amounts', shares: 'Split by shares' };

function ShareList({ expense }: { expense: Expense }) {
  const session = useSessionWithPeople();
  return (
    <Section title={SPLIT_TITLES[expense.splitMethod]}>
      <RowGroup>
        <View role="list" aria-label="Shares">
          {[...splitAmount(expense)].map(([personId, share]) => (
            <View key={personId} role="listitem" accessible>
              <ListRow
                leading={<PersonAvatar personId={personId} />}
                title={getPerson(session, personId).name}
                subtitle={personId === expense.payerId ? 'Paid' : undefined}
                trailing={<Text variant="strong">{formatMoney(share, expense.currency)}</Text>}
              />
            </View>
          ))}
        </View>
      </RowGroup>
    </Section>
  );
}

export function ExpenseDetail({ record: { data: expense, files } }: DetailProps<Expense>) {
  const session = useSessionWithPeople();
  const today = getToday(session.ports.clock);
  const { date, repeat, repeatUntil } = expense;
  const category = toCategory(expense.category);
  const nextBillDay = findNextBillDay(expense, today);
  const receipt = files.find(({ id }) => id === expense.receiptFileId);
  const describePayer = (payerId: string) => `Paid by ${getObjectName(session, payerId)}`;
  return (
    <>
      <AmountCard icon={CATEGORY_ICONS[category]} money={expense} caption={describePayer(expense.payerId)} />
      <ShareList expense={expense} />
      <RowGroup>
        <DetailRow label={repeat ? `${REPEAT_LABELS[repeat]}, from` : 'Date'} value={formatDay(date)} />
        <DetailRow label="Next bill" value={nextBillDay && formatDay(nextBillDay)} />
        <DetailRow label="Repeats until" value={repeatUntil && formatDay(repeatUntil)} />
        <DetailRow label="Category" value={CATEGORY_LABELS[category]} />
        <DetailRow label="Notes" value={expense.notes} />
        <LinkedRecordRow label="Occasion" recordId={expense.occasionId} />
        <LinkedRecordRow label="Receipt" recordId={expense.documentId} />
      </RowGroup>
      {repeat && (
        <ExpandableRows
          title="Bills so far"
          items={listBills(expense, today).reverse()}
          renderRow={(bill) => (
            <ListRow
              title={formatDay(bill.date)}
              subtitle={describePayer(bill.terms.payerId)}
              trailing={<Text>{formatMoney(bill.terms.amount, bill.terms.currency)}</Text>}
            />
          )}
        />
      )}
      {receipt && (
        <Section title="Receipt">
          <FileImage label="Receipt" file={receipt} />
        </Section>
      )}
    </>
  );
}
