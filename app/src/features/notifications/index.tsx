import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { ListRow } from '../../ui';
import { AddressScreen } from './address-screen';
import { NotificationsScreen } from './notifications-screen';
import { PermissionBanner } from './permission-banner';
import { usePushRegistration, useSettingsRefresh } from './push-registration';
import { settingsAtom } from './state';
import { useTapRouting } from './tap-routing';

declare module '../../shared/navigation' {
  interface ScreenParams {
    notifications: undefined;
    'email-address': undefined;
    'whatsapp-address': undefined;
  }
}

function NotificationsRoot() {
  useSettingsRefresh();
  usePushRegistration();
  useTapRouting();
  return <PermissionBanner />;
}

function NotificationsLink() {
  const { openScreen } = useNavigation();
  const wasRefused = useAtomValue(settingsAtom)?.wasWhatsAppRefused;
  return (
    <ListRow
      icon={Bell}
      tone={wasRefused ? 'warning' : undefined}
      title="Notifications"
      subtitle={wasRefused ? 'WhatsApp refused the last message' : 'How you hear about reminders'}
      onPress={() => openScreen('notifications')}
    />
  );
}

export const notificationsFeature: Feature = {
  screens: {
    notifications: NotificationsScreen,
    'email-address': () => <AddressScreen channel="email" />,
    'whatsapp-address': () => <AddressScreen channel="whatsapp" />,
  },
  slots: { banner: NotificationsRoot, settingsLink: NotificationsLink },
};
