import type { PushService } from '@vault/protocol/notifications';

export const NOTIFICATION_TITLE = 'Vault';

export const GENERIC_TEXTS = {
  reminder: 'You have a reminder in your vault',
  tag: 'You were tagged in an item',
} as const;

export type GenericText = (typeof GENERIC_TEXTS)[keyof typeof GENERIC_TEXTS];

declare const confirmationCodeBrand: unique symbol;
/** Six random digits. */
export type ConfirmationCode = string & { readonly [confirmationCodeBrand]: true };

export interface PushMessage {
  to: string;
  title: typeof NOTIFICATION_TITLE;
  body: GenericText;
  /** The opaque id of the record or request that a tap opens. */
  reference: string;
}

/** Each sender rejects its promise when delivery fails for a reason that its result type does not name. */
export interface PushSender {
  readonly services: readonly PushService[];
  /** The VAPID key that a browser subscribes with. */
  readonly webPushPublicKey?: string;
  sendPush(message: PushMessage): Promise<'sent' | 'unregistered'>;
  /** Called periodically. Returns the tokens that the service reported as unregistered after it accepted a message. */
  collectUnregisteredTokens?(): Promise<string[]>;
}

export type OutgoingMessage = { to: string } & (
  { type: 'notification'; text: GenericText } | { type: 'confirmation'; code: ConfirmationCode }
);

/** Text that a member has reviewed and chosen to send to the operator. */
export interface ContentReport {
  type: 'content-report';
  to: string;
  text: string;
}

export interface MailSender {
  sendMail(message: OutgoingMessage | ContentReport): Promise<'sent' | 'refused'>;
}

export interface MessageSender {
  sendMessage(message: OutgoingMessage, jobId?: string): Promise<'sent' | 'refused'>;
  /** Reports a message that the service accepted and refused later. If `listener` rejects, the report is repeated. */
  watchLateRefusals?(listener: (jobId: string) => Promise<void>): void;
}
