import { listDevicesRoute, type ListedDevice, reportLostDeviceRoute, revokeDeviceRoute } from '@vault/protocol/devices';
import { confirmWithPasskey, signApprovedAction } from '../account/confirmation';
import { commitCredentialChange, type CredentialPlan } from '../account/rotation';
import type { Session } from '../session';
import { createOwnPasskey } from './passkeys';

/** The devices of every member, most recently active first. */
export async function listDevices(session: Session): Promise<ListedDevice[]> {
  return (await session.api.call(listDevicesRoute, {})).devices;
}

/** Revokes another device of this member. It wipes itself when it next reaches the server. */
export async function signOutDevice(session: Session, deviceId: string): Promise<void> {
  const signature = await signApprovedAction(await confirmWithPasskey(session), ['revoke-device', deviceId]);
  await session.api.call(revokeDeviceRoute, { deviceId, signature });
}

/**
 * Revokes the device, rotates both keys and replaces the member's passkeys with a new one. Passkey managers copy
 * passkeys between devices unobserved, so only the member can tell which ones are safe to list in `keptPasskeyIds`.
 */
export async function reportLostDevice(
  session: Session,
  deviceId: string,
  keptPasskeyIds: readonly string[] = [],
): Promise<void> {
  const confirmed = await confirmWithPasskey(session);
  const plan: CredentialPlan = {
    added: [await createOwnPasskey(session)],
    shouldRetire: ({ id, type }) => type === 'passkey' && !keptPasskeyIds.includes(id),
  };
  await commitCredentialChange(session, confirmed, plan, (change) =>
    session.api.call(reportLostDeviceRoute, { deviceId, change }),
  );
}
