import { InputError, type Passkeys } from '@vault/core';
import { Platform } from 'react-native';
import type { PhoneLibraries } from './libraries';

type CeremonyResult = Pick<Awaited<ReturnType<Passkeys['getAssertion']>>, 'clientExtensionResults'>;

function normalizeCredential<Credential extends CeremonyResult>(credential: Credential | null): Credential {
  if (!credential) throw new Error('The ceremony returned no credential');
  // Despite its type, the field is null on Android when the provider omits it.
  return { ...credential, clientExtensionResults: credential.clientExtensionResults ?? {} };
}

export function createPhonePasskeys({ passkeys, secureStore }: PhoneLibraries): Passkeys {
  /** On iOS, react-native-passkeys refuses every ceremony while biometrics are unavailable to the app. */
  function assertCeremonyIsPossible(): void {
    if (Platform.OS === 'ios' && !secureStore.canUseBiometricAuthentication())
      throw new InputError(
        'Passkeys need Face ID or Touch ID. Set it up in Settings, and allow Family Vault to use it.',
      );
  }

  return {
    async createPasskey(options) {
      assertCeremonyIsPossible();
      return normalizeCredential(await passkeys.create(options));
    },
    async getAssertion(options) {
      assertCeremonyIsPossible();
      return normalizeCredential(await passkeys.get(options));
    },
  };
}
