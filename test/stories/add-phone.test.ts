import { MINUTE_MS, PRIVATE_SHARING } from '@vault/core';
import {
  approveRequest,
  createDeviceLink,
  denyRequest,
  getDeviceName,
  listApprovalRequests,
  listDevices,
  listPasskeys,
  openApprovalAlert,
  requestDeviceLink,
} from '@vault/core/devices';
import {
  approveNewestRequest,
  createBankLogin,
  getClientStatus,
  getNewestRequest,
  linkDevice,
  requestLink,
} from '../support/approvals';
import { setUpHarness } from '../support/harness';
import { enablePush, listPushMessages } from '../support/notifications';
import { createNote, getRecord } from '../support/records';

const harness = setUpHarness();

describe("approved from the member's own device", () => {
  test('both devices show the same six digits and the device name', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { request } = await requestLink(harness, ada);
    expect(request.digits).toMatch(/^\d{6}$/);
    expect((await getNewestRequest(ada)).pairing).toMatchObject({ digits: request.digits, deviceName: 'Pixel 9' });
  });

  test('the phone unlocks with a passkey of its own', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const note = await createNote(ada, 'milk', PRIVATE_SHARING);
    await ada.sync();
    const phone = await linkDevice(harness, ada);
    await phone.restart();
    expect(listPasskeys(phone.session)).toHaveLength(2);
    expect(getRecord(phone, note).data.text).toBe('milk');
  });

  test('the phone opens logins', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const login = await createBankLogin(ada);
    await ada.sync();
    const phone = await linkDevice(harness, ada);
    await phone.session.logins.unlock();
    expect(getRecord(phone, login).data.password).toBe('first password');
  });

  test('a relative sees the name of the new device', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await linkDevice(harness, ada);
    await ben.sync();
    const names = (await listDevices(ben.session)).map((device) => getDeviceName(ben.session, device));
    expect(names.sort()).toEqual(['Pixel 9', 'Test phone', 'Test phone']);
  });

  test('the issuing device can still approve after a restart', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { request } = await requestLink(harness, ada);
    await ada.restart();
    await approveNewestRequest(ada);
    expect(await request.fetchStatus()).toBe('approved');
  });

  test('it finishes on a second try when the first response was lost', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { phone, request } = await requestLink(harness, ada);
    await approveNewestRequest(ada);
    phone.interceptor = (path, _request, forward) =>
      forward().then((response) => (path.endsWith('/finish') ? Response.error() : response));
    await expect(request.finishLink()).rejects.toMatchObject({ code: 'server-unreachable' });
    await request.finishLink();
    expect(await listDevices(phone.session)).toHaveLength(2);
  });
});

describe('approved by a relative', () => {
  async function approveLinkForBen(selectKeychain) {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const linked = await requestLink(harness, ada, { memberId: ben.memberId, keychain: selectKeychain({ ada, ben }) });
    await approveNewestRequest(ada);
    return { ...linked, ben };
  }

  test("the phone is told before the approval that it needs the member's passkey", async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const { request } = await requestLink(harness, ada, { memberId: ben.memberId });
    expect(request).toMatchObject({ needsExistingPasskey: true, memberName: 'Ben', issuerName: 'Ada' });
  });

  test("the member's passkey opens the vault", async () => {
    const { phone, request, ben } = await approveLinkForBen(({ ben }) => ben.keychain);
    await request.finishLink();
    expect(phone.memberId).toBe(ben.memberId);
  });

  test('without a passkey the phone stays signed out', async () => {
    const { phone, request } = await approveLinkForBen(() => undefined);
    await expect(request.finishLink()).rejects.toMatchObject({ code: 'passkey-cancelled' });
    expect(getClientStatus(phone)).toBe('signed-out');
  });

  test("another member's passkey is refused", async () => {
    const { request } = await approveLinkForBen(({ ada }) => ada.keychain);
    await expect(request.finishLink()).rejects.toMatchObject({ code: 'passkey-rejected' });
  });
});

describe('requests that admit nobody', () => {
  test('an undecided request cannot be finished', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { request } = await requestLink(harness, ada);
    await expect(request.finishLink()).rejects.toMatchObject({ code: 'too-early' });
  });

  test('the phone is told of a denial', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { request } = await requestLink(harness, ada);
    await denyRequest(ada.session, await getNewestRequest(ada));
    expect(await request.fetchStatus()).toBe('denied');
  });

  test('a request expires after 10 minutes', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await requestLink(harness, ada);
    const shown = await getNewestRequest(ada);
    await harness.server.advanceClock(10 * MINUTE_MS);
    await expect(approveRequest(ada.session, shown)).rejects.toMatchObject({ code: 'expired' });
  });

  test('an unused code expires after 10 minutes', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { formattedCode } = await createDeviceLink(ada.session);
    await harness.server.advanceClock(10 * MINUTE_MS);
    const { client } = await harness.createDevice();
    await expect(requestDeviceLink(client, formattedCode)).rejects.toMatchObject({ code: 'code-expired' });
  });

  test('a code works once', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { link } = await requestLink(harness, ada);
    const { client } = await harness.createDevice();
    await expect(requestDeviceLink(client, link.formattedCode)).rejects.toMatchObject({ code: 'code-unknown' });
  });
});

describe('alerts', () => {
  test('the issuer and the member are alerted, and nobody else', async () => {
    const devices = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
    const [ada, ben] = devices;
    await enablePush(...devices);
    const { link } = await requestLink(harness, ada, { memberId: ben.memberId });
    const queues = await Promise.all(devices.map((device) => listPushMessages(harness.server, device)));
    expect(queues).toMatchObject([[{ reference: link.id }], [{ reference: link.id }], []]);
  });

  test('two simultaneous taps show the request once', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { link } = await requestLink(harness, ada);
    const results = await Promise.all([1, 2].map(() => openApprovalAlert(ada.session, link.id)));
    expect(results.sort()).toEqual(['already-handled', 'first-open']);
  });

  test('a request stays pending after its alert was opened', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { link } = await requestLink(harness, ada);
    await openApprovalAlert(ada.session, link.id);
    expect(await listApprovalRequests(ada.session)).toMatchObject([{ status: 'pending' }]);
  });
});
