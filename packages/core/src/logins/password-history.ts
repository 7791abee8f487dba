import type { PastPassword } from '../kinds/imported-passwords';
import type { Login } from '../kinds/login';
import { listHistory } from '../records/history';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { listImportedPasswords } from './imported-passwords';

/** `versions` and the result are newest first. */
export function listReplacedPasswords(versions: readonly { password: string; time?: number }[]): PastPassword[] {
  return versions.flatMap(({ password }, index) => {
    const successor = versions[index - 1];
    return password && successor && successor.password !== password ? [{ password, replacedAt: successor.time }] : [];
  });
}

/** Newest first. It is derived from what this member can open, so a new recipient gets no earlier passwords. */
export async function listPasswordHistory(session: Session, login: VaultRecord<Login>): Promise<PastPassword[]> {
  const versions = await listHistory(session, login);
  return [
    ...listReplacedPasswords(versions.map(({ data, updatedAt }) => ({ password: data.password, time: updatedAt }))),
    ...listImportedPasswords(session, login.id),
  ];
}
