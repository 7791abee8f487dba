import { getPermission, type Sharing } from '@vault/protocol';
import { getToday } from '../days';
import { listMembers } from '../family/people';
import { type Budget, budgetKind } from '../kinds/budget';
import { type Expense, expenseKind } from '../kinds/expense';
import { createRecord } from '../records/create';
import { deleteRecord, updateRecord } from '../records/edit';
import type { VaultRecord } from '../records/record';
import { compareNewestFirst } from '../records/record-index';
import { getAudience, getDefaultSharing, PRIVATE_SHARING } from '../records/sharing';
import type { Session } from '../session';
import { listBills } from './bills';
import { sumBillsByCurrency } from './spending';

export interface OccasionCosts {
  budget?: Budget;
  expenses: VaultRecord<Expense>[];
  /** Only the total in the budget's currency counts against the budget. */
  totalsByCurrency: Map<string, number>;
}

function findBudgetRecord({ records }: Session, occasionId: string): VaultRecord<Budget> | undefined {
  return [...records.listChildren(budgetKind, occasionId)].sort(compareNewestFirst)[0];
}

export function getOccasionCosts(session: Session, occasionId: string): OccasionCosts {
  const today = getToday(session.ports.clock);
  const expenses = session.records.list(expenseKind).filter(({ data }) => data.occasionId === occasionId);
  return {
    budget: findBudgetRecord(session, occasionId)?.data,
    expenses,
    totalsByCurrency: sumBillsByCurrency(expenses.flatMap(({ data }) => listBills(data, today))),
  };
}

export async function setBudget(session: Session, occasionId: string, budget: Budget): Promise<void> {
  const record = findBudgetRecord(session, occasionId);
  if (record) await updateRecord(session, record, budget);
  else await createRecord(session, budgetKind, budget, { parentId: occasionId });
}

export async function removeBudget(session: Session, occasionId: string): Promise<void> {
  for (const record of session.records.listChildren(budgetKind, occasionId)) await deleteRecord(session, record);
}

/** An occasion's expense starts with the occasion's readers, so that it does not reveal a surprise. */
export function getNewExpenseSharing(session: Session, occasionId = ''): Sharing {
  const occasion = session.records.get(occasionId);
  if (!occasion || occasion.sharing.everyone) return getDefaultSharing(expenseKind);
  const readers = listMembers(session).filter(
    ({ id }) => id !== session.memberId && getPermission(getAudience(occasion), id),
  );
  return { ...PRIVATE_SHARING, members: Object.fromEntries(readers.map(({ id }) => [id, 'edit'])) };
}
