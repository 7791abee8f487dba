import { SafeAreaView } from 'react-native-safe-area-context';
import { signedOutDevicesFeature } from '../features/devices/signed-out';
import { onboardingFeature } from '../features/onboarding';
import { WelcomeScreen } from '../features/onboarding/welcome-screen';
import { signedOutRecoveryFeature } from '../features/recovery/signed-out';
import { FeaturesContext } from '../shared/feature';
import { NavigationRoot } from './navigation-root';
import { createStackLinkingConfig, listScreenEntries, ScreenStack } from './screen-stack';

export const SIGNED_OUT_FEATURES = [onboardingFeature, signedOutDevicesFeature, signedOutRecoveryFeature];
const SCREENS = listScreenEntries(SIGNED_OUT_FEATURES);
const LINKING_CONFIG = createStackLinkingConfig(SCREENS);

export function SignedOutNavigator() {
  return (
    <SafeAreaView role="main" style={{ flex: 1 }}>
      <NavigationRoot config={LINKING_CONFIG}>
        <FeaturesContext value={SIGNED_OUT_FEATURES}>
          <ScreenStack First={WelcomeScreen} screens={SCREENS} />
        </FeaturesContext>
      </NavigationRoot>
    </SafeAreaView>
  );
}
