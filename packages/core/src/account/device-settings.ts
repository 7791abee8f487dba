import type * as z from 'zod';
import type { Session } from '../session';
import { decryptLocalText, encryptLocalText } from './stored-account';

/** Reads a value that is encrypted under the vault key and never leaves this device. */
export async function readDeviceSetting<Value>(
  session: Session,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const ciphertext = (await session.ports.store.readRows('settings', [key])).get(key);
  if (ciphertext === undefined) return undefined;
  return schema.parse(JSON.parse(await decryptLocalText(session.getKeyring('vault'), `settings/${key}`, ciphertext)));
}

/** `undefined` deletes the setting. */
export function writeDeviceSetting(session: Session, key: string, value: unknown): Promise<void> {
  return session.runExclusive(async () => {
    const ciphertext =
      value === undefined
        ? null
        : await encryptLocalText(session.getKeyring('vault'), `settings/${key}`, JSON.stringify(value));
    await session.ports.store.writeRows([{ table: 'settings', key, value: ciphertext }]);
  });
}
