import { deviceKind, MAX_DEVICE_NAME_LENGTH } from '../kinds/device';
import type { ClientPorts, Unsubscribe } from '../ports';
import { createRecord } from '../records/create';
import { updateRecord } from '../records/edit';
import { EVERYONE_SHARING } from '../records/sharing';
import type { Session } from '../session';

export function getOwnDeviceName({ deviceName }: ClientPorts): string {
  return deviceName.slice(0, MAX_DEVICE_NAME_LENGTH);
}

/** Ignores a record that another member created under the device's id. */
export function getDeviceName(session: Session, device: { id: string; memberId: string }): string {
  const record = session.records.getOfKind(deviceKind, device.id);
  return record?.creatorId === device.memberId ? record.data.name : 'Unnamed device';
}

export async function saveDeviceName(session: Session, deviceId: string, name: string): Promise<void> {
  const record = session.records.getOfKind(deviceKind, deviceId);
  if (record) await updateRecord(session, record, { name });
  else
    await createRecord(
      session,
      deviceKind,
      { name },
      { id: deviceId, sharing: { ...EVERYONE_SHARING, everyone: 'view' } },
    );
}

export function publishDeviceName(session: Session): Unsubscribe {
  const { deviceId, ports, records } = session;
  // A failed save is repeated by the next session.
  if (!records.get(deviceId)) saveDeviceName(session, deviceId, getOwnDeviceName(ports)).catch(() => undefined);
  return () => undefined;
}
