import { decryptBox, encryptBox } from './box';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8, type WebCrypto } from './encoding';
import { type Branded, type CredentialSecret, deriveAesKey, deriveBytes, generateRandomBytes } from './keys';
import { createSigner, type Signer } from './signer';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Five bits per character: 120 and 100 bits, so no password hash is needed. */
export const CODE_LENGTHS = { recovery: 24, invite: 20, 'device-link': 20 } as const;

export type CodeType = keyof typeof CODE_LENGTHS;

/** A normalized code: upper case, no separators. */
export type Code<Type extends CodeType> = Branded<string, `${Type}-code`>;

export interface CodeKeys {
  /** Sent to the server in place of the code. */
  readonly lookupId: string;
  readonly signer: Signer;
  readonly secret: CredentialSecret;
  encryptJson(name: string, value: object): Promise<string>;
  decryptJson(name: string, ciphertext: string): Promise<unknown>;
}

export function generateCode<Type extends CodeType>(crypto: WebCrypto, type: Type): Code<Type> {
  // 256 is a multiple of the alphabet's length, so the remainder is uniform.
  const bytes = generateRandomBytes(crypto, CODE_LENGTHS[type]);
  return Array.from(bytes, (byte) => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length]).join('') as Code<Type>;
}

/** Removes spaces, dashes and zero-width characters, and maps look-alike letters as Crockford base32 specifies. */
export function normalizeCodeInput(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u00ad\u200b-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}

export function parseCode<Type extends CodeType>(type: Type, input: string): Code<Type> | undefined {
  const code = normalizeCodeInput(input);
  const pattern = new RegExp(`^[${CROCKFORD_ALPHABET}]{${CODE_LENGTHS[type]}}$`);
  return pattern.test(code) ? (code as Code<Type>) : undefined;
}

export function formatCode(code: Code<CodeType>): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export async function deriveCodeKeys<Type extends CodeType>(
  crypto: WebCrypto,
  type: Type,
  code: Code<NoInfer<Type>>,
): Promise<CodeKeys> {
  const secret = encodeUtf8(code) as CredentialSecret;
  const boxKey = await deriveAesKey(crypto, secret, ['code-box-key', type]);
  return {
    secret,
    lookupId: encodeBase64(await deriveBytes(crypto, secret, ['code-lookup-id', type])),
    signer: await createSigner(crypto, await deriveBytes(crypto, secret, ['code-signing-seed', type])),
    async encryptJson(name, value) {
      return encodeBase64(await encryptBox(crypto, boxKey, ['code-box', name], encodeUtf8(JSON.stringify(value))));
    },
    async decryptJson(name, ciphertext) {
      return JSON.parse(
        decodeUtf8(await decryptBox(crypto, boxKey, ['code-box', name], decodeBase64(ciphertext))),
      ) as unknown;
    },
  };
}
