import { countDaysBetween, getToday } from '../days';
import { getPerson } from '../family/people';
import { subscriptionKind } from '../kinds/subscription';
import type { Session } from '../session';
import { formatDecimalAmount } from './amounts';
import { type Balances, computeBalances, getExpenseChanges, getTransferChanges } from './balances';
import { CATEGORY_LABELS, toCategory } from './categories';
import { getLedger } from './ledger';
import { findNextDueDay } from './subscriptions';

/** Papa Parse's own pattern misses cells with a line break, and would turn negative amounts into text. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r＝＋－＠]/;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

async function formatCsv(rows: string[][]): Promise<string> {
  const { default: Papa } = await import('papaparse');
  return BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN });
}

/** Every bill and payment, oldest first, in Splitwise's layout, which the importer reads back. */
export function exportExpensesCsv(session: Session): Promise<string> {
  const ledger = getLedger(session);
  const totals = [...computeBalances(ledger)];
  const personIds = [...new Set(totals.flatMap(([, balances]) => [...balances.keys()]))];
  const getName = (personId: string) => getPerson(session, personId).name;
  const formatChanges = (changes: Balances, currency: string) => [
    currency,
    ...personIds.map((personId) => formatDecimalAmount(changes.get(personId) ?? 0, currency)),
  ];
  const billRows = ledger.bills.map(({ expense, date, terms }) => [
    date,
    expense.title,
    CATEGORY_LABELS[toCategory(expense.category)],
    formatDecimalAmount(terms.amount, terms.currency),
    ...formatChanges(getExpenseChanges(terms), terms.currency),
  ]);
  const paymentRows = ledger.payments.map((payment) => [
    payment.date,
    payment.notes || `${getName(payment.payerId)} paid ${getName(payment.payeeId)}`,
    'Payment',
    formatDecimalAmount(payment.amount, payment.currency),
    ...formatChanges(getTransferChanges(payment), payment.currency),
  ]);
  const today = getToday(session.ports.clock);
  return formatCsv([
    ['Date', 'Description', 'Category', 'Cost', 'Currency', ...personIds.map(getName)],
    ...[...billRows, ...paymentRows].sort(([dayA = ''], [dayB = '']) => countDaysBetween(dayB, dayA)),
    ...totals.map(([currency, balances]) => [today, 'Total balance', '', '', ...formatChanges(balances, currency)]),
  ]);
}

export function exportSubscriptionsCsv(session: Session): Promise<string> {
  const today = getToday(session.ports.clock);
  return formatCsv([
    ['Name', 'Amount', 'Currency', 'Period', 'Next due', 'Paid by', 'Trial ends', 'Ends', 'Notes'],
    ...session.records
      .list(subscriptionKind)
      .map(({ data }) => [
        data.name,
        formatDecimalAmount(data.amount, data.currency),
        data.currency,
        data.period,
        findNextDueDay(data, today) ?? '',
        getPerson(session, data.payerId).name,
        data.trialEndDate ?? '',
        data.endDate ?? '',
        data.notes,
      ]),
  ]);
}
