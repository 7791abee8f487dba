import { listPasskeys, reportLostDevice } from '@vault/core/devices';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, CheckboxRow, ErrorBanner, Section, Text, useShowToast } from '../../ui';
import { useDeviceName } from './device-lists';
import { describePasskey, formatPasskeyName } from './passkey-labels';
import { type OwnDeviceProps, withOwnDevice } from './with-own-device';

function LostDeviceForm({ device, devices }: OwnDeviceProps) {
  const session = useSession();
  const { replaceScreen } = useNavigation();
  const showToast = useShowToast();
  const name = useDeviceName(device);
  const [otherPasskeys] = useState(() => listPasskeys(session).filter(({ id }) => id !== device.credentialId));
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const report = useAction(async () => {
    await reportLostDevice(session, device.id, keptIds);
    showToast({ message: `${name} is shut out. Now check your recovery code.` });
    // Whoever had the device may have replaced the recovery code, to which the new keys are sealed.
    replaceScreen('recovery-code');
  });
  const footer = (
    <>
      <ErrorBanner message={report.error} />
      <Button label="Shut it out" variant="danger" isBusy={report.isBusy} onPress={report.run} />
    </>
  );
  return (
    <Screen title="Lost or stolen" footer={footer}>
      <Text>
        {name} will be signed out, and unable to open anything saved from now on. Your passkeys are replaced too: you’ll
        confirm with one, then create a new one.
      </Text>
      <Banner
        tone="warning"
        message="First remove the device from your Apple or Google account and your passkey manager. Otherwise the new passkey is copied to it."
      />
      {otherPasskeys.length > 0 && (
        <Section title="Passkeys to keep">
          <Text variant="caption">Tick one only if you’re sure that the lost device doesn’t have it.</Text>
          {otherPasskeys.map((passkey) => (
            <CheckboxRow
              key={passkey.id}
              label={formatPasskeyName(passkey)}
              hint={describePasskey(session, passkey, devices)}
              value={keptIds.includes(passkey.id)}
              onChange={(isKept) =>
                setKeptIds(isKept ? [...keptIds, passkey.id] : keptIds.filter((id) => id !== passkey.id))
              }
            />
          ))}
        </Section>
      )}
      <Text variant="caption">If someone could unlock the device, change the passwords in Logins too.</Text>
    </Screen>
  );
}

export const LostDeviceScreen = withOwnDevice(LostDeviceForm);
