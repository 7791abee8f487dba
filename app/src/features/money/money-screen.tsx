import { encodeUtf8, type Session } from '@vault/core';
import {
  expenseKind,
  exportExpensesCsv,
  exportSubscriptionsCsv,
  paymentKind,
  subscriptionKind,
} from '@vault/core/money';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useShowError } from '../../shared/async-state';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, ChipGroup, Column, ListRow, type Option, RowGroup, SPACING } from '../../ui';
import { BalancesView } from './balances-view';
import { SpendingView } from './spending-view';
import { SubscriptionsView } from './subscriptions-view';

type ViewName = 'balances' | 'spending' | 'subscriptions';

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'balances', label: 'Balances' },
  { value: 'spending', label: 'Spending' },
  { value: 'subscriptions', label: 'Subscriptions' },
];

function ExportRow({ noun, createCsv }: { noun: string; createCsv: (session: Session) => Promise<string> }) {
  const session = useSession();
  const { exporter } = usePlatform();
  const showError = useShowError();

  async function exportCsv(): Promise<void> {
    const chunks = [encodeUtf8(await createCsv(session))];
    await exporter.shareFile({ name: `${noun}.csv`, mimeType: 'text/csv', chunks });
  }

  return (
    <ListRow
      icon={FileDown}
      title={`Export ${noun}`}
      subtitle="A CSV file for a spreadsheet. It isn’t encrypted."
      onPress={() => void exportCsv().catch(showError)}
    />
  );
}

function ExpenseActions() {
  const { openScreen } = useNavigation();
  const openNewRecordForm = useOpenNewRecordForm();
  return (
    <>
      <ListRow icon={HandCoins} title="Record a payment" onPress={() => openNewRecordForm(paymentKind)} />
      <ListRow icon={FileUp} title="Import from Splitwise" onPress={() => openScreen('import-expenses')} />
      <ExportRow noun="expenses" createCsv={exportExpensesCsv} />
    </>
  );
}

export function MoneyScreen() {
  const [view, setView] = useState<ViewName>('balances');
  const openNewRecordForm = useOpenNewRecordForm();
  const addAction =
    view === 'subscriptions'
      ? { label: 'Add subscription', onPress: () => openNewRecordForm(subscriptionKind) }
      : { label: 'Add expense', onPress: () => openNewRecordForm(expenseKind) };
  return (
    <Screen title="Money" floatingAction={<Button {...addAction} icon={Plus} variant="primary" />}>
      <Column style={{ marginHorizontal: -SPACING.lg }}>
        <ChipGroup label="View" options={VIEW_OPTIONS} value={view} onChange={setView} isScrollable />
      </Column>
      {view === 'balances' && <BalancesView />}
      {view === 'spending' && <SpendingView />}
      {view === 'subscriptions' && <SubscriptionsView />}
      <RowGroup>
        {view === 'subscriptions' ? (
          <ExportRow noun="subscriptions" createCsv={exportSubscriptionsCsv} />
        ) : (
          <ExpenseActions />
        )}
      </RowGroup>
    </Screen>
  );
}
