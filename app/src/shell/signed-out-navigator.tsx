import { SafeAreaView } from 'react-native-safe-area-context';
import { WelcomeScreen } from '../features/onboarding/welcome-screen';
import { FEATURES } from './features';
import { NavigationRoot } from './navigation-root';
import { createStackLinkingConfig, listScreenEntries, ScreenStack } from './screen-stack';

const SCREENS = listScreenEntries(FEATURES.map(({ signedOutScreens }) => signedOutScreens));
const LINKING_CONFIG = createStackLinkingConfig(SCREENS);

export function SignedOutNavigator() {
  return (
    <SafeAreaView role="main" style={{ flex: 1 }}>
      <NavigationRoot config={LINKING_CONFIG}>
        <ScreenStack First={WelcomeScreen} screens={SCREENS} />
      </NavigationRoot>
    </SafeAreaView>
  );
}
