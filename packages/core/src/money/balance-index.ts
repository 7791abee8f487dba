import { getOrCreate } from '../collections';
import { getToday } from '../days';
import { expenseKind } from '../kinds/expense';
import { paymentKind } from '../kinds/payment';
import type { Session } from '../session';
import { addAmount } from './amounts';
import { type Balances, computeBalances, type Ledger } from './balances';
import { listBills } from './bills';

function mergeLedgers(ledgers: readonly Ledger[]): Ledger {
  return { bills: ledgers.flatMap(({ bills }) => bills), payments: ledgers.flatMap(({ payments }) => payments) };
}

/** Running balances. After the first read of a day, a read examines only the records that have changed. */
class BalanceIndex {
  private balancesByCurrency = new Map<string, Balances>();
  private readonly ledgersByRecordId = new Map<string, Ledger>();
  private readonly changedIds = new Set<string>();
  private day = '';

  constructor(private readonly session: Session) {
    session.records.subscribeToSide('vault', (ids) => ids.forEach((id) => this.changedIds.add(id)));
  }

  getBalances(): Map<string, Balances> {
    const { records, ports } = this.session;
    const today = getToday(ports.clock);
    if (today !== this.day) {
      this.day = today;
      for (const { id } of [...records.list(expenseKind), ...records.list(paymentKind)]) this.changedIds.add(id);
    }
    const ids = [...this.changedIds];
    this.changedIds.clear();
    const removed = ids.flatMap((id) => this.ledgersByRecordId.get(id) ?? []);
    const added = ids.flatMap((id) => this.refreshLedger(id) ?? []);
    if (removed.length + added.length > 0) this.applyDifference(mergeLedgers(removed), mergeLedgers(added));
    return this.balancesByCurrency;
  }

  private refreshLedger(id: string): Ledger | undefined {
    const { records } = this.session;
    const expense = records.getOfKind(expenseKind, id);
    const payment = records.getOfKind(paymentKind, id);
    if (expense && records.isLive(expense))
      this.ledgersByRecordId.set(id, { bills: listBills(expense.data, this.day), payments: [] });
    else if (payment && records.isLive(payment))
      this.ledgersByRecordId.set(id, { bills: [], payments: [payment.data] });
    else this.ledgersByRecordId.delete(id);
    return this.ledgersByRecordId.get(id);
  }

  private applyDifference(removed: Ledger, added: Ledger): void {
    const totals = new Map<string, Balances>();
    function addBalances(balancesByCurrency: Map<string, Balances>, sign: 1 | -1): void {
      for (const [currency, balances] of balancesByCurrency) {
        const total = getOrCreate(totals, currency, (): Balances => new Map());
        for (const [personId, balance] of balances) addAmount(total, personId, balance * sign);
      }
    }
    addBalances(this.balancesByCurrency, 1);
    addBalances(computeBalances(removed), -1);
    addBalances(computeBalances(added), 1);
    this.balancesByCurrency = totals;
  }
}

function createBalanceIndex(session: Session): BalanceIndex {
  return new BalanceIndex(session);
}

/** By currency, over the records that this member can open. The result keeps its identity until one of them changes. */
export function getBalances(session: Session): Map<string, Balances> {
  return session.getDerivedState(createBalanceIndex).getBalances();
}
