import { getPermission, type Sharing } from '@vault/protocol';
import type { Session } from '../session';
import { listMembers, type Person } from './people';

/** The members among `personIds` who could not open a record with this sharing. */
export function listMembersWithoutAccess(
  session: Session,
  personIds: readonly string[],
  sharing: Sharing,
  ownerId = session.memberId,
): Person[] {
  return listMembers(session).filter(
    ({ id }) => personIds.includes(id) && !getPermission({ authorId: ownerId, sharing }, id),
  );
}
