import { createVerifier } from '@vault/crypto';
import { type AccountChange, type FamilyState, hasErrorCode } from '@vault/protocol';
import type { AdmittedDevice } from '@vault/protocol/devices';
import type { Client } from '../client';
import { retryWhenStale, signLogChange } from '../family/log';
import type { ClientPorts } from '../ports';
import type { Keyrings } from './keyring';
import { type CredentialPlan, prepareCredentialChange } from './rotation';
import type { NewDeviceAccount } from './sign-in';

/** A member's keys on a signed-out device, verified against the family log. */
export interface ReleasedAccount {
  memberId: string;
  family: FamilyState;
  keyrings: Keyrings;
  serverTime: number;
}

export interface DeviceEnrollment {
  deviceId: string;
  plan: CredentialPlan;
  fetchAccount(): Promise<ReleasedAccount>;
  submitChange(change: AccountChange): Promise<AdmittedDevice>;
}

async function submitEnrollment({ crypto }: ClientPorts, enrollment: DeviceEnrollment): Promise<NewDeviceAccount> {
  const { deviceId, plan } = enrollment;
  const account = await enrollment.fetchAccount();
  const { memberId, family: previous, serverTime } = account;
  const prepared = await prepareCredentialChange(crypto, previous, account, plan);
  const author = { memberId, signer: account.keyrings.logins.signer };
  const { family, change } = await signLogChange(createVerifier(crypto), previous, author, serverTime, prepared.change);
  const { tokens, envelopes } = await enrollment.submitChange(change);
  return { memberId, deviceId, family, tokens, envelopes, vaultKeyring: prepared.keyrings.vault };
}

/** The last step of a device link and of a recovery. It may be called again after any failure. */
export async function enrollDevice(client: Client, enrollment: DeviceEnrollment): Promise<void> {
  try {
    await client.startSession(await retryWhenStale(() => submitEnrollment(client.ports, enrollment)));
  } catch (error) {
    if (!hasErrorCode(error, 'already-handled')) throw error;
    // An earlier attempt was committed and its response was lost, so the new passkey is already enrolled.
    await client.signIn({ deviceId: enrollment.deviceId });
  }
}
