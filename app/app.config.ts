import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Family Vault',
  slug: 'family-vault',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
};

export default config;
