// The only module of this package that the server may import: it takes no secret and decrypts nothing.
import { encodeMessage, type SignaturePurpose } from './context';
import { type Bytes, decodeBase64, encodeBase64, type WebCrypto } from './encoding';

export interface Signed {
  body: string;
  signature: string;
}

export interface Verifier {
  verifySignature(publicKey: string, purpose: SignaturePurpose, signed: Signed): Promise<boolean>;
  /** The SHA-256 of the signed bytes, which identifies a log entry, grant or revision. */
  hashMessage(purpose: SignaturePurpose, body: string): Promise<string>;
}

const MAX_CACHED_KEY_COUNT = 1024;

export async function hashBytes(crypto: WebCrypto, bytes: Bytes): Promise<string> {
  return encodeBase64(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}

export function createVerifier(crypto: WebCrypto): Verifier {
  const importedKeys = new Map<string, Promise<CryptoKey>>();

  function importPublicKey(publicKey: string): Promise<CryptoKey> {
    let key = importedKeys.get(publicKey);
    if (!key) {
      if (importedKeys.size >= MAX_CACHED_KEY_COUNT) importedKeys.clear();
      key = crypto.subtle.importKey('raw', decodeBase64(publicKey), { name: 'Ed25519' }, false, ['verify']);
      importedKeys.set(publicKey, key);
    }
    return key;
  }

  return {
    async verifySignature(publicKey, purpose, { body, signature }) {
      try {
        const key = await importPublicKey(publicKey);
        return await crypto.subtle.verify(
          { name: 'Ed25519' },
          key,
          decodeBase64(signature),
          encodeMessage(purpose, body),
        );
      } catch {
        // `publicKey` and `signature` are untrusted input; a malformed value is an invalid signature.
        return false;
      }
    },
    hashMessage: (purpose, body) => hashBytes(crypto, encodeMessage(purpose, body)),
  };
}
