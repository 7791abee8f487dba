import type { LogAction } from '@vault/protocol';
import { confirmWithPasskey } from '../account/confirmation';
import type { Session } from '../session';
import { commitLogChange } from './log';

/** Asks for the passkey, then appends one entry to the family log. */
export async function commitConfirmedAction(session: Session, action: LogAction): Promise<void> {
  const { logins } = await confirmWithPasskey(session);
  await commitLogChange(session, logins, () => ({ actions: [action] }));
}

export function removeMember(session: Session, memberId: string): Promise<void> {
  return commitConfirmedAction(session, { type: 'member-removed', memberId });
}
