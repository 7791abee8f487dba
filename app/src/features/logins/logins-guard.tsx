import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type PropsWithChildren, useState } from 'react';
import { useAction } from '../../shared/async-state';
import type { ErrorMessages } from '../../shared/error-message';
import { useNavigation } from '../../shared/navigation';
import { useScreenshotBlock } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { areLoginsUnlockedAtom, useSession } from '../../shared/session';
import { Button, CenteredScreen, Column, EmptyState, ErrorBanner, ListRow, ProgressBar, useIsWide } from '../../ui';

const CANNOT_CONFIRM =
  'Can’t confirm right now. Logins need the server to unlock: check your connection and try again.';
const UNLOCK_ERROR_MESSAGES: ErrorMessages = {
  'server-unreachable': CANNOT_CONFIRM,
  unavailable: CANNOT_CONFIRM,
  internal: CANNOT_CONFIRM,
};

/** Constant, so that the masked list reveals neither the number of logins nor their titles' lengths. */
const MASK_LENGTHS = [9, 6, 11, 7];

function MaskedList() {
  return (
    <Screen title="Logins" isScrollable={false}>
      <Column aria-hidden gap="none" padding="sm" style={{ opacity: 0.45 }}>
        {MASK_LENGTHS.map((length) => (
          <ListRow key={length} icon={KeyRound} title={'•'.repeat(length)} subtitle={'•'.repeat(2 * length)} />
        ))}
      </Column>
    </Screen>
  );
}

function UnlockProgress({ fraction }: { fraction: number }) {
  return (
    <EmptyState
      icon={KeyRound}
      title="Opening your logins"
      message="Many are new to this device. Next time will be quicker."
    >
      <Column style={{ alignSelf: 'stretch' }}>
        <ProgressBar label="Opening your logins" fraction={fraction} />
      </Column>
    </EmptyState>
  );
}

function UnlockScreen() {
  const { logins } = useSession();
  const [progress, setProgress] = useState<number>();
  const unlock = useAction(
    () => logins.unlock(setProgress).finally(() => setProgress(undefined)),
    UNLOCK_ERROR_MESSAGES,
  );
  const prompt = (
    <EmptyState
      icon={LockKeyhole}
      title="Logins are locked"
      message="Confirm with your passkey to see them. They lock again after 5 minutes."
    >
      <Button label="Unlock logins" icon={KeyRound} variant="primary" isBusy={unlock.isBusy} onPress={unlock.run} />
      <Column style={{ alignSelf: 'stretch' }}>
        <ErrorBanner message={unlock.error} />
      </Column>
    </EmptyState>
  );
  const content = progress === undefined ? prompt : <UnlockProgress fraction={progress} />;
  return useIsWide() ? <CenteredScreen>{content}</CenteredScreen> : <Screen title="Logins">{content}</Screen>;
}

/** Unmounts the tab's screens while logins are locked, so that no component state keeps any part of a login. */
export function LoginsGuard({ children }: PropsWithChildren) {
  const { isListPane } = useNavigation();
  const isUnlocked = useAtomValue(areLoginsUnlockedAtom);
  useScreenshotBlock(useIsFocused());
  if (isUnlocked) return children;
  return isListPane ? <MaskedList /> : <UnlockScreen />;
}
