import { getToday } from '@vault/core/days';
import { type Balances, computeBalances, createLedger, expenseKind, type Ledger, paymentKind } from '@vault/core/money';
import { useMemo } from 'react';
import { useRecords } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';

/** Keeps its identity until an expense, a payment or the day changes. */
export function useLedger(): Ledger {
  const expenses = useRecords(expenseKind);
  const payments = useRecords(paymentKind);
  const today = getToday(useSession().ports.clock);
  return useMemo(() => createLedger(expenses, payments, today), [expenses, payments, today]);
}

export function useBalances(ledger: Ledger): Map<string, Balances> {
  return useMemo(() => computeBalances(ledger), [ledger]);
}
