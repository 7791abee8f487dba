import { getToday } from '@vault/core/days';
import { computeSubscriptionTotals, formatMoney, subscriptionKind } from '@vault/core/money';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import { useNavigation } from '../../shared/navigation';
import { useRecords } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { ListRow, RowGroup } from '../../ui';
import { AmountCard } from './amount-card';
import { useBalances } from './balance-hooks';
import { describeBalance } from './descriptions';

export function MoneyLink({ title = 'Money' }: { title?: string }) {
  const { openScreen } = useNavigation();
  return (
    <ListRow
      icon={Wallet}
      title={title}
      subtitle="Balances, spending and subscriptions"
      onPress={() => openScreen('money')}
    />
  );
}

export function BalanceSummary({ personId }: { personId?: string }) {
  const title = describeBalance(useSession(), useBalances(), personId);
  return (
    <RowGroup>
      <MoneyLink title={title} />
    </RowGroup>
  );
}

export function SubscriptionTotals() {
  const subscriptions = useRecords(subscriptionKind).map(({ data }) => data);
  const totals = computeSubscriptionTotals(subscriptions, getToday(useSession().ports.clock));
  return totals.map(({ currency, monthlyAmount, yearlyAmount }) => (
    <AmountCard
      key={currency}
      icon={Repeat}
      money={{ amount: monthlyAmount, currency }}
      caption={`a month, or ${formatMoney(yearlyAmount, currency)} a year`}
    />
  ));
}
