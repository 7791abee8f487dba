import { createRecord, createRecords, type Session } from '@vault/core';
import { addMonths, getMonthStart } from '@vault/core/days';
import { type Category, expenseKind, paymentKind, subscriptionKind } from '@vault/core/money';
import type { DemoFamily } from './family';

type DemoExpense = [daysAgo: number, title: string, category: Category, amount: number];

const ADA_EXPENSES: DemoExpense[] = [
  [0, 'Market vegetables', 'groceries', 18_40],
  [3, 'Train to Leeds', 'transport', 64_20],
  [19, 'School shoes', 'children', 42_00],
  [41, 'Dentist', 'health', 73_50],
  [76, 'Cottage in Whitby', 'travel', 540_00],
  [112, 'Paint for the hall', 'home', 86_95],
];
const BEN_EXPENSES: DemoExpense[] = [
  [1, 'Big shop', 'groceries', 112_63],
  [5, 'Cinema', 'leisure', 31_50],
  [27, 'Car service', 'transport', 219_00],
  [58, 'Winter coats', 'shopping', 138_00],
  [137, 'Big shop', 'groceries', 97_18],
];

async function addDemoExpenses({ ada, ben, zara, getDay }: DemoFamily): Promise<void> {
  const common = { currency: 'GBP', splitAmong: [ada.memberId, ben.memberId] };
  const saveExpenses = (session: Session, expenses: DemoExpense[]) =>
    createRecords(
      session,
      expenses.map(([daysAgo, title, category, amount]) => ({
        kind: expenseKind,
        data: { ...common, title, category, amount, date: getDay(-daysAgo), payerId: session.memberId },
      })),
    );
  await saveExpenses(ada, ADA_EXPENSES);
  await saveExpenses(ben, BEN_EXPENSES);
  await createRecord(ben, expenseKind, {
    ...common,
    title: 'Gas and electricity',
    category: 'bills',
    amount: 148_00,
    payerId: ben.memberId,
    date: addMonths(getMonthStart(getDay(0)), -5),
    repeat: 'monthly',
  });
  await createRecord(ada, expenseKind, {
    title: 'Pizza night',
    category: 'dining',
    amount: 47_50,
    currency: 'GBP',
    date: getDay(-2),
    payerId: ada.memberId,
    splitAmong: [ada.memberId, ben.memberId, zara.memberId],
    splitMethod: 'shares',
    splitValues: { [ada.memberId]: 2, [ben.memberId]: 2, [zara.memberId]: 1 },
  });
  await createRecord(ada, paymentKind, {
    amount: 200_00,
    currency: 'GBP',
    payerId: ada.memberId,
    payeeId: ben.memberId,
    date: getDay(-9),
    notes: 'Bank transfer',
  });
}

async function addDemoSubscriptions({ ada, ben, getDay }: DemoFamily): Promise<void> {
  const subscriptions = [
    { name: 'Broadband', amount: 32_00, period: 'month', nextDue: getDay(11), payerId: ben.memberId },
    { name: 'Gardens membership', amount: 168_60, period: 'year', nextDue: getDay(83), payerId: ada.memberId },
    {
      name: 'Film streaming',
      amount: 10_99,
      period: 'month',
      nextDue: getDay(7),
      trialEndDate: getDay(6),
      payerId: ada.memberId,
    },
  ];
  await createRecords(
    ada,
    subscriptions.map((data) => ({ kind: subscriptionKind, data: { ...data, currency: 'GBP', reminderDays: [3] } })),
  );
}

export async function addDemoMoney(family: DemoFamily): Promise<void> {
  await addDemoExpenses(family);
  await addDemoSubscriptions(family);
}
