import { listDevices, type ListedDevice } from '@vault/core/devices';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentType } from 'react';
import { LoadingScreen } from '../../shared/loading-state';
import { useSyncedValue } from '../../shared/refreshed-value';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { EmptyState } from '../../ui';

export interface OwnDeviceProps {
  device: ListedDevice;
  /** Every device of the member. */
  devices: ListedDevice[];
}

/** Makes a screen whose `id` parameter names one of the member's own devices. */
export function withOwnDevice(Component: ComponentType<OwnDeviceProps>) {
  return function OwnDeviceScreen({ params }: { params: { id: string } | undefined }) {
    const session = useSession();
    const loaded = useSyncedValue(listDevices);
    if (!loaded.value) return <LoadingScreen title="Device" loaded={loaded} />;
    const devices = loaded.value.filter(({ memberId }) => memberId === session.memberId);
    const device = devices.find(({ id }) => id === params?.id);
    if (device) return <Component device={device} devices={devices} />;
    return (
      <Screen title="Device">
        <EmptyState icon={Smartphone} title="This isn’t one of your devices" />
      </Screen>
    );
  };
}
