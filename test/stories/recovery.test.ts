import { DAY_MS, HOUR_MS, PRIVATE_SHARING, reauthenticateSession, removeMember } from '@vault/core';
import { denyRequest } from '@vault/core/devices';
import {
  fetchRecoveryProgress,
  finishRecovery,
  isCurrentRecoveryCode,
  startRecovery,
  startRecoveryCodeReplacement,
} from '@vault/core/recovery';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';
import {
  approveNewestRequest,
  completeRecovery,
  createBankLogin,
  getNewestRequest,
  requestRecovery,
} from '../support/approvals';
import { dumpDatabase, restoreDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { enablePush, listPushMessages } from '../support/notifications';
import { createNote, getRecord, shareWith } from '../support/records';

const harness = setUpHarness();

async function getStatus(phone) {
  return (await fetchRecoveryProgress(phone.ports)).status;
}

async function startAdasRecovery() {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  return { ada, ben, phone: await requestRecovery(harness, ada) };
}

describe('starting', () => {
  test('the code is read as people type it', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const recoveryCode = ` ${ada.recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\n`;
    expect(await getStatus(await requestRecovery(harness, { recoveryCode }))).toBe('pending');
  });

  test('every member is alerted', async () => {
    const devices = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
    await enablePush(...devices);
    await requestRecovery(harness, devices[0]);
    const queues = await Promise.all(devices.map((device) => listPushMessages(harness.server, device)));
    expect(queues.map(({ length }) => length)).toEqual([1, 1, 1]);
  });

  test('a relative sees the digits of the recovering device', async () => {
    const { ben, phone } = await startAdasRecovery();
    expect((await getNewestRequest(ben)).digits).toBe((await fetchRecoveryProgress(phone.ports)).digits);
  });

  test('the end of the wait survives a restart without a network', async () => {
    const { phone } = await startAdasRecovery();
    const { eligibleAt } = await fetchRecoveryProgress(phone.ports);
    phone.setOnline(false);
    await phone.launch();
    expect(await fetchRecoveryProgress(phone.ports)).toMatchObject({ eligibleAt, isStale: true });
  });

  test('after ten wrong guesses in an hour the right code is refused too', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { client } = await harness.createDevice();
    await harness.server.advanceClock(HOUR_MS);
    for (const digit of '0123456789')
      await expect(startRecovery(client, digit.repeat(24))).rejects.toMatchObject({ code: 'wrong-code' });
    await expect(startRecovery(client, ada.recoveryCode)).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('deciding', () => {
  test('a member cannot approve their own recovery', async () => {
    const { ada } = await startAdasRecovery();
    await expect(approveNewestRequest(ada)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a session of the member cannot deny it', async () => {
    const { ada } = await startAdasRecovery();
    await expect(denyRequest(ada.session, await getNewestRequest(ada))).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('using a signed-in device does not cancel it', async () => {
    const { ada, phone } = await startAdasRecovery();
    await ada.restart();
    await ada.sync();
    expect(await getStatus(phone)).toBe('pending');
  });

  test('a passkey sign-in cancels it', async () => {
    const { ada, phone } = await startAdasRecovery();
    await harness.addDevice(ada);
    expect(await getStatus(phone)).toBe('cancelled');
  });

  test('a passkey sign-in cancels it even after the keys were released', async () => {
    const { ada, ben, phone } = await startAdasRecovery();
    await approveNewestRequest(ben);
    const pending = await finishRecovery(phone.client, phone.recoveryCode);
    await reauthenticateSession(ada.session);
    await expect(confirmRecoveryCode(pending)).rejects.toMatchObject({ code: 'expired' });
  });

  test('a relative can deny it', async () => {
    const { ben, phone } = await startAdasRecovery();
    await denyRequest(ben.session, await getNewestRequest(ben));
    expect(await getStatus(phone)).toBe('denied');
  });

  test('a relative cannot lock the member out by denying again', async () => {
    const { ada, ben } = await startAdasRecovery();
    await denyRequest(ben.session, await getNewestRequest(ben));
    await requestRecovery(harness, ada);
    await expect(denyRequest(ben.session, await getNewestRequest(ben))).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('it expires after 7 days', async () => {
    const { phone } = await startAdasRecovery();
    await harness.server.advanceClock(7 * DAY_MS);
    await expect(completeRecovery(phone)).rejects.toMatchObject({ code: 'expired' });
  });

  test('a restored database does not revive a cancelled request', async () => {
    const { ada, phone } = await startAdasRecovery();
    const backup = await dumpDatabase(harness.server);
    await reauthenticateSession(ada.session);
    await restoreDatabase(harness.server, backup);
    await ada.sync();
    expect(await getStatus(phone)).toBe('cancelled');
  });
});

describe('a finished recovery', () => {
  async function recoverAda() {
    const devices = await startAdasRecovery();
    await approveNewestRequest(devices.ben);
    await completeRecovery(devices.phone);
    return devices;
  }

  test('opens every record and login, owned or shared', async () => {
    const { ada, ben, phone } = await startAdasRecovery();
    const records = [
      await createNote(ada, 'milk', PRIVATE_SHARING),
      await createNote(ben, 'tea'),
      await createBankLogin(ada),
      await createBankLogin(ben, shareWith('view', ada)),
    ];
    await syncAll(ada, ben);
    await harness.server.advanceClock(48 * HOUR_MS);
    await completeRecovery(phone);
    await phone.restart();
    await phone.session.logins.unlock();
    expect(records.map((record) => getRecord(phone, record).data)).toEqual(records.map(({ data }) => data));
  });

  test('records who approved', async () => {
    const { ben, phone } = await recoverAda();
    expect(await getNewestRequest(phone)).toMatchObject({ status: 'finished', approverId: ben.memberId });
  });

  test('revokes the old devices', async () => {
    const { ada } = await recoverAda();
    await expect(ada.sync()).rejects.toMatchObject({ code: 'device-revoked' });
  });

  test('retires the old passkey', async () => {
    const { ada } = await recoverAda();
    await expect(harness.addDevice(ada)).rejects.toMatchObject({ code: 'passkey-rejected' });
  });

  test('retires the old code', async () => {
    const { ada } = await recoverAda();
    await expect(requestRecovery(harness, ada)).rejects.toMatchObject({ code: 'wrong-code' });
  });

  test('gives a new code that recovers the account again', async () => {
    const { ben, phone } = await recoverAda();
    const { memberId } = phone;
    const nextPhone = await requestRecovery(harness, phone);
    await approveNewestRequest(ben);
    await completeRecovery(nextPhone);
    expect(nextPhone.memberId).toBe(memberId);
  });

  test("opens a removed member's own records and logins", async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const records = [await createNote(ben, 'tea', PRIVATE_SHARING), await createBankLogin(ben)];
    await ben.sync();
    await removeMember(ada.session, ben.memberId);
    const phone = await requestRecovery(harness, ben);
    await harness.server.advanceClock(48 * HOUR_MS);
    await finishRecovery(phone.client, phone.recoveryCode);
    await phone.sync();
    expect(records.map((record) => getRecord(phone, record).data)).toEqual(records.map(({ data }) => data));
  });
});

describe('the code on paper', () => {
  test('is checked without a network', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    ada.setOnline(false);
    expect(await isCurrentRecoveryCode(ada.session, ada.recoveryCode)).toBe(true);
  });

  test('stays valid until its replacement is typed back', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await startRecoveryCodeReplacement(ada.session);
    expect(await getStatus(await requestRecovery(harness, ada))).toBe('pending');
  });

  test('is no longer current after it was replaced', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const newCode = await confirmRecoveryCode(await startRecoveryCodeReplacement(ada.session));
    const results = await Promise.all(
      [ada.recoveryCode, newCode].map((code) => isCurrentRecoveryCode(ada.session, code)),
    );
    expect(results).toEqual([false, true]);
  });

  test('loses its open recovery when it is replaced', async () => {
    const { ada, phone } = await startAdasRecovery();
    await confirmRecoveryCode(await startRecoveryCodeReplacement(ada.session));
    expect(await getStatus(phone)).toBe('cancelled');
  });
});
