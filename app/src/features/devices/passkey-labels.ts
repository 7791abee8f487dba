import type { Session } from '@vault/core';
import { getDeviceName, type ListedDevice, type ListedPasskey } from '@vault/core/devices';
import { formatDate, formatList } from '../../ui';

export function formatPasskeyName({ index }: ListedPasskey): string {
  return `Passkey ${index + 1}`;
}

export function describePasskey(
  session: Session,
  passkey: ListedPasskey,
  devices: readonly ListedDevice[] = [],
): string {
  const names = devices
    .filter(({ credentialId }) => credentialId === passkey.id)
    .map((device) => getDeviceName(session, device));
  const usage = names.length > 0 ? `, used with ${formatList([...new Set(names)])}` : '';
  return `Added ${formatDate(passkey.createdAt)}${usage}`;
}
