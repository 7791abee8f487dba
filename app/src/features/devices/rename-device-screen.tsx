import { deviceKind, saveDeviceName } from '@vault/core/devices';
import { RenameForm } from '../../shared/rename-form';
import { useSession } from '../../shared/session';
import { useDeviceName } from './device-lists';
import { type OwnDeviceProps, withOwnDevice } from './with-own-device';

function RenameDeviceForm({ device }: OwnDeviceProps) {
  const session = useSession();
  return (
    <RenameForm
      label="Device name"
      name={useDeviceName(device)}
      schema={deviceKind.schema}
      saveName={(name) => saveDeviceName(session, device.id, name)}
    />
  );
}

export const RenameDeviceScreen = withOwnDevice(RenameDeviceForm);
