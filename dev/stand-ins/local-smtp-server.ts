import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { SmtpSettings } from '../../deploy/src/adapters/smtp-mail-sender';

const HOST = '127.0.0.1';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface LocalSmtpServer {
  /** What `createSmtpMailSender` needs to reach this server. */
  settings: SmtpSettings;
  messages: ReceivedMail[];
  /** The SMTP reply code with which to reject each recipient. */
  rejectedAddresses: Map<string, number>;
  close(): Promise<void>;
}

/** A real SMTP server on a free port. It keeps mail in memory and relays nothing. */
export async function startLocalSmtpServer(): Promise<LocalSmtpServer> {
  const messages: ReceivedMail[] = [];
  const rejectedAddresses = new Map<string, number>();

  async function storeMail(stream: NodeJS.ReadableStream, recipients: readonly { address: string }[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of recipients) messages.push({ to: address, subject, text: text.trimEnd() });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const responseCode = rejectedAddresses.get(address);
      done(responseCode ? Object.assign(new Error(`Mailbox ${address} is unavailable`), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      storeMail(stream, envelope.rcptTo).then(() => done(), done);
    },
  });
  // A client that drops its connection raises an "error" event, which would end the process.
  server.on('error', () => undefined);
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    settings: { host: HOST, port, fromAddress: 'vault@vault.example' },
    messages,
    rejectedAddresses,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
