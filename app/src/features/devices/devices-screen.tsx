import {
  addPasskey,
  listDevices,
  type ListedDevice,
  type ListedPasskey,
  listPasskeys,
  removePasskey,
} from '@vault/core/devices';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useAction } from '../../shared/async-state';
import { LoadingState } from '../../shared/loading-state';
import { useNavigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useSyncedValue } from '../../shared/refreshed-value';
import { Screen } from '../../shared/screen';
import { Button, ErrorBanner, IconButton, ListRow, RowGroup, Section, useConfirm } from '../../ui';
import { DeviceList, LinkDeviceButton } from './device-lists';
import { describePasskey, formatPasskeyName } from './passkey-labels';

export function DevicesLink() {
  const { openScreen } = useNavigation();
  return <ListRow icon={MonitorSmartphone} title="Devices and passkeys" onPress={() => openScreen('devices')} />;
}

function Passkeys({ devices }: { devices: readonly ListedDevice[] | undefined }) {
  const session = useSessionWithPeople();
  const confirm = useConfirm();
  const passkeys = listPasskeys(session);
  const canChange = !session.isFormerMember();
  const add = useAction(() => addPasskey(session), { 'too-large': 'You have too many passkeys. Remove one first.' });
  const remove = useAction(async (passkey: ListedPasskey) => {
    const isConfirmed = await confirm({
      title: 'Remove this passkey?',
      message: 'It will no longer open your vault. A device that has no other passkey will need to be added again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removePasskey(session, passkey.id);
  });
  return (
    <>
      <Section title="Passkeys">
        <RowGroup>
          {passkeys.map((passkey) => (
            <ListRow
              key={passkey.id}
              icon={KeyRound}
              title={formatPasskeyName(passkey)}
              subtitle={describePasskey(session, passkey, devices)}
              trailing={
                canChange &&
                passkeys.length > 1 && (
                  <IconButton
                    label={`Remove passkey: ${formatPasskeyName(passkey)}`}
                    icon={Trash}
                    isDisabled={remove.isBusy}
                    onPress={() => remove.run(passkey)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
      <ErrorBanner message={add.error ?? remove.error} />
      {canChange && <Button label="Add a passkey" icon={Plus} isBusy={add.isBusy} onPress={add.run} />}
    </>
  );
}

export function DevicesScreen() {
  const { memberId } = useSessionWithPeople();
  const devices = useSyncedValue(listDevices);
  return (
    <Screen title="Devices and passkeys">
      {devices.value ? <DeviceList devices={devices.value} memberId={memberId} /> : <LoadingState loaded={devices} />}
      <LinkDeviceButton />
      <Passkeys devices={devices.value} />
    </Screen>
  );
}
