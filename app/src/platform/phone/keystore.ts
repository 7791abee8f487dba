import type { Keystore } from '@vault/core';
import type { SecureStoreOptions } from 'expo-secure-store';
import type { PhoneLibraries } from './libraries';

const ITEM_KEY = 'device-key';

/** The system discards the item when a fingerprint or face is added, or when the passcode is removed. */
export function createPhoneKeystore({ secureStore }: PhoneLibraries): Keystore {
  const options: SecureStoreOptions = {
    requireAuthentication: true,
    authenticationPrompt: 'Unlock your vault',
    keychainAccessible: secureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  };
  const deleteSecret = () => secureStore.deleteItemAsync(ITEM_KEY, options);

  // expo-secure-store rejects a declined prompt like any other failure. Either way, the passkey unlocks instead.
  return {
    deleteSecret,
    async saveSecret(secret) {
      if (!secureStore.canUseBiometricAuthentication()) return false;
      try {
        // iOS prompts to update an item, but not to add one.
        await deleteSecret();
        await secureStore.setItemAsync(ITEM_KEY, secret, { ...options, authenticationPrompt: 'Turn on quick unlock' });
        return true;
      } catch {
        return false;
      }
    },
    loadSecret: async () => (await secureStore.getItemAsync(ITEM_KEY, options).catch(() => null)) ?? undefined,
  };
}
