import { getToday } from '../days';
import { type Budget, budgetKind } from '../kinds/budget';
import { type Payment, paymentKind } from '../kinds/payment';
import { type Subscription, subscriptionKind } from '../kinds/subscription';
import type { Session } from '../session';
import { formatAmountInput } from './amounts';
import { type AmountValues, createFormSchema } from './form-schema';
import { getDefaultCurrency } from './default-currency';

const DEFAULT_REMINDER_DAYS = [3];

export function createAmountValues(session: Session, data: Partial<Budget>): AmountValues {
  const { amount, currency = getDefaultCurrency(session) } = data;
  return { amount: formatAmountInput(amount, currency), currency };
}

export const budgetFormSchema = createFormSchema(budgetKind.schema, (values: AmountValues) => values);

export function createPaymentFormValues(session: Session, payment: Partial<Payment>) {
  return {
    ...createAmountValues(session, payment),
    payerId: payment.payerId ?? session.memberId,
    payeeId: payment.payeeId ?? '',
    date: payment.date ?? getToday(session.ports.clock),
    notes: payment.notes ?? '',
  };
}

export const paymentFormSchema = createFormSchema(
  paymentKind.schema,
  (values: ReturnType<typeof createPaymentFormValues>) => values,
);

export function createSubscriptionFormValues(session: Session, subscription: Partial<Subscription>) {
  return {
    ...createAmountValues(session, subscription),
    name: subscription.name ?? '',
    period: subscription.period ?? 'month',
    nextDue: subscription.nextDue ?? '',
    payerId: subscription.payerId ?? session.memberId,
    trialEndDate: subscription.trialEndDate ?? '',
    endDate: subscription.endDate ?? '',
    reminderDays: subscription.reminderDays ?? DEFAULT_REMINDER_DAYS,
    notes: subscription.notes ?? '',
    documentId: subscription.documentId ?? '',
  };
}

export const subscriptionFormSchema = createFormSchema(
  subscriptionKind.schema,
  (values: ReturnType<typeof createSubscriptionFormValues>) => ({
    ...values,
    trialEndDate: values.trialEndDate || undefined,
    endDate: values.endDate || undefined,
    documentId: values.documentId || undefined,
  }),
);
