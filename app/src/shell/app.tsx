import { StatusBar } from 'expo-status-bar';
import { Provider } from 'jotai';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Platform } from '../platform/ports';
import { PlatformContext } from '../shared/platform';
import { CurrentTimeContext, ThemeProvider, useTheme } from '../ui';
import { ClientRoot } from './client-root';

function AppFrame() {
  const { colors } = useTheme();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ClientRoot />
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
}

export function App({ platform }: { platform: Platform }) {
  return (
    <PlatformContext value={platform}>
      <CurrentTimeContext value={platform.clock.getTime}>
        <Provider>
          <ThemeProvider>
            <AppFrame />
          </ThemeProvider>
        </Provider>
      </CurrentTimeContext>
    </PlatformContext>
  );
}
