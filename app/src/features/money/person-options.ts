import { getPerson, listHousehold } from '@vault/core';
import { toPersonOption, useSessionWithPeople } from '../../shared/people';
import type { Option } from '../../ui';

/** The household, and anyone in `selectedIds` who has left it, since their debts remain. */
export function usePersonOptions(selectedIds: readonly string[]): Option<string>[] {
  const session = useSessionWithPeople();
  const personIds = new Set([...listHousehold(session).map(({ id }) => id), ...selectedIds.filter(Boolean)]);
  return [...personIds].map((personId) => toPersonOption(getPerson(session, personId)));
}
