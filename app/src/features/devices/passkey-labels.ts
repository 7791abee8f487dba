import type { Session } from '@vault/core';
import { getDeviceName, type ListedDevice, type ListedPasskey } from '@vault/core/devices';
import { formatDateTime, formatList } from '../../ui';

export function formatPasskeyName({ createdAt }: ListedPasskey): string {
  return `Added ${formatDateTime(createdAt)}`;
}

export function describePasskeyUse(session: Session, passkey: ListedPasskey, devices: readonly ListedDevice[]): string {
  const names = devices
    .filter(({ credentialId }) => credentialId === passkey.id)
    .map((device) => getDeviceName(session, device));
  return names.length > 0 ? `Used on ${formatList([...new Set(names)])}` : 'No device is signed in with it';
}
