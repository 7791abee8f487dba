import {
  type Balances,
  formatMoney,
  listTransactions,
  paymentKind,
  suggestTransfers,
  type Transfer,
} from '@vault/core/money';
import Wallet from 'lucide-react-native/icons/wallet';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { PersonAvatar, usePerson, useSessionWithPeople } from '../../shared/people';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { useSession } from '../../shared/session';
import { Button, Card, Column, ExpandableRows, IconDisc, ListRow, Row, Section, Text, useTheme } from '../../ui';
import { AmountBar } from './amount-bar';
import { useBalances } from './balance-hooks';
import { describeBalance, describeDebt } from './descriptions';

function DebtRow({ transfer, currency }: { transfer: Transfer; currency: string }) {
  const openNewRecordForm = useOpenNewRecordForm();
  const title = describeDebt(useSessionWithPeople(), transfer);
  const amountText = formatMoney(transfer.amount, currency);
  return (
    <ListRow
      leading={<PersonAvatar personId={transfer.payerId} />}
      title={title}
      subtitle={amountText}
      trailing={
        <Button
          label="Settle up"
          accessibilityLabel={`Settle up: ${title} ${amountText}`}
          isCompact
          onPress={() => openNewRecordForm(paymentKind, { ...transfer, currency })}
        />
      }
    />
  );
}

interface BalanceRowProps {
  personId: string;
  balance: number;
  currency: string;
  maxAmount: number;
}

function BalanceRow({ personId, balance, currency, maxAmount }: BalanceRowProps) {
  const { colors } = useTheme();
  const { name } = usePerson(personId);
  const amount = Math.abs(balance);
  return (
    <Row>
      <PersonAvatar personId={personId} size={36} />
      <AmountBar
        label={`${name} ${balance > 0 ? 'is owed' : 'owes'}`}
        amountText={formatMoney(amount, currency)}
        fraction={amount / maxAmount}
        color={balance > 0 ? colors.primary : colors.danger}
      />
    </Row>
  );
}

function BalanceChart({ currency, balances }: { currency: string; balances: Balances }) {
  const openBalances = [...balances].filter(([, balance]) => balance !== 0).sort(([, a], [, b]) => b - a);
  if (openBalances.length === 0) return null;
  const maxAmount = Math.max(...openBalances.map(([, balance]) => Math.abs(balance)));
  return (
    <Section title={`Balances in ${currency}`}>
      <Card gap="lg">
        {openBalances.map(([personId, balance]) => (
          <BalanceRow key={personId} personId={personId} balance={balance} currency={currency} maxAmount={maxAmount} />
        ))}
      </Card>
    </Section>
  );
}

export function BalancesView() {
  const session = useSession();
  const balancesByCurrency = useBalances();
  const transactions = useRecordQuery(listTransactions);
  const debts = [...balancesByCurrency].flatMap(([currency, balances]) =>
    suggestTransfers(balances).map((transfer) => ({ transfer, currency })),
  );
  return (
    <>
      <Card>
        <Row gap="lg">
          <IconDisc icon={Wallet} size={56} />
          <Column gap="none" grow>
            <Text variant="heading">{describeBalance(session, balancesByCurrency)}</Text>
            {debts.length === 0 && <Text color="textMuted">Nobody owes anything.</Text>}
          </Column>
        </Row>
      </Card>
      <ExpandableRows title="Who owes whom" items={debts} renderRow={(debt) => <DebtRow {...debt} />} />
      {[...balancesByCurrency].map(([currency, balances]) => (
        <BalanceChart key={currency} currency={currency} balances={balances} />
      ))}
      <ExpandableRows title="Latest" items={transactions} renderRow={(record) => <RecordRow record={record} />} />
    </>
  );
}
