import { hex } from '@scure/base';
import { encodeMessage, type SignaturePurpose } from './context';
import { type Bytes, concatBytes, encodeBase64, type WebCrypto } from './encoding';
import type { Signed } from './verifier';

/** WebCrypto imports an Ed25519 seed only inside a PKCS #8 structure (RFC 8410, section 7). */
const PKCS8_PREFIX = hex.decode('302e020100300506032b657004220420');

export interface Signer {
  readonly publicKey: string;
  signJson(purpose: SignaturePurpose, value: object): Promise<Signed>;
}

export async function createSigner(crypto: WebCrypto, seed: Bytes): Promise<Signer> {
  const algorithm = { name: 'Ed25519' };
  const key = await crypto.subtle.importKey('pkcs8', concatBytes([PKCS8_PREFIX, seed]), algorithm, true, ['sign']);
  const { x: publicKey } = await crypto.subtle.exportKey('jwk', key);
  if (!publicKey) throw new Error('The exported Ed25519 JWK has no "x" parameter');
  return {
    publicKey,
    async signJson(purpose, value) {
      const body = JSON.stringify(value);
      const signature = await crypto.subtle.sign(algorithm, key, encodeMessage(purpose, body));
      return { body, signature: encodeBase64(new Uint8Array(signature)) };
    },
  };
}
