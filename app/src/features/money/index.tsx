import {
  createExpenseDraft,
  createSubscriptionDraft,
  expenseKind,
  formatMoney,
  paymentKind,
  subscriptionKind,
  toCategory,
} from '@vault/core/money';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import type { Feature } from '../../shared/feature';
import { defineKindView } from '../../shared/records/kind-view';
import { IconDisc } from '../../ui';
import { CATEGORY_ICONS } from './category-icons';
import { describeExpense, describePayment, describeSubscriptionStatus } from './descriptions';
import { ExpenseDetail } from './expense-detail';
import { ExpenseForm } from './expense-form';
import { ImportExpensesScreen } from './import-expenses-screen';
import { MoneyScreen } from './money-screen';
import { PaymentDetail } from './payment-detail';
import { PaymentForm } from './payment-form';
import { MoneyRecordSection } from './record-section';
import { SubscriptionDetail } from './subscription-detail';
import { SubscriptionForm } from './subscription-form';
import { BalanceSummary, MoneyLink, SubscriptionTotals } from './summaries';

declare module '../../shared/navigation' {
  interface ScreenParams {
    money: undefined;
    'import-expenses': undefined;
  }
}

export const moneyFeature: Feature = {
  screens: { money: MoneyScreen, 'import-expenses': ImportExpensesScreen },
  slots: { familyLink: MoneyLink, recordSection: MoneyRecordSection },
  kindViews: [
    defineKindView({
      kind: expenseKind,
      label: 'Expense',
      icon: ReceiptText,
      vaultFilter: 'Expenses',
      isAddableInVault: true,
      getSubtitle: ({ data }, session) => describeExpense(session, data),
      Thumbnail: ({ record }) => <IconDisc icon={CATEGORY_ICONS[toCategory(record.data.category)]} />,
      ListSummary: BalanceSummary,
      Detail: ExpenseDetail,
      Form: ExpenseForm,
      createDraftFromDocument: createExpenseDraft,
    }),
    defineKindView({
      kind: paymentKind,
      label: 'Payment',
      icon: HandCoins,
      vaultFilter: 'Expenses',
      getSubtitle: ({ data }, session) =>
        `${formatMoney(data.amount, data.currency)} · ${describePayment(session, data)}`,
      Detail: PaymentDetail,
      Form: PaymentForm,
    }),
    defineKindView({
      kind: subscriptionKind,
      label: 'Subscription',
      icon: Repeat,
      vaultFilter: 'Subscriptions',
      isAddableInVault: true,
      getSubtitle: ({ data }, session) =>
        `${formatMoney(data.amount, data.currency)} a ${data.period} · ${describeSubscriptionStatus(session, data)}`,
      ListSummary: SubscriptionTotals,
      Detail: SubscriptionDetail,
      Form: SubscriptionForm,
      createDraftFromDocument: createSubscriptionDraft,
    }),
  ],
};
