import { getPerson, type VaultRecord } from '@vault/core';
import { getDeviceName, listDevices, type ListedDevice } from '@vault/core/devices';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { LoadingState } from '../../shared/loading-state';
import { useNavigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useRecordIndex } from '../../shared/records/hooks';
import { useSyncedValue } from '../../shared/refreshed-value';
import { useSession } from '../../shared/session';
import { Badge, Button, formatDateTime, ListRow } from '../../ui';
import { ExpandableRows } from '../../ui/expandable-rows';
import { RecoveryHistory } from './approval-lists';

export function useDeviceName(device: ListedDevice): string {
  const session = useSession();
  return useRecordIndex(() => getDeviceName(session, device));
}

function DeviceRow({ device, showsOwner }: { device: ListedDevice; showsOwner: boolean }) {
  const session = useSessionWithPeople();
  const { openScreen, selectedId } = useNavigation();
  const { id, memberId, status, lastActiveAt } = device;
  const activity = id === session.deviceId ? 'This device' : `Last active ${formatDateTime(lastActiveAt)}`;
  return (
    <ListRow
      icon={Smartphone}
      tone={status === 'revoked' ? 'warning' : undefined}
      title={useDeviceName(device)}
      subtitle={showsOwner ? `${getPerson(session, memberId).name} · ${activity}` : activity}
      trailing={status === 'revoked' ? <Badge label="revoked" tone="warning" /> : undefined}
      isSelected={id === selectedId}
      onPress={memberId === session.memberId ? () => openScreen('device', { id }) : undefined}
    />
  );
}

/** Active devices come first. Without `memberId` it lists those of the whole family. */
export function DeviceList({ devices, memberId }: { devices: readonly ListedDevice[]; memberId?: string }) {
  const items = devices
    .filter((device) => memberId === undefined || device.memberId === memberId)
    .sort((a, b) => Number(a.status === 'revoked') - Number(b.status === 'revoked'));
  return (
    <ExpandableRows
      title="Devices"
      items={items}
      renderRow={(device) => <DeviceRow device={device} showsOwner={memberId === undefined} />}
    />
  );
}

function LoadedDeviceList({ memberId }: { memberId?: string }) {
  const devices = useSyncedValue(listDevices);
  return devices.value ? <DeviceList devices={devices.value} memberId={memberId} /> : <LoadingState loaded={devices} />;
}

export function LinkDeviceButton() {
  const { openScreen } = useNavigation();
  if (useSessionWithPeople().isFormerMember()) return null;
  return <Button label="Add a phone" icon={Plus} onPress={() => openScreen('link-device')} />;
}

export function FamilyDevices() {
  return (
    <>
      <LoadedDeviceList />
      <LinkDeviceButton />
      <RecoveryHistory />
    </>
  );
}

/** A member's person record has the member's id. */
export function MemberDevices({ record }: { record: VaultRecord }) {
  const { member } = getPerson(useSession(), record.id);
  return member ? <LoadedDeviceList memberId={member.id} /> : null;
}
