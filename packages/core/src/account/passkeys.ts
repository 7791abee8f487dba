import { type CredentialSecret, decodePrfOutput, PRF_INPUTS } from '@vault/crypto';
import {
  type Assertion,
  assertionSchema,
  createChallengeRoute,
  type Member,
  type Registration,
  registrationSchema,
  type Side,
} from '@vault/protocol';
import { Api } from '../api';
import { waitForDelay } from '../delay';
import { InputError, isVaultError, VaultError } from '../errors';
import type { ClientPorts, PrfResults } from '../ports';
import { generateToken } from '../random';

const RELYING_PARTY_NAME = 'Family Vault';
/** COSE identifiers of ES256, EdDSA and RS256. */
const SIGNATURE_ALGORITHMS = [-7, -8, -257];
/** Some providers fail an assertion that directly follows the passkey's creation. */
const PRF_ASSERTION_ATTEMPT_COUNT = 3;
const PRF_ASSERTION_RETRY_DELAY_MS = 300;

const BOTH_PRF_INPUTS = { first: PRF_INPUTS.vault, second: PRF_INPUTS.logins };

export type PasskeySecrets = Record<Side, CredentialSecret>;

interface AssertionRequest {
  /** Defaults to a local random value, for an assertion that no server checks. */
  challenge?: string;
  /** Empty to let the user pick any passkey. */
  allowedIds: string[];
}

function getRelyingPartyId({ network }: ClientPorts): string {
  return new URL(network.serverUrl).hostname;
}

function readSecrets({ clientExtensionResults }: PrfResults): Partial<PasskeySecrets> {
  const { first, second } = clientExtensionResults.prf?.results ?? {};
  return { vault: first ? decodePrfOutput(first) : undefined, logins: second ? decodePrfOutput(second) : undefined };
}

function requireSecret(secret: CredentialSecret | undefined): CredentialSecret {
  if (!secret) throw new VaultError('passkey-unsupported', 'The authenticator returned no PRF output');
  return secret;
}

function throwCeremonyError(error: unknown): never {
  throw error instanceof VaultError || error instanceof InputError
    ? error
    : new VaultError('passkey-cancelled', 'The WebAuthn ceremony did not complete', error);
}

async function requestAssertion(
  ports: ClientPorts,
  { challenge, allowedIds }: AssertionRequest,
  prfInputs: { first: string; second?: string },
) {
  const result = await ports.passkeys
    .getAssertion({
      challenge: challenge ?? generateToken(ports.crypto),
      rpId: getRelyingPartyId(ports),
      allowCredentials: allowedIds.map((id) => ({ type: 'public-key', id })),
      userVerification: 'required',
      extensions: { prf: { eval: prfInputs } },
    })
    .catch(throwCeremonyError);
  return { assertion: assertionSchema.parse(result), ...readSecrets(result) };
}

export async function fetchChallenge(ports: ClientPorts, purpose: 'registration' | 'assertion'): Promise<string> {
  return (await new Api(ports).call(createChallengeRoute, { purpose })).challenge;
}

export function listWebAuthnIds(member: Member): string[] {
  return member.credentials.flatMap((credential) => (credential.type === 'passkey' ? [credential.webAuthnId] : []));
}

/** For sign-in and unlock, which never evaluate the logins input. */
export async function requestVaultSecret(
  ports: ClientPorts,
  request: AssertionRequest,
): Promise<{ assertion: Assertion; secret: CredentialSecret }> {
  const { assertion, vault } = await requestAssertion(ports, request, { first: PRF_INPUTS.vault });
  return { assertion, secret: requireSecret(vault) };
}

export async function requestBothSecrets(
  ports: ClientPorts,
  request: AssertionRequest,
): Promise<{ assertion: Assertion; secrets: PasskeySecrets }> {
  const { assertion, vault, logins } = await requestAssertion(ports, request, BOTH_PRF_INPUTS);
  return { assertion, secrets: { vault: requireSecret(vault), logins: requireSecret(logins) } };
}

/** Creates a passkey on the device. The server learns of it only when the caller submits `registration`. */
export async function createPasskey(
  ports: ClientPorts,
  userName: string,
): Promise<{ registration: Registration; secrets: PasskeySecrets }> {
  const result = await ports.passkeys
    .createPasskey({
      challenge: await fetchChallenge(ports, 'registration'),
      rp: { id: getRelyingPartyId(ports), name: RELYING_PARTY_NAME },
      // An authenticator overwrites a passkey that has the same user handle, so every passkey gets a fresh one.
      user: { id: generateToken(ports.crypto), name: userName, displayName: userName },
      pubKeyCredParams: SIGNATURE_ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
      extensions: { prf: { eval: BOTH_PRF_INPUTS } },
    })
    .catch(throwCeremonyError);
  const registration = registrationSchema.parse(result);
  const { vault, logins } = readSecrets(result);
  return {
    registration,
    secrets: vault && logins ? { vault, logins } : await requestSecretsOfNewPasskey(ports, registration.id),
  };
}

async function requestSecretsOfNewPasskey(ports: ClientPorts, webAuthnId: string): Promise<PasskeySecrets> {
  for (let attempt = 1; ; attempt++) {
    try {
      return (await requestBothSecrets(ports, { allowedIds: [webAuthnId] })).secrets;
    } catch (error) {
      if (!isVaultError(error, 'passkey-cancelled') || attempt === PRF_ASSERTION_ATTEMPT_COUNT) throw error;
      await waitForDelay(ports.clock, PRF_ASSERTION_RETRY_DELAY_MS);
    }
  }
}
