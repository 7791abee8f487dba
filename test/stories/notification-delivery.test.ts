import {
  createRecord,
  DAY_MS,
  deleteRecord,
  HOUR_MS,
  MINUTE_MS,
  PRIVATE_SHARING,
  purgeRecords,
  removeMember,
  shareRecord,
  updateRecord,
} from '@vault/core';
import { eventKind } from '@vault/core/calendar';
import { toLocalTime } from '@vault/core/days';
import { chooseChannel, readNotificationSettings, setPushToken } from '@vault/core/notifications';
import { createServer } from '@vault/server';
import { setUpHarness } from '../support/harness';
import { addAddress, enablePush, insertAlerts, listPushMessages, listTextsSentTo } from '../support/notifications';
import { createNote, getRecord } from '../support/records';
import { waitUntil } from '../support/wait';

const REMINDER_TEXT = 'You have a reminder in your vault';
const TRANSIENT_SMTP_CODE = 451;

const harness = setUpHarness();

async function createReminder(device, dueInMs, fields = {}) {
  const start = toLocalTime(device.ports.clock.getTime() + dueInMs, 'UTC');
  const data = { type: 'reminder', title: 'Biopsy results', start, end: start, timeZone: 'UTC', offsets: [0] };
  const reminder = await createRecord(device.session, eventKind, { ...data, ...fields });
  await device.sync();
  return reminder;
}

/** Ada has push, a confirmed email address and a confirmed number, and has chosen `channel`. */
async function createReachableMember(channel) {
  const [ada] = await harness.createFamily(['Ada']);
  await enablePush(ada);
  const email = await addAddress(harness.server, ada, 'email');
  const number = await addAddress(harness.server, ada, 'whatsapp');
  await chooseChannel(ada.session, channel);
  const countTexts = (address) =>
    listTextsSentTo(harness.server, address).filter((text) => text === REMINDER_TEXT).length;
  async function countMessages() {
    const push = (await listPushMessages(harness.server, ada)).length;
    return { push, email: countTexts(email), whatsapp: countTexts(number) };
  }
  return { ada, email, number, countMessages };
}

describe('texts and times', () => {
  test('a reminder is sent when it is due, with the generic text and its record’s id', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await enablePush(ada);
    const reminder = await createReminder(ada, HOUR_MS);
    expect(await listPushMessages(harness.server, ada)).toEqual([]);
    await harness.server.advanceClock(HOUR_MS);
    expect(await listPushMessages(harness.server, ada)).toEqual([
      { to: ada.session.deviceId, title: 'Vault', body: REMINDER_TEXT, reference: reminder.id },
    ]);
  });

  test('a tagged member is told so', async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await enablePush(ben);
    await createReminder(ada, DAY_MS, { attendeeIds: [ben.memberId] });
    expect(await listPushMessages(harness.server, ben)).toMatchObject([{ body: 'You were tagged in an item' }]);
  });

  test('editing a reminder just after it was sent does not send it again', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await enablePush(ada);
    const reminder = await createReminder(ada, 0);
    await harness.server.runDueTasks();
    await updateRecord(ada.session, getRecord(ada, reminder), { title: 'Ring the clinic' });
    await ada.sync();
    expect(await listPushMessages(harness.server, ada)).toHaveLength(1);
  });
});

describe('channels', () => {
  test.each(['push', 'email', 'whatsapp'])('a reminder goes by %s alone when that is chosen', async (channel) => {
    const { ada, countMessages } = await createReachableMember(channel);
    await createReminder(ada, 0);
    expect(await countMessages()).toEqual({ push: 0, email: 0, whatsapp: 0, [channel]: 1 });
  });

  test('an alert goes out on every confirmed channel', async () => {
    const { ada, countMessages } = await createReachableMember('push');
    await insertAlerts(harness.server, ada.memberId);
    expect(await countMessages()).toEqual({ push: 1, email: 1, whatsapp: 1 });
  });

  test('a failed push falls back to email', async () => {
    const { ada, countMessages } = await createReachableMember('push');
    harness.server.pushSender.failingTokens.add(ada.session.deviceId);
    await createReminder(ada, 0);
    expect(await countMessages()).toEqual({ push: 0, email: 1, whatsapp: 0 });
  });

  test('after 100 WhatsApp messages in a day, reminders fall back to push', async () => {
    const { ada, countMessages } = await createReachableMember('whatsapp');
    await Promise.all(Array.from({ length: 101 }, () => createReminder(ada, 0)));
    await waitUntil(async () => expect(await countMessages()).toEqual({ push: 1, email: 0, whatsapp: 100 }));
  });

  test('an unregistered token is cleared', async () => {
    const { server } = harness;
    const [ada] = await harness.createFamily(['Ada']);
    await enablePush(ada);
    server.pushSender.unregisteredTokens.add(ada.session.deviceId);
    await createReminder(ada, 0);
    await server.runDueTasks();
    const { rows } = await server.database.query('select from push_tokens where device_id = $1', [
      ada.session.deviceId,
    ]);
    expect(rows).toEqual([]);
  });

  test('a refused WhatsApp message falls back to push, and the settings say so', async () => {
    const { ada, number, countMessages } = await createReachableMember('whatsapp');
    harness.server.messageSender.refusedNumbers.add(number);
    await createReminder(ada, 0);
    expect(await countMessages()).toEqual({ push: 1, email: 0, whatsapp: 0 });
    expect((await readNotificationSettings(ada.session)).wasWhatsAppRefused).toBe(true);
  });

  test('a refusal that WhatsApp reports later, even twice, falls back to one push', async () => {
    const { ada, number, countMessages } = await createReachableMember('whatsapp');
    await createReminder(ada, 0);
    for (let count = 0; count < 2; count++) {
      await harness.server.runDueTasks();
      await harness.server.messageSender.refuseLatestMessage(number);
    }
    expect(await countMessages()).toEqual({ push: 1, email: 0, whatsapp: 1 });
    expect((await readNotificationSettings(ada.session)).wasWhatsAppRefused).toBe(true);
  });

  test('the refusal notice ends when WhatsApp accepts a message again', async () => {
    const { server } = harness;
    const { ada, number } = await createReachableMember('whatsapp');
    server.messageSender.refusedNumbers.add(number);
    await createReminder(ada, 0);
    await server.runDueTasks();
    server.messageSender.refusedNumbers.delete(number);
    await createReminder(ada, 0);
    await server.runDueTasks();
    expect((await readNotificationSettings(ada.session)).wasWhatsAppRefused).toBe(false);
  });
});

describe('the queue', () => {
  test('a retry repeats only the channel that failed', async () => {
    const { server } = harness;
    const { ada, email, countMessages } = await createReachableMember('push');
    server.smtpServer.rejectedAddresses.set(email, TRANSIENT_SMTP_CODE);
    await insertAlerts(server, ada.memberId);
    expect(await countMessages()).toEqual({ push: 1, email: 0, whatsapp: 1 });
    server.smtpServer.rejectedAddresses.delete(email);
    await server.advanceClock(MINUTE_MS);
    expect(await countMessages()).toEqual({ push: 1, email: 1, whatsapp: 1 });
  });

  test('a job is abandoned after eleven failed attempts', async () => {
    const { server } = harness;
    const [ada] = await harness.createFamily(['Ada']);
    await enablePush(ada);
    server.pushSender.failingTokens.add(ada.session.deviceId);
    await insertAlerts(server, ada.memberId);
    for (let count = 0; count < 11; count++) await server.advanceClock(DAY_MS);
    server.pushSender.failingTokens.clear();
    await server.advanceClock(DAY_MS);
    expect(await listPushMessages(server, ada)).toEqual([]);
  });

  test('two servers on one database send each job once', async () => {
    const { server } = harness;
    const [ada] = await harness.createFamily(['Ada']);
    await enablePush(ada);
    const secondServer = await createServer({ ...server.ports, messageSender: undefined });
    await insertAlerts(server, ada.memberId, 300);
    await waitUntil(async () => {
      await Promise.all([server.runDueTasks(), secondServer.runDueTasks()]);
      const messages = await listPushMessages(server, ada);
      expect(new Set(messages.map(({ reference }) => reference)).size).toBe(300);
    }).finally(() => secondServer.fastify.close());
    expect(await listPushMessages(server, ada)).toHaveLength(300);
  });

  test('a job whose server hangs while sending it is taken over when its lease ends', async () => {
    const { server } = harness;
    const [ada] = await harness.createFamily(['Ada']);
    await enablePush(ada);
    let resumeSend;
    const sendPush = jest.spyOn(server.pushSender, 'sendPush');
    sendPush.mockImplementationOnce(() => new Promise((resolve) => (resumeSend = () => resolve('sent'))));
    await insertAlerts(server, ada.memberId);
    await waitUntil(() => expect(sendPush).toHaveBeenCalled());

    const clock = { getTime: () => server.ports.clock.getTime() + 15 * MINUTE_MS };
    const secondServer = await createServer({ ...server.ports, messageSender: undefined, clock });
    await secondServer.runDueTasks();
    await secondServer.fastify.close();
    resumeSend();
    sendPush.mockRestore();
    expect(await listPushMessages(server, ada)).toHaveLength(1);
  });
});

describe('recipients', () => {
  /** Ben has a job that no later schedule replaces, as a job that waits for a retry would be. */
  async function createPendingTag() {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    await enablePush(ben);
    const note = await createNote(ada, 'milk');
    await ada.sync();
    await harness.server.database.query(
      `insert into jobs (id, member_id, type, reference, due_at) values (gen_random_uuid(), $1, 'tag', $2, $3)`,
      [ben.memberId, note.id, new Date(ada.ports.clock.getTime() + HOUR_MS)],
    );
    async function listMessagesWhenDue() {
      await ada.sync();
      await harness.server.advanceClock(HOUR_MS);
      return listPushMessages(harness.server, ben);
    }
    return { ada, ben, note: getRecord(ada, note), listMessagesWhenDue };
  }

  test('a reader gets the job', async () => {
    const { listMessagesWhenDue } = await createPendingTag();
    expect(await listMessagesWhenDue()).toHaveLength(1);
  });

  test('a member who has lost access gets nothing', async () => {
    const { ada, note, listMessagesWhenDue } = await createPendingTag();
    await shareRecord(ada.session, note, PRIVATE_SHARING);
    expect(await listMessagesWhenDue()).toEqual([]);
  });

  test('a removed member gets nothing', async () => {
    const { ada, ben, listMessagesWhenDue } = await createPendingTag();
    await removeMember(ada.session, ben.memberId);
    expect(await listMessagesWhenDue()).toEqual([]);
  });

  test('nothing is sent for a purged record', async () => {
    const { ada, note, listMessagesWhenDue } = await createPendingTag();
    await deleteRecord(ada.session, note);
    await purgeRecords(ada.session, [note.id]);
    expect(await listMessagesWhenDue()).toEqual([]);
  });

  test('a token that another account has registered since gets nothing', async () => {
    const { ada, ben, listMessagesWhenDue } = await createPendingTag();
    await setPushToken(ada.session, ben.session.deviceId);
    expect(await listMessagesWhenDue()).toEqual([]);
  });

  test('a signed-out device gets nothing', async () => {
    const { server } = harness;
    const [ada] = await harness.createFamily(['Ada']);
    const { memberId, deviceId } = ada.session;
    await enablePush(ada);
    await ada.client.signOut();
    await ada.client.prepareForNewAccount();
    await insertAlerts(server, memberId);
    await server.runDueTasks();
    expect(server.pushSender.messages.map(({ to }) => to)).not.toContain(deviceId);
  });
});
