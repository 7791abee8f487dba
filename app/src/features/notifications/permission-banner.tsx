import { dismissPrompt, listDismissedPrompts, type PermissionPrompt } from '@vault/core/notifications';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useCallback } from 'react';
import { useLoadedValue, useShowError } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { Banner } from '../../ui';
import { usePushStatus, useRequestPermission } from './push-status';
import { settingsAtom } from './state';

/** Shown while nothing would reach the member on this device, until they act on it once. */
export function PermissionBanner() {
  const session = useSession();
  const { openScreen } = useNavigation();
  const showError = useShowError();
  const settings = useAtomValue(settingsAtom);
  const status = usePushStatus();
  const requestPermission = useRequestPermission();
  const { value: dismissedPrompts, reload } = useLoadedValue(
    useCallback(() => listDismissedPrompts(session), [session]),
  );
  if (settings?.channel !== 'push' || settings.addresses.email || !dismissedPrompts) return null;

  function createAction(prompt: PermissionPrompt, label: string, run: () => void) {
    function onPress(): void {
      run();
      dismissPrompt(session, prompt).then(reload, showError);
    }
    return { label, onPress };
  }

  if (status === 'undetermined' && !dismissedPrompts.includes('turn-on')) {
    return (
      <Banner
        icon={Bell}
        message="Hear about reminders on this device."
        action={createAction('turn-on', 'Turn on', requestPermission.run)}
      />
    );
  }
  const isPushBlocked = status === 'denied' || status === 'unsupported';
  if (isPushBlocked && settings.server.addressChannels.includes('email') && !dismissedPrompts.includes('use-email')) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message="Notifications are off. Get your reminders by email instead."
        action={createAction('use-email', 'Use email', () => openScreen('email-address'))}
      />
    );
  }
  return null;
}
