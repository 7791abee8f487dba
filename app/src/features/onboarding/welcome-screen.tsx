import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useAction } from '../../shared/async-state';
import { Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { clientStateAtom, useClient } from '../../shared/session';
import { Banner, Button, CenteredScreen, Column, ErrorBanner, GateIllustration, Row, Text } from '../../ui';

export function WelcomeScreen() {
  const client = useClient();
  const state = useAtomValue(clientStateAtom);
  const { openScreen } = useNavigation();
  const signIn = useAction(() => client.signIn());
  return (
    <CenteredScreen>
      <GateIllustration />
      <Column gap="sm">
        <Text variant="title" align="center">
          Family Vault
        </Text>
        <Text color="textMuted" align="center">
          Your papers, passwords and plans in one place. Only your family can read them.
        </Text>
      </Column>
      <Column gap="sm">
        {state?.status === 'signed-out' && state.wasRevoked && (
          <Banner message="This device was signed out from another device." />
        )}
        <ErrorBanner message={signIn.error} />
        <Button label="Create family" variant="primary" onPress={() => openScreen('create-family')} />
        <Button label="Join with an invite" onPress={() => openScreen('join')} />
        <Button label="Sign in with passkey" icon={KeyRound} isBusy={signIn.isBusy} onPress={signIn.run} />
        <Row gap="none" justify="center" wrap>
          <Slot name="welcomeAction" />
        </Row>
      </Column>
    </CenteredScreen>
  );
}
