import { GENERIC_TEXTS } from '@vault/server';
import { createSmtpMailSender } from '../../deploy/src/adapters/smtp-mail-sender';
import { startLocalSmtpServer } from '../../dev/stand-ins/local-smtp-server';

const ADDRESS = 'ada@family.example';
const NOTIFICATION = { type: 'notification', to: ADDRESS, text: GENERIC_TEXTS.tag };

let server;
let sender;

beforeEach(async () => {
  server = await startLocalSmtpServer();
  sender = createSmtpMailSender(server.settings);
});

afterEach(() => {
  sender.close();
  return server.close();
});

test('a notification holds the title and the generic text only', async () => {
  expect(await sender.sendMail(NOTIFICATION)).toBe('sent');
  expect(server.messages).toEqual([{ to: ADDRESS, subject: 'Vault', text: 'You were tagged in an item' }]);
});

test('a confirmation holds its code', async () => {
  await sender.sendMail({ type: 'confirmation', to: ADDRESS, code: '042137' });
  expect(server.messages[0].text).toContain('042137');
});

test('a permanent rejection of the recipient is a refusal', async () => {
  server.rejectedAddresses.set(ADDRESS, 550);
  expect(await sender.sendMail(NOTIFICATION)).toBe('refused');
});

test('a transient rejection is an error that does not name the recipient', async () => {
  server.rejectedAddresses.set(ADDRESS, 451);
  await expect(sender.sendMail(NOTIFICATION)).rejects.toMatchObject({
    message: 'SMTP command RCPT TO failed with EENVELOPE, reply code 451',
  });
});

test('a password is not sent to a server without TLS', async () => {
  sender.close();
  sender = createSmtpMailSender({ ...server.settings, credentials: { user: 'vault', password: 'secret' } });
  await expect(sender.sendMail(NOTIFICATION)).rejects.toThrow('STARTTLS');
});
