import { signOutDevice } from '@vault/core/devices';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { useSignOut } from '../../shared/sign-out';
import { DetailRow, ErrorBanner, formatDateTime, IconButton, ListRow, RowGroup, useConfirm } from '../../ui';
import { useDeviceName } from './device-lists';
import { type OwnDeviceProps, withOwnDevice } from './with-own-device';

function DeviceActions({ device: { id, status } }: Pick<OwnDeviceProps, 'device'>) {
  const session = useSession();
  const { openScreen } = useNavigation();
  const confirm = useConfirm();
  const isThisDevice = id === session.deviceId;
  const localSignOut = useSignOut();
  const remoteSignOut = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Sign that device out?',
      message: 'The vault is removed from it when it’s next online. Changes on it that haven’t synced are lost.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await signOutDevice(session, id).then(() => session.sync.requestSync());
  });
  const signOut = isThisDevice ? localSignOut : remoteSignOut;
  const canReportLoss = !isThisDevice && !session.isFormerMember();
  if (status === 'revoked' && !canReportLoss) return null;
  return (
    <>
      <RowGroup>
        {status === 'active' && (
          <ListRow
            icon={LogOut}
            title="Sign out"
            subtitle="Its passkey can sign in again"
            trailing={null}
            onPress={signOut.run}
          />
        )}
        {canReportLoss && (
          <ListRow
            icon={ShieldAlert}
            tone="danger"
            title="Lost or stolen"
            subtitle="Shut out the device and its passkeys"
            onPress={() => openScreen('lost-device', { id })}
          />
        )}
      </RowGroup>
      <ErrorBanner message={signOut.error} />
    </>
  );
}

function DeviceDetail({ device }: OwnDeviceProps) {
  const { openScreen } = useNavigation();
  const canRename = !useSession().isFormerMember();
  const { id, status, lastActiveAt, createdAt } = device;
  return (
    <Screen
      title={useDeviceName(device)}
      actions={
        canRename && <IconButton label="Rename" icon={Pencil} onPress={() => openScreen('rename-device', { id })} />
      }
    >
      <RowGroup>
        <DetailRow label="Status" value={status === 'active' ? 'Signed in' : 'Signed out and revoked'} />
        <DetailRow label="Last active" value={formatDateTime(lastActiveAt)} />
        <DetailRow label="Added" value={formatDateTime(createdAt)} />
      </RowGroup>
      <DeviceActions device={device} />
    </Screen>
  );
}

export const DeviceScreen = withOwnDevice(DeviceDetail);
