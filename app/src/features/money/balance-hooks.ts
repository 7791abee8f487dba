import { type Balances, getBalances } from '@vault/core/money';
import { useRecordIndex } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';

export function useBalances(): Map<string, Balances> {
  const session = useSession();
  return useRecordIndex(() => getBalances(session));
}
