import type { ExpenseTerms } from '../kinds/expense';
import { addAmount, sumAmounts } from './amounts';

/** Each person's part of the amount, by person id. Parts round down, and the payer bears the remainder. */
export function splitAmount({
  amount,
  payerId,
  splitAmong,
  splitMethod,
  splitValues,
}: ExpenseTerms): Map<string, number> {
  const getValue = (personId: string) => (splitMethod === 'equal' ? 1 : (splitValues[personId] ?? 0));
  if (splitMethod === 'exact') return new Map(splitAmong.map((personId) => [personId, getValue(personId)]));

  const shareCount = sumAmounts(splitAmong.map(getValue));
  const shares = new Map(
    splitAmong.map((personId) => [personId, Math.floor((amount * getValue(personId)) / shareCount)]),
  );
  const remainder = amount - sumAmounts(shares.values());
  if (remainder > 0) addAmount(shares, payerId, remainder);
  return shares;
}
