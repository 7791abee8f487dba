import type { Person } from '../family/people';
import { createReference, type ImportPlan, type Omission, type PlannedRecord, planRecord } from '../imports';
import { expenseKind, type ExpenseTerms } from '../kinds/expense';
import type { InputOf } from '../kinds/kind';
import { type Payment, paymentKind } from '../kinds/payment';
import { personKind } from '../kinds/person';
import { sumAmounts } from './amounts';
import { type Balances, computeBalances, type Ledger, suggestTransfers, type Transfer } from './balances';
import { listBills } from './bills';
import { splitAmount } from './split';
import type { SplitwiseFile, SplitwiseRow } from './splitwise-file';
import { findCategoryByName, isPaymentCategory } from './splitwise-labels';

type ExpenseInput = InputOf<typeof expenseKind>;

/** For each of a file's `personNames`: a person id, or null to add that person to the household. */
export type PersonMatches = readonly (string | null)[];

export interface BalanceComparison {
  personName: string;
  currency: string;
  importedBalance: number;
  /** Undefined if the file has no "Total balance" row for the currency. */
  fileBalance?: number;
}

export interface SplitwiseImport {
  plan: ImportPlan;
  ledger: Ledger;
  balances: BalanceComparison[];
  balanceStatus: 'matching' | 'different' | 'unverified';
}

function findOnlyId(people: readonly Person[]): string | undefined {
  return people.length === 1 ? people[0]?.id : undefined;
}

/** Matches by full name, or else by a first name that is unique in both lists. */
export function suggestPersonMatches(personNames: readonly string[], people: readonly Person[]): PersonMatches {
  const getFirstName = (name: string) => name.toLowerCase().split(' ')[0];
  return personNames.map((personName) => {
    const hasSameFirstName = (name: string) => getFirstName(name) === getFirstName(personName);
    const fullNameId = findOnlyId(people.filter(({ name }) => name.toLowerCase() === personName.toLowerCase()));
    if (fullNameId) return fullNameId;
    if (personNames.filter(hasSameFirstName).length > 1) return null;
    return findOnlyId(people.filter(({ name }) => hasSameFirstName(name))) ?? null;
  });
}

export function hasRepeatedMatch(matches: PersonMatches): boolean {
  return matches.some((personId, index) => personId !== null && matches.indexOf(personId) !== index);
}

/** Prefers an equal split, which stays correct when the amount is edited later. */
function createTerms(payerId: string, shares: Map<string, number>, currency: string): ExpenseTerms {
  const terms: ExpenseTerms = {
    amount: sumAmounts(shares.values()),
    currency,
    payerId,
    splitAmong: [...shares.keys()],
    splitMethod: 'equal',
    splitValues: {},
  };
  const isEqual = [...splitAmount(terms)].every(([personId, share]) => shares.get(personId) === share);
  return isEqual ? terms : { ...terms, splitMethod: 'exact', splitValues: Object.fromEntries(shares) };
}

/** A row with several payers becomes one expense per payer. The first bears the part of the cost that nobody owes. */
function createExpenses(row: SplitwiseRow, debts: readonly Transfer[], defaultPayerId: string): ExpenseInput[] {
  const payerIds = debts.length > 0 ? [...new Set(debts.map(({ payeeId }) => payeeId))] : [defaultPayerId];
  const ownShare = row.cost - sumAmounts(debts.map(({ amount }) => amount));
  const category = findCategoryByName(row.categoryName);
  return payerIds.map((payerId, index) => {
    const shares = new Map(index === 0 && ownShare > 0 ? [[payerId, ownShare]] : []);
    for (const debt of debts) if (debt.payeeId === payerId) shares.set(debt.payerId, debt.amount);
    return {
      ...createTerms(payerId, shares, row.currency),
      title: row.description || 'Expense',
      date: row.date,
      category,
      notes: category || !row.categoryName ? '' : `Splitwise category: ${row.categoryName}`,
    };
  });
}

/** Money flows against the debt that it creates: whoever ends up being owed has paid. */
function createPayments({ date, currency, description }: SplitwiseRow, debts: readonly Transfer[]): Payment[] {
  return debts.map(({ payerId, payeeId, amount }) => ({
    payerId: payeeId,
    payeeId: payerId,
    amount,
    currency,
    date,
    notes: description,
  }));
}

function convertRows(rows: readonly SplitwiseRow[], personIds: readonly string[], defaultPayerId: string) {
  const expenses: ExpenseInput[] = [];
  const payments: Payment[] = [];
  const omissions: Omission[] = [];
  for (const row of rows) {
    const changes: Balances = new Map(personIds.map((personId, index) => [personId, row.changes[index] ?? 0]));
    const debts = suggestTransfers(changes);
    const isPayment = isPaymentCategory(row.categoryName);
    const isExpense = !isPayment && row.cost > 0 && row.cost >= sumAmounts(debts.map(({ amount }) => amount));
    if (isExpense) expenses.push(...createExpenses(row, debts, defaultPayerId));
    else payments.push(...createPayments(row, debts));
    if (!isExpense && !isPayment) {
      const reason = 'A refund or correction: it counts in the balances, but not in spending';
      omissions.push({ item: `Row ${row.rowNumber}: ${row.description}`, reason });
    }
  }
  return { expenses, payments, omissions };
}

function compareBalances(file: SplitwiseFile, personIds: readonly string[], ledger: Ledger): BalanceComparison[] {
  const balancesByCurrency = computeBalances(ledger);
  const currencies = new Set([...balancesByCurrency.keys(), ...file.totals.map(({ currency }) => currency)]);
  return [...currencies].flatMap((currency) =>
    personIds.map((personId, index) => ({
      personName: file.personNames[index] ?? '',
      currency,
      importedBalance: balancesByCurrency.get(currency)?.get(personId) ?? 0,
      fileBalance: file.totals.find((total) => total.currency === currency)?.changes[index],
    })),
  );
}

export function isBalanceDifferent({ importedBalance, fileBalance = importedBalance }: BalanceComparison): boolean {
  return fileBalance !== importedBalance;
}

function getBalanceStatus(balances: readonly BalanceComparison[]): SplitwiseImport['balanceStatus'] {
  if (balances.some(isBalanceDifferent)) return 'different';
  return balances.some(({ fileBalance }) => fileBalance !== undefined) ? 'matching' : 'unverified';
}

function planPerson(name: string, reference: string | undefined): PlannedRecord {
  return planRecord({ kind: personKind, data: { name }, reference, getDuplicateKey: (data) => data.name });
}

function planExpense(data: ExpenseInput): PlannedRecord {
  return planRecord({
    kind: expenseKind,
    data,
    getDuplicateKey: ({ date, amount, currency, title }) => [date, amount, currency, title].join(),
  });
}

function planPayment(data: Payment): PlannedRecord {
  return planRecord({
    kind: paymentKind,
    data,
    getDuplicateKey: ({ date, amount, currency, payerId, payeeId }) =>
      [date, amount, currency, payerId, payeeId].join(),
  });
}

/** A row that changes no balance does not say who paid. It is assigned to `defaultPayerId`. */
export function planSplitwiseImport(
  file: SplitwiseFile,
  matches: PersonMatches,
  defaultPayerId: string,
): SplitwiseImport {
  const personIds = file.personNames.map((_, index) => matches[index] ?? createReference(`person-${index}`));
  const { expenses, payments, omissions } = convertRows(file.rows, personIds, defaultPayerId);
  const newPeople = file.personNames.flatMap((name, index) =>
    matches[index] ? [] : planPerson(name, personIds[index]),
  );
  // The import flow leaves out records that fail their schema, so the comparison must leave them out too.
  const ledger: Ledger = {
    bills: expenses
      .flatMap((data) => expenseKind.schema.safeParse(data).data ?? [])
      .flatMap((expense) => listBills(expense, expense.date)),
    payments: payments.filter((data) => paymentKind.schema.safeParse(data).success),
  };
  const balances = compareBalances(file, personIds, ledger);
  return {
    plan: {
      formatName: 'Splitwise',
      records: [...newPeople, ...expenses.map(planExpense), ...payments.map(planPayment)],
      omissions: [...file.omissions, ...omissions],
    },
    ledger,
    balances,
    balanceStatus: getBalanceStatus(balances),
  };
}
