import { planSplitwiseImport, readSplitwiseFile, sumBillsByCurrency } from '@vault/core/money';
import type { InspectFile } from './main';

/** People's names take the place of their ids. */
export const inspectFile: InspectFile = async (bytes) => {
  const file = await readSplitwiseFile(bytes);
  const { plan, ledger, balances, balanceStatus } = planSplitwiseImport(file, file.personNames, 'the importer');
  return {
    records: plan.records.map(({ kind, data }) => ({ kind: kind.name, data })),
    omissions: plan.omissions,
    spending: Object.fromEntries(sumBillsByCurrency(ledger.bills)),
    balances,
    balanceStatus,
  };
};
