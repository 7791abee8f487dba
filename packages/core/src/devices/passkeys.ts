import { confirmWithPasskey } from '../account/confirmation';
import { createDatedPasskeyCredential, type NewCredential } from '../account/credentials';
import { commitCredentialChange } from '../account/rotation';
import { getPerson } from '../family/people';
import type { Session } from '../session';

export interface ListedPasskey {
  id: string;
  index: number;
  createdAt: number;
}

/** Oldest first. */
export function listPasskeys(session: Session): ListedPasskey[] {
  return session
    .getMember()
    .credentials.filter(({ type }) => type === 'passkey')
    .map(({ id, createdAt }, index) => ({ id, index, createdAt }));
}

export function createOwnPasskey(session: Session): Promise<NewCredential> {
  return createDatedPasskeyCredential(session.ports, getPerson(session, session.memberId).name);
}

export async function addPasskey(session: Session): Promise<void> {
  const confirmed = await confirmWithPasskey(session);
  await commitCredentialChange(session, confirmed, { added: [await createOwnPasskey(session)] });
}

/** Also rotates both keys, so the passkey opens nothing that is written afterwards. */
export async function removePasskey(session: Session, passkeyId: string): Promise<void> {
  const confirmed = await confirmWithPasskey(session);
  await commitCredentialChange(session, confirmed, { added: [], shouldRetire: ({ id }) => id === passkeyId });
}
