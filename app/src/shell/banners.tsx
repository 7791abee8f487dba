import { reauthenticateSession } from '@vault/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAction } from '../shared/async-state';
import { ERROR_MESSAGES } from '../shared/error-message';
import { Slot } from '../shared/feature';
import { useObservedValue } from '../shared/observable';
import { useSession } from '../shared/session';
import { Banner, BannerStrip, formatCount } from '../ui';

function SyncBanners() {
  const session = useSession();
  const { status } = session.sync;
  const isOnline = useObservedValue(status, (value) => value.isOnline);
  const blocker = useObservedValue(status, (value) => value.blocker);
  const rejectedCount = useObservedValue(status, (value) => value.rejectedCount);
  const needsLoginsUnlock = useObservedValue(status, (value) => value.needsLoginsUnlock);
  const unlockLogins = useAction(() => session.logins.unlock());
  const confirm = useAction(() => reauthenticateSession(session), {
    'passkey-rejected': 'That passkey was replaced. Choose a newer one, or sign out and choose Add this phone.',
  });
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} message="You’re offline. Changes are kept and sync later." />
      )}
      {isOnline && blocker === 'passkey-needed' && (
        <Banner
          tone="warning"
          message={confirm.error ?? 'Confirm with your passkey to keep this device in sync.'}
          action={{ label: 'Confirm', onPress: confirm.run, isBusy: confirm.isBusy }}
        />
      )}
      {isOnline && needsLoginsUnlock && (
        <Banner
          tone="warning"
          message={unlockLogins.error ?? 'A change to your logins is not synced. Unlock them to finish.'}
          action={{ label: 'Unlock', onPress: unlockLogins.run, isBusy: unlockLogins.isBusy }}
        />
      )}
      {(blocker === 'server-untrusted' || blocker === 'quota-exceeded') && (
        <Banner tone="danger" message={ERROR_MESSAGES[blocker]} />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={`The server sent damaged or forged changes to ${formatCount(rejectedCount, 'item')}, so they were refused. The rest of your vault is fine.`}
        />
      )}
    </>
  );
}

export function Banners() {
  return (
    <BannerStrip>
      <SyncBanners />
      <Slot name="banner" />
    </BannerStrip>
  );
}
