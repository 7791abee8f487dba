import { HOUR_MS, InputError, MINUTE_MS, removeMember } from '@vault/core';
import {
  chooseChannel,
  confirmAddress,
  readNotificationSettings,
  readReportAddress,
  removeAddress,
  sendConfirmationCode,
  sendReport,
} from '@vault/core/notifications';
import { dumpDatabase } from '../support/database-dump';
import { setUpHarness } from '../support/harness';
import { addAddress, enablePush, generateAddress, readLatestCode } from '../support/notifications';

const REPORT = { reason: 'Something else', description: 'A photo in “Holiday”\nis not ours.', replyAddress: '' };

describe('with every channel set up', () => {
  const harness = setUpHarness();

  async function createMemberWithPendingCode() {
    const [{ session }] = await harness.createFamily(['Ada']);
    const number = generateAddress('whatsapp');
    await sendConfirmationCode(session, 'whatsapp', number);
    const code = readLatestCode(harness.server, number);
    return { session, number, code, wrongCode: code === '000000' ? '000001' : '000000' };
  }

  function submitCodeConcurrently(session, code, count) {
    const submitCode = () => confirmAddress(session, 'whatsapp', code).catch((error) => error.code);
    return Promise.all(Array.from({ length: count }, submitCode));
  }

  test('the server refuses WhatsApp while the number is unconfirmed', async () => {
    const { session } = await createMemberWithPendingCode();
    await expect(chooseChannel(session, 'whatsapp')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test.each(['email', 'whatsapp'])('%s can be chosen once its address is confirmed', async (channel) => {
    const [ada] = await harness.createFamily(['Ada']);
    const address = await addAddress(harness.server, ada, channel);
    expect(await chooseChannel(ada.session, channel)).toMatchObject({ channel, addresses: { [channel]: address } });
  });

  test('the right code works on the fifth try', async () => {
    const { session, number, code, wrongCode } = await createMemberWithPendingCode();
    await submitCodeConcurrently(session, wrongCode, 4);
    expect((await confirmAddress(session, 'whatsapp', code)).addresses).toEqual({ whatsapp: number });
  });

  test('the right code is refused after five wrong ones', async () => {
    const { session, code, wrongCode } = await createMemberWithPendingCode();
    await submitCodeConcurrently(session, wrongCode, 5);
    await expect(confirmAddress(session, 'whatsapp', code)).rejects.toMatchObject({ code: 'expired' });
  });

  test('only five of many concurrent guesses are compared', async () => {
    const { session, wrongCode } = await createMemberWithPendingCode();
    const errorCodes = await submitCodeConcurrently(session, wrongCode, 20);
    expect(errorCodes.filter((errorCode) => errorCode === 'wrong-code')).toHaveLength(5);
  });

  test('a code expires after 10 minutes', async () => {
    const { session, code } = await createMemberWithPendingCode();
    await harness.server.advanceClock(10 * MINUTE_MS);
    await expect(confirmAddress(session, 'whatsapp', code)).rejects.toMatchObject({ code: 'expired' });
  });

  test('a member can ask for five codes an hour', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    const sendCode = () => sendConfirmationCode(session, 'whatsapp', generateAddress('whatsapp'));
    for (let count = 0; count < 5; count++) await sendCode();
    await expect(sendCode()).rejects.toMatchObject({ code: 'rate-limited' });
    await harness.server.advanceClock(HOUR_MS);
    await expect(sendCode()).resolves.toBeUndefined();
  });

  test('one number gets at most ten codes a day, whoever asks', async () => {
    const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
    const number = generateAddress('whatsapp');
    const sendCode = ({ session }) => sendConfirmationCode(session, 'whatsapp', number);
    for (let count = 0; count < 5; count++) await Promise.all([ada, ben].map(sendCode));
    await expect(sendCode(cleo)).rejects.toMatchObject({ code: 'rate-limited' });
  });

  test('a number that WhatsApp refuses is reported to the member', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    const number = generateAddress('whatsapp');
    harness.server.messageSender.refusedNumbers.add(number);
    await expect(sendConfirmationCode(session, 'whatsapp', number)).rejects.toBeInstanceOf(InputError);
  });

  test('a confirmed address stays in use until its replacement is confirmed', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const address = await addAddress(harness.server, ada, 'email');
    await sendConfirmationCode(ada.session, 'email', generateAddress('email'));
    expect((await readNotificationSettings(ada.session)).addresses).toEqual({ email: address });
  });

  test('removing the chosen address returns the member to push', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await addAddress(harness.server, ada, 'whatsapp');
    await chooseChannel(ada.session, 'whatsapp');
    expect((await removeAddress(ada.session, 'whatsapp')).channel).toBe('push');
  });

  test('the database holds no readable address', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const confirmedAddress = await addAddress(harness.server, ada, 'email');
    const pendingNumber = generateAddress('whatsapp');
    await sendConfirmationCode(ada.session, 'whatsapp', pendingNumber);
    const dump = JSON.stringify(await dumpDatabase(harness.server));
    expect([confirmedAddress, pendingNumber].filter((address) => dump.includes(address))).toEqual([]);
  });

  test('a removed member’s addresses and push tokens are deleted', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await addAddress(harness.server, ben, 'email');
    await enablePush(ben);
    await removeMember(ada.session, ben.memberId);
    const dump = await dumpDatabase(harness.server);
    expect(dump.delivery_addresses.map((row) => row.member_id)).not.toContain(ben.memberId);
    expect(dump.push_tokens).toEqual([]);
  });

  test('a report mails its text to the operator, and nothing else', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    await sendReport(session, REPORT);
    expect(harness.server.smtpServer.messages.at(-1)).toEqual({
      to: 'operator@vault.example',
      subject: 'Content report',
      text: 'Reason: Something else\n\nA photo in “Holiday”\nis not ours.',
    });
  });

  test('a member can send ten reports a day', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    for (let count = 0; count < 10; count++) await sendReport(session, REPORT);
    await expect(sendReport(session, REPORT)).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('with no channel set up', () => {
  const harness = setUpHarness({ ports: { pushSender: undefined, mailSender: undefined, messageSender: undefined } });

  test('the settings offer no channel', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    expect((await readNotificationSettings(session)).server).toEqual({ addressChannels: [], pushServices: [] });
  });

  test('no code is sent', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    const sending = sendConfirmationCode(session, 'email', generateAddress('email'));
    await expect(sending).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('there is no address for reports', async () => {
    const [{ session }] = await harness.createFamily(['Ada']);
    expect(await readReportAddress(session)).toEqual({});
  });
});
