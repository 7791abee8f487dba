import {
  type Code,
  type CredentialSecret,
  decryptTrustAnchor,
  deriveCodeKeys,
  deriveCredentialKemKeys,
  encryptTrustAnchor,
  generateCode,
  type KemKeys,
  openEnvelope,
  sealEnvelope,
  type TrustAnchor,
  type WebCrypto,
} from '@vault/crypto';
import {
  type AccountChange,
  type Credential,
  type Enrollment,
  type FamilyState,
  getFirstEntryHash,
  type Member,
  type Side,
  type VaultEnvelope,
} from '@vault/protocol';
import { VaultError } from '../errors';
import type { ClientPorts } from '../ports';
import { generateId, generateToken } from '../random';
import { Keyring, type Keyrings } from './keyring';
import { createPasskey } from './passkeys';

/** A credential that exists on this device, and not yet in the log. */
export interface NewCredential {
  credential: Credential;
  createEnrollment(anchor: TrustAnchor): Promise<Enrollment>;
}

async function createCommonFields(crypto: WebCrypto, secrets: Record<Side, CredentialSecret>) {
  const id = generateId(crypto);
  const salt = generateToken(crypto);
  const getPublicKey = async (side: Side) =>
    (await deriveCredentialKemKeys(crypto, { secret: secrets[side], salt }, side)).publicKey;
  return {
    fields: { id, salt, kemPublicKeys: { vault: await getPublicKey('vault'), logins: await getPublicKey('logins') } },
    createEnrollmentFields: async (anchor: TrustAnchor) => ({
      credentialId: id,
      trustAnchor: await encryptTrustAnchor(crypto, { secret: secrets.vault, salt }, anchor),
    }),
  };
}

export async function createPasskeyCredential(ports: ClientPorts, userName: string): Promise<NewCredential> {
  const { registration, secrets } = await createPasskey(ports, userName);
  const { fields, createEnrollmentFields } = await createCommonFields(ports.crypto, secrets);
  return {
    credential: { type: 'passkey', ...fields, webAuthnId: registration.id },
    createEnrollment: async (anchor) => ({ type: 'passkey', ...(await createEnrollmentFields(anchor)), registration }),
  };
}

/** A passkey manager lists passkeys by user name, so the date tells this one from the member's earlier ones. */
export function createDatedPasskeyCredential(ports: ClientPorts, name: string): Promise<NewCredential> {
  return createPasskeyCredential(ports, `${name} (${new Date(ports.clock.getTime()).toLocaleDateString()})`);
}

export async function createRecoveryCredential(crypto: WebCrypto): Promise<NewCredential & { code: Code<'recovery'> }> {
  const code = generateCode(crypto, 'recovery');
  const { secret, lookupId, signer } = await deriveCodeKeys(crypto, 'recovery', code);
  const { fields, createEnrollmentFields } = await createCommonFields(crypto, { vault: secret, logins: secret });
  return {
    code,
    credential: { type: 'recovery', ...fields, signingPublicKey: signer.publicKey },
    createEnrollment: async (anchor) => ({ type: 'recovery', ...(await createEnrollmentFields(anchor)), lookupId }),
  };
}

/** Needs only the credentials' public keys, so keys can rotate without every passkey at hand. */
export function sealEnvelopes(
  memberId: string,
  keyrings: Keyrings,
  credentials: readonly Credential[],
): Promise<AccountChange['envelopes']> {
  function sealKey({ kemPublicKeys }: Credential, keyring: Keyring): Promise<string> {
    const { side, generation } = keyring;
    return sealEnvelope(kemPublicKeys[side], { memberId, side, generation }, keyring.getKey());
  }
  return Promise.all(
    credentials.map(async (credential) => ({
      credentialId: credential.id,
      sealed: { vault: await sealKey(credential, keyrings.vault), logins: await sealKey(credential, keyrings.logins) },
    })),
  );
}

/** A credential found in the log, with the secret that the user has just supplied for it. */
export interface PresentedCredential {
  member: Member;
  credential: Credential;
  secret: CredentialSecret;
}

export function findPasskey(
  family: FamilyState,
  webAuthnId: string,
  memberId?: string,
): Pick<PresentedCredential, 'member' | 'credential'> {
  for (const member of family.members.filter(({ id }) => memberId === undefined || id === memberId)) {
    const credential = member.credentials.find(
      (candidate) => candidate.type === 'passkey' && candidate.webAuthnId === webAuthnId,
    );
    if (credential) return { member, credential };
  }
  throw new VaultError('server-untrusted', 'The passkey is not in the family log');
}

/** Fails unless the credential was enrolled for this member, in the log that `family` was folded from. */
export async function assertTrustAnchorMatches(
  crypto: WebCrypto,
  family: FamilyState,
  { member, credential, secret }: PresentedCredential,
  ciphertext: string,
): Promise<void> {
  const anchor = await decryptTrustAnchor(crypto, { secret, salt: credential.salt }, ciphertext).catch(
    (error: unknown) => {
      throw new VaultError(
        credential.type === 'passkey' ? 'passkey-mismatch' : 'server-untrusted',
        'The secret does not decrypt the trust anchor',
        error,
      );
    },
  );
  if (anchor.firstEntryHash !== getFirstEntryHash(family) || anchor.memberId !== member.id) {
    throw new VaultError('server-untrusted', 'The family log does not match the trust anchor');
  }
}

/** The key pair that opens a credential's envelopes of one side. */
interface EnvelopeKeys<S extends Side> {
  side: S;
  kemKeys: KemKeys;
}

export async function deriveEnvelopeKeys<S extends Side>(
  crypto: WebCrypto,
  { credential, secret }: PresentedCredential,
  side: S,
): Promise<EnvelopeKeys<S>> {
  const kemKeys = await deriveCredentialKemKeys(crypto, { secret, salt: credential.salt }, side);
  if (kemKeys.publicKey !== credential.kemPublicKeys[side]) {
    throw new VaultError('passkey-mismatch', `The secret does not derive the credential's ${side} public key`);
  }
  return { side, kemKeys };
}

export async function openKeyring<S extends Side>(
  crypto: WebCrypto,
  member: Member,
  { side, kemKeys }: EnvelopeKeys<S>,
  { generation, sealed }: { generation: number; sealed: string },
): Promise<Keyring<S>> {
  const key = await openEnvelope(kemKeys, { memberId: member.id, side, generation }, sealed).catch((error: unknown) => {
    throw new VaultError('server-untrusted', `The ${side} envelope does not open`, error);
  });
  return Keyring.open(crypto, member, side, generation, key);
}

/** The envelopes that a device stores for the passkeys that `change` enrolls. */
export function listNewVaultEnvelopes({ enrollments, envelopes }: AccountChange, generation: number): VaultEnvelope[] {
  return envelopes.flatMap(({ credentialId, sealed }) => {
    const enrollment = enrollments.find(
      (candidate) => candidate.credentialId === credentialId && candidate.type === 'passkey',
    );
    return enrollment ? [{ credentialId, generation, sealed: sealed.vault, trustAnchor: enrollment.trustAnchor }] : [];
  });
}
