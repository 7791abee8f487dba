import { type Passkeys, VaultError } from '@vault/core';

type CeremonyResult<Method extends keyof Passkeys> = Awaited<ReturnType<Passkeys[Method]>>;

function assertWebAuthnIsSupported(): void {
  if (!('PublicKeyCredential' in window && 'parseCreationOptionsFromJSON' in PublicKeyCredential)) {
    throw new VaultError('passkey-unsupported', 'The browser lacks the WebAuthn Level 3 JSON API');
  }
}

function toJson(credential: Credential | null): unknown {
  if (!credential) throw new Error('The ceremony returned no credential');
  return (credential as PublicKeyCredential).toJSON();
}

export const browserPasskeys: Passkeys = {
  async createPasskey(options) {
    assertWebAuthnIsSupported();
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return toJson(await navigator.credentials.create({ publicKey })) as CeremonyResult<'createPasskey'>;
  },
  async getAssertion(options) {
    assertWebAuthnIsSupported();
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return toJson(await navigator.credentials.get({ publicKey })) as CeremonyResult<'getAssertion'>;
  },
};
