import { type Channel, chooseChannel, type NotificationSettings } from '@vault/core/notifications';
import { useAtomValue, useSetAtom } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useAction, useLoadedValue, useShowError } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Card, CheckboxRow, ErrorBanner, ListRow, RowGroup, Section, Spinner, Text } from '../../ui';
import { ADDRESS_VIEWS, CHANNEL_LABELS } from './channels';
import { type PushStatus, usePushStatus, useRequestPermission } from './push-status';
import { settingsAtom, useRefreshSettings } from './state';

const CHANNELS: readonly Channel[] = ['push', 'email', 'whatsapp'];
const UNAVAILABLE_OPTION = { hint: 'Unavailable: not set up on your server', isDisabled: true };

const PUSH_PROBLEMS: Partial<Record<PushStatus, string>> = {
  denied: 'Notifications are off for the vault on this device. Allow them in its settings, or use email.',
  unsupported: 'This browser can’t show notifications. On an iPhone or iPad, add the vault to your Home Screen.',
  'token-failed':
    'This device couldn’t be signed up for notifications. It will try again when you next open the vault.',
};

function PushNotice() {
  const { openSystemSettings } = usePlatform().links;
  const status = usePushStatus();
  const requestPermission = useRequestPermission();
  const showError = useShowError();
  if (status === 'undetermined') {
    const action = { label: 'Turn on', onPress: requestPermission.run, isBusy: requestPermission.isBusy };
    return <Banner icon={Bell} message="Notifications aren’t on for this device yet." action={action} />;
  }
  const message = status && PUSH_PROBLEMS[status];
  if (!message) return null;
  const action =
    status === 'denied' && openSystemSettings
      ? { label: 'Open settings', onPress: () => void openSystemSettings().catch(showError) }
      : undefined;
  return <Banner tone="warning" icon={BellOff} message={message} action={action} />;
}

function describeOption(channel: Channel, settings: NotificationSettings, pushStatus: PushStatus | undefined) {
  if (channel === 'push')
    return pushStatus === 'not-set-up' ? UNAVAILABLE_OPTION : { hint: 'On each device where you allow them' };
  if (!settings.server.addressChannels.includes(channel)) return UNAVAILABLE_OPTION;
  const address = settings.addresses[channel];
  return { hint: address ?? ADDRESS_VIEWS[channel].unconfirmedHint, isDisabled: !address };
}

function ChannelChoice({ settings }: { settings: NotificationSettings }) {
  const session = useSession();
  const pushStatus = usePushStatus();
  const setSettings = useSetAtom(settingsAtom);
  const choose = useAction(async (channel: Channel) => setSettings(await chooseChannel(session, channel)));
  return (
    <Section title="Reminders and tags">
      <Card role="radiogroup" aria-label="How you hear about reminders and tags" gap="sm" padding="md">
        {CHANNELS.map((channel) => (
          <CheckboxRow
            key={channel}
            role="radio"
            label={CHANNEL_LABELS[channel]}
            value={settings.channel === channel}
            onChange={() => choose.run(channel)}
            {...describeOption(channel, settings, pushStatus)}
          />
        ))}
      </Card>
      <ErrorBanner message={choose.error} />
    </Section>
  );
}

function AddressList({ settings: { addresses, server } }: { settings: NotificationSettings }) {
  const { openScreen } = useNavigation();
  if (server.addressChannels.length === 0) return null;
  return (
    <RowGroup>
      {server.addressChannels.map((channel) => (
        <ListRow
          key={channel}
          icon={ADDRESS_VIEWS[channel].icon}
          title={ADDRESS_VIEWS[channel].title}
          subtitle={addresses[channel] ? 'Confirmed' : 'Not added yet'}
          onPress={() => openScreen(`${channel}-address`)}
        />
      ))}
    </RowGroup>
  );
}

export function NotificationsScreen() {
  const settings = useAtomValue(settingsAtom);
  const { error, reload } = useLoadedValue(useRefreshSettings());
  return (
    <Screen title="Notifications">
      <ErrorBanner message={error} onRetry={reload} />
      {!settings && !error && <Spinner />}
      {settings?.channel === 'push' && <PushNotice />}
      {settings?.wasWhatsAppRefused && (
        <Banner
          tone="warning"
          message="WhatsApp refused the last message to your number, so it went as a notification instead. Check your number, or choose another way."
        />
      )}
      {settings && <ChannelChoice settings={settings} />}
      {settings && <AddressList settings={settings} />}
      <Section title="What a message says">
        <RowGroup>
          <ListRow icon={Bell} title="Vault" subtitle="You have a reminder in your vault" />
        </RowGroup>
        <Text variant="caption">
          It never names the item. Alerts about a new device, a recovery or a legacy plan come every way that you have
          set up.
        </Text>
      </Section>
    </Screen>
  );
}
