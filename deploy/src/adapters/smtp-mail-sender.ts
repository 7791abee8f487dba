import { MINUTE_MS } from '@vault/protocol';
import { CONFIRMATION_CODE } from '@vault/protocol/notifications';
import { type ContentReport, type MailSender, NOTIFICATION_TITLE, type OutgoingMessage } from '@vault/server';
import { createTransport } from 'nodemailer';
import { SERVICE_TIMEOUT_MS } from './timeout';

export interface SmtpSettings {
  host: string;
  /** Port 465 starts with TLS. Any other port upgrades with STARTTLS. */
  port: number;
  credentials?: { user: string; password: string };
  fromAddress: string;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

function composeMail(message: OutgoingMessage | ContentReport): { subject: string; text: string } {
  switch (message.type) {
    case 'notification':
      return { subject: NOTIFICATION_TITLE, text: message.text };
    case 'confirmation':
      return {
        subject: NOTIFICATION_TITLE,
        text: `Your confirmation code is ${message.code}. It works for ${CONFIRMATION_CODE.lifetimeMs / MINUTE_MS} minutes.`,
      };
    case 'content-report':
      return { subject: 'Content report', text: message.text };
  }
}

export function createSmtpMailSender(settings: SmtpSettings): MailSender & { close(): void } {
  const { host, port, credentials, fromAddress } = settings;
  const transport = createTransport({
    host,
    port,
    pool: true,
    auth: credentials && { user: credentials.user, pass: credentials.password },
    // A password never travels in the clear.
    requireTLS: credentials !== undefined,
    connectionTimeout: SERVICE_TIMEOUT_MS,
    greetingTimeout: SERVICE_TIMEOUT_MS,
    socketTimeout: SERVICE_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({
          from: { name: NOTIFICATION_TITLE, address: fromAddress },
          to: message.to,
          // RFC 3834: suppresses out-of-office replies.
          headers: { 'Auto-Submitted': 'auto-generated' },
          ...composeMail(message),
        });
        return 'sent';
      } catch (error) {
        const { code, command, responseCode = 0 } = error as SmtpError;
        // RFC 5321, section 4.2.1: a 5xx reply is permanent, and a 4xx reply is transient.
        if (command === 'RCPT TO' && responseCode >= 500) return 'refused';
        // The original message quotes the server's reply, which can name the recipient, and errors are logged.
        throw new Error(`SMTP command ${command} failed with ${code}, reply code ${responseCode}`);
      }
    },
    close: () => transport.close(),
  };
}
