import { type Bytes, decodeUtf8, encodeUtf8 } from '@vault/crypto';
import type { Sharing } from '@vault/protocol';
import { type Login, loginKind } from '../kinds/login';
import type { Unsubscribe } from '../ports';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';
import { parseTotp } from './totp';

const DRAFT_LABEL = 'login-form-draft';

/** The schema's defaults. The schema itself rejects an empty title. */
export const EMPTY_LOGIN: Login = { ...loginKind.schema.parse({ title: 'Untitled' }), title: '' };

/** Validates what the member typed, and drops the rows that were left blank. */
export const loginFormSchema = loginKind.schema
  .refine(({ totp }) => totp.trim() === '' || parseTotp(totp) !== undefined, {
    path: ['totp'],
    message: 'Paste the setup key or the otpauth:// link that the site gave you',
  })
  .transform((login): Login => ({
    ...login,
    totp: login.totp.trim(),
    folder: login.folder.trim(),
    urls: login.urls.map((url) => url.trim()).filter(Boolean),
    fields: login.fields.filter(({ label, value }) => label || value),
  }));

export interface LoginDraft {
  /** The version that the edit is based on. Absent for a new login. */
  record?: VaultRecord<Login>;
  login: Login;
  sharing: Sharing;
}

/** When logins lock, encrypts the result of `getDraft` under the logins key and passes it to `onEncrypted`. */
export function encryptDraftOnLock(
  session: Session,
  getDraft: () => LoginDraft,
  onEncrypted: (ciphertext: Promise<Bytes>) => void,
): Unsubscribe {
  const keyring = session.getKeyring('logins');
  return session.keys.subscribe(() => {
    if (session.keys.getValue().logins) return;
    onEncrypted(keyring.encryptLocalValue(DRAFT_LABEL, encodeUtf8(JSON.stringify(getDraft()))));
  });
}

export async function decryptDraft(session: Session, ciphertext: Bytes): Promise<LoginDraft> {
  const plaintext = await session.getKeyring('logins').decryptLocalValue(DRAFT_LABEL, ciphertext);
  return JSON.parse(decodeUtf8(plaintext)) as LoginDraft;
}
