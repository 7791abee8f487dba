import type { MessageSender, OutgoingMessage, PushMessage, PushSender } from '@vault/server';

export interface LocalPushSender extends PushSender {
  /** Every device's notification queue, in order of arrival. */
  readonly messages: PushMessage[];
  readonly unregisteredTokens: Set<string>;
}

export function createLocalPushSender(): LocalPushSender {
  const messages: PushMessage[] = [];
  const unregisteredTokens = new Set<string>();
  return {
    messages,
    unregisteredTokens,
    services: ['expo'],
    sendPush(message) {
      if (unregisteredTokens.has(message.to)) return Promise.resolve('unregistered');
      messages.push(message);
      return Promise.resolve('sent');
    },
  };
}

export interface LocalMessageSender extends MessageSender {
  readonly messages: OutgoingMessage[];
  readonly refusedNumbers: Set<string>;
}

export function createLocalMessageSender(): LocalMessageSender {
  const messages: OutgoingMessage[] = [];
  const refusedNumbers = new Set<string>();
  return {
    messages,
    refusedNumbers,
    sendMessage(message) {
      if (refusedNumbers.has(message.to)) return Promise.resolve('refused');
      messages.push(message);
      return Promise.resolve('sent');
    },
  };
}
