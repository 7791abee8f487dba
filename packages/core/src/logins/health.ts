import { getOrCreate } from '../collections';
import { assertNotAborted } from '../errors';
import type { Login } from '../kinds/login';
import type { ProgressOptions } from '../records/create';
import type { VaultRecord } from '../records/record';
import type { YieldIfDue } from '../time-slices';

export type PasswordStrength = 'weak' | 'fair' | 'strong';

/** By zxcvbn score. Score 3 starts at 10^8 guesses, and score 4 at 10^10. */
const STRENGTH_BY_SCORE = ['weak', 'weak', 'weak', 'fair', 'strong'] as const;

export interface PasswordHealth {
  /** The logins that have a password. */
  checkedCount: number;
  /** The checked logins whose password is neither weak nor reused. */
  healthyCount: number;
  weakLogins: VaultRecord<Login>[];
  /** Each group has one password. Largest first. */
  reusedGroups: VaultRecord<Login>[][];
}

interface HealthOptions extends ProgressOptions {
  /** By password. Pass the same map to later calls, so that only changed passwords are scored. */
  strengthCache?: Map<string, PasswordStrength>;
  yieldIfDue?: YieldIfDue;
}

export async function estimateStrength(password: string): Promise<PasswordStrength> {
  const { zxcvbn } = await import('./dictionary');
  return STRENGTH_BY_SCORE[zxcvbn.check(password).score];
}

export async function checkPasswordHealth(
  logins: readonly VaultRecord<Login>[],
  { strengthCache = new Map(), onProgress, signal, yieldIfDue }: HealthOptions = {},
): Promise<PasswordHealth> {
  const checkedLogins = logins.filter(({ data }) => data.password);
  const loginsByPassword = new Map<string, VaultRecord<Login>[]>();
  for (const login of checkedLogins) getOrCreate(loginsByPassword, login.data.password, () => []).push(login);

  const unscoredPasswords = [...loginsByPassword.keys()].filter((password) => !strengthCache.has(password));
  for (const [index, password] of unscoredPasswords.entries()) {
    await yieldIfDue?.();
    assertNotAborted(signal);
    strengthCache.set(password, await estimateStrength(password));
    onProgress?.((index + 1) / unscoredPasswords.length);
  }

  const weakLogins = checkedLogins.filter(({ data }) => strengthCache.get(data.password) === 'weak');
  const reusedGroups = [...loginsByPassword.values()]
    .filter((group) => group.length > 1)
    .sort((a, b) => b.length - a.length);
  const unhealthyCount = new Set([...weakLogins, ...reusedGroups.flat()]).size;
  return {
    checkedCount: checkedLogins.length,
    healthyCount: checkedLogins.length - unhealthyCount,
    weakLogins,
    reusedGroups,
  };
}
