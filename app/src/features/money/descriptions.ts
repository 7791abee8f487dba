import { getPerson, type Session } from '@vault/core';
import { getToday } from '@vault/core/days';
import {
  type Balances,
  type Expense,
  findNextDueDay,
  formatMoney,
  hasSubscriptionEnded,
  isInTrial,
  type Subscription,
  type Transfer,
} from '@vault/core/money';
import { formatDay, formatList } from '../../ui';

export const REPEAT_LABELS = { monthly: 'Every month', yearly: 'Every year' };

function getSubjectName(session: Session, personId: string): string {
  return personId === session.memberId ? 'You' : getPerson(session, personId).name;
}

export function getObjectName(session: Session, personId: string): string {
  return personId === session.memberId ? 'you' : getPerson(session, personId).name;
}

export function describeExpense(session: Session, { amount, currency, payerId, date, repeat }: Expense): string {
  const timing = repeat ? REPEAT_LABELS[repeat] : formatDay(date);
  return `${formatMoney(amount, currency)} · ${getSubjectName(session, payerId)} paid · ${timing}`;
}

export function describePayment(session: Session, { payerId, payeeId }: Transfer): string {
  return `${getSubjectName(session, payerId)} paid ${getObjectName(session, payeeId)}`;
}

export function describeDebt(session: Session, { payerId, payeeId }: Transfer): string {
  const verb = payerId === session.memberId ? 'owe' : 'owes';
  return `${getSubjectName(session, payerId)} ${verb} ${getObjectName(session, payeeId)}`;
}

export function describeBalance(
  session: Session,
  balancesByCurrency: Map<string, Balances>,
  personId = session.memberId,
): string {
  const name = getSubjectName(session, personId);
  const [be, owe] = personId === session.memberId ? ['are', 'owe'] : ['is', 'owes'];
  function describeSide(verb: string, sign: 1 | -1): string[] {
    const amounts = [...balancesByCurrency].flatMap(([currency, balances]) => {
      const amount = (balances.get(personId) ?? 0) * sign;
      return amount > 0 ? formatMoney(amount, currency) : [];
    });
    return amounts.length > 0 ? [`${name} ${verb} ${formatList(amounts)}`] : [];
  }
  return [...describeSide(`${be} owed`, 1), ...describeSide(owe, -1)].join('\n') || `${name} ${be} settled up`;
}

export function describeSubscriptionStatus(session: Session, subscription: Subscription): string {
  const today = getToday(session.ports.clock);
  const { trialEndDate = today, endDate = today } = subscription;
  if (hasSubscriptionEnded(subscription, today)) return `Ended ${formatDay(endDate)}`;
  const dueDay = findNextDueDay(subscription, today);
  if (!dueDay) return `Ends ${formatDay(endDate)}`;
  return isInTrial(subscription, today) ? `Trial ends ${formatDay(trialEndDate)}` : `Renews ${formatDay(dueDay)}`;
}
