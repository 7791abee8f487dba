import { createRecord, PRIVATE_SHARING } from '@vault/core';
import { approveRequest, createDeviceLink, listApprovalRequests, requestDeviceLink } from '@vault/core/devices';
import { loginKind } from '@vault/core/logins';
import { finishRecovery, startRecovery } from '@vault/core/recovery';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';

export async function getNewestRequest(device) {
  return (await listApprovalRequests(device.session))[0];
}

export async function approveNewestRequest(device) {
  await approveRequest(device.session, await getNewestRequest(device));
}

/** Returns a new phone that has entered a link code issued by `issuer`. */
export async function requestLink(harness, issuer, { memberId = issuer.memberId, ...options } = {}) {
  const phone = await harness.createDevice({ ports: { deviceName: 'Pixel 9' }, ...options });
  const link = await createDeviceLink(issuer.session, memberId);
  return { phone, link, request: await requestDeviceLink(phone.client, link.link) };
}

/** Adds a device with a passkey of its own to the member on `issuer`. */
export async function linkDevice(harness, issuer) {
  const { phone, request } = await requestLink(harness, issuer);
  await approveNewestRequest(issuer);
  await request.finishLink();
  await phone.sync();
  return phone;
}

/** Returns a new phone that has started a recovery with the code of `member`. */
export async function requestRecovery(harness, member) {
  // Every test device has the same address, which the server limits to a few attempts an hour.
  await harness.server.database.query('delete from attempt_counters');
  const phone = await harness.createDevice();
  phone.recoveryCode = member.recoveryCode;
  await startRecovery(phone.client, phone.recoveryCode);
  return phone;
}

export async function completeRecovery(phone) {
  phone.recoveryCode = await confirmRecoveryCode(await finishRecovery(phone.client, phone.recoveryCode));
  await phone.sync();
}

export async function createBankLogin(device, sharing = PRIVATE_SHARING) {
  await device.session.logins.unlock();
  return createRecord(device.session, loginKind, { title: 'Bank', password: 'first password' }, { sharing });
}

export function getClientStatus(device) {
  return device.client.state.getValue().status;
}
