import { type CBORType, encodeCBOR } from '@levischuck/tiny-cbor';
import { p256 } from '@noble/curves/nist.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { decodeBase64, encodeBase64, encodeUtf8, type Passkeys, type PrfResults, type PrfValues } from '@vault/core';

export interface SoftwarePasskey {
  id: string;
  privateKey: string;
  prfKey: string;
}

/** Devices that share one keychain behave as if their passkeys were synced. */
export interface Keychain {
  listPasskeys(): SoftwarePasskey[];
  addPasskey(passkey: SoftwarePasskey): void;
}

/** Authenticator data flags (WebAuthn, section 6.1). */
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_ATTESTED_CREDENTIAL = 0x40;

export function createMemoryKeychain(passkeys: SoftwarePasskey[] = []): Keychain {
  return { listPasskeys: () => passkeys, addPasskey: (passkey) => void passkeys.push(passkey) };
}

function encodeAuthenticatorData(
  relyingPartyId: string,
  flags: number,
  attestedCredential: Uint8Array = new Uint8Array(),
): Uint8Array {
  const signatureCount = new Uint8Array(4);
  return concatBytes(sha256(encodeUtf8(relyingPartyId)), Uint8Array.of(flags), signatureCount, attestedCredential);
}

function encodeAttestedCredential(passkey: SoftwarePasskey): Uint8Array {
  const point = p256.getPublicKey(decodeBase64(passkey.privateKey), false);
  // A COSE key (RFC 9053): type EC2, algorithm ES256, curve P-256, x, y.
  const coseKey = new Map<number, CBORType>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, point.slice(1, 33)],
    [-3, point.slice(33)],
  ]);
  const id = decodeBase64(passkey.id);
  const authenticatorGuid = new Uint8Array(16);
  return concatBytes(authenticatorGuid, Uint8Array.of(0, id.length), id, encodeCBOR(coseKey));
}

function evaluatePrf(passkey: SoftwarePasskey, { first, second }: PrfValues): PrfResults {
  const evaluate = (input: string) => encodeBase64(hmac(sha256, decodeBase64(passkey.prfKey), decodeBase64(input)));
  return {
    clientExtensionResults: { prf: { results: { first: evaluate(first), second: second && evaluate(second) } } },
  };
}

/** A WebAuthn authenticator that never prompts. The real server verifies its ceremonies. */
export function createSoftwarePasskeys(origin: string, keychain: Keychain): Passkeys {
  const encodeClientData = (type: string, challenge: string) => encodeUtf8(JSON.stringify({ type, challenge, origin }));
  return {
    createPasskey({ challenge, rp, extensions }) {
      const passkey = {
        id: encodeBase64(randomBytes(16)),
        privateKey: encodeBase64(p256.utils.randomSecretKey()),
        prfKey: encodeBase64(randomBytes(32)),
      };
      keychain.addPasskey(passkey);
      const authData = encodeAuthenticatorData(
        rp.id,
        USER_PRESENT_AND_VERIFIED | HAS_ATTESTED_CREDENTIAL,
        encodeAttestedCredential(passkey),
      );
      const attestation = new Map<string, CBORType>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]);
      const response = {
        clientDataJSON: encodeBase64(encodeClientData('webauthn.create', challenge)),
        attestationObject: encodeBase64(encodeCBOR(attestation)),
      };
      return Promise.resolve({ id: passkey.id, response, ...evaluatePrf(passkey, extensions.prf.eval) });
    },
    getAssertion({ challenge, rpId, allowCredentials, extensions }) {
      const passkey = keychain
        .listPasskeys()
        .findLast(({ id }) => allowCredentials.length === 0 || allowCredentials.some((allowed) => allowed.id === id));
      if (!passkey) return Promise.reject(new Error('The keychain has no matching passkey'));
      const clientData = encodeClientData('webauthn.get', challenge);
      const authData = encodeAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED);
      const signature = p256.sign(concatBytes(authData, sha256(clientData)), decodeBase64(passkey.privateKey), {
        format: 'der',
      });
      const response = {
        clientDataJSON: encodeBase64(clientData),
        authenticatorData: encodeBase64(authData),
        signature: encodeBase64(signature),
      };
      return Promise.resolve({ id: passkey.id, response, ...evaluatePrf(passkey, extensions.prf.eval) });
    },
  };
}
