import type { Login, PastPassword } from '../kinds/login';
import { listHistory } from '../records/history';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';

/** `versions` and the result are newest first. */
export function listReplacedPasswords(versions: readonly { password: string; time?: number }[]): PastPassword[] {
  return versions.flatMap(({ password }, index) => {
    const successor = versions[index - 1];
    return password && successor && successor.password !== password ? [{ password, replacedAt: successor.time }] : [];
  });
}

/**
 * Newest first. It is derived from the revisions that this member can open, so a new recipient does not get earlier
 * passwords. Only an imported history is part of the login's data.
 */
export async function listPasswordHistory(session: Session, login: VaultRecord<Login>): Promise<PastPassword[]> {
  const versions = await listHistory(session, login);
  return [
    ...listReplacedPasswords(versions.map(({ data, updatedAt }) => ({ password: data.password, time: updatedAt }))),
    ...login.data.passwordHistory,
  ];
}
