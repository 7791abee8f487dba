import type { PushMessage } from '@vault/server';
import Bell from 'lucide-react-native/icons/bell';
import { Card, ListRow, SwitchRow } from '../../app/src/ui';
import { sendTap } from './notification-taps';
import { useSwitch } from './switches';

const SHOWN_NOTIFICATION_COUNT = 3;

/** What the phone's lock screen would show, newest first. */
export function NotificationQueue({ phoneName, messages }: { phoneName: string; messages: PushMessage[] }) {
  const [allowsPush, setAllowsPush] = useSwitch(`${phoneName}.allowsPush`, true);
  return (
    <Card role="group" aria-label={`Notifications of ${phoneName}`} gap="none" padding="sm">
      <SwitchRow
        label="Allow notifications"
        hint="Read at the next unlock"
        value={allowsPush}
        onChange={setAllowsPush}
      />
      {messages
        .slice(-SHOWN_NOTIFICATION_COUNT)
        .reverse()
        .map(({ title, body, reference }, index) => (
          <ListRow
            key={index}
            icon={Bell}
            title={title}
            subtitle={body}
            onPress={() => sendTap(phoneName, reference)}
          />
        ))}
    </Card>
  );
}
