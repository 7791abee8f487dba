import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAction } from '../shared/async-state';
import { usePlatform } from '../shared/platform';
import { useClient } from '../shared/session';
import { useSignOut } from '../shared/sign-out';
import { Button, CenteredScreen, Column, ErrorBanner, GateIllustration, Text } from '../ui';

export function GateScreen({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  return (
    <SafeAreaView role="main" style={{ flex: 1 }}>
      <CenteredScreen>
        <GateIllustration width={220} />
        <Column gap="sm">
          <Text variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        <Column gap="sm">{children}</Column>
      </CenteredScreen>
    </SafeAreaView>
  );
}

export function LockScreen({ isLaunch }: { isLaunch: boolean }) {
  const client = useClient();
  const { keystore } = usePlatform();
  const unlock = useAction(() => client.unlock());
  const signIn = useAction(() => client.unlockBySigningIn());
  const signOut = useSignOut();
  // A phone asks for biometrics at launch. A browser needs a tap before it shows a passkey prompt.
  const unlockAtLaunch = useEffectEvent(() => keystore && isLaunch && unlock.run());
  useEffect(() => void unlockAtLaunch(), []);
  return (
    <GateScreen title="Your vault is locked" message="It opens without a connection too.">
      <ErrorBanner message={signOut.error ?? signIn.error ?? unlock.error} />
      <Button label="Unlock" icon={KeyRound} variant="primary" isBusy={unlock.isBusy} onPress={unlock.run} />
      {unlock.error !== undefined && (
        <>
          <Button label="Use a newer passkey" isBusy={signIn.isBusy} onPress={signIn.run} />
          <Text variant="caption" align="center">
            If no passkey works here, sign out, then choose Add this phone or Recovery.
          </Text>
        </>
      )}
      <Button label="Sign out" variant="plain" isBusy={signOut.isBusy} onPress={signOut.run} />
    </GateScreen>
  );
}
