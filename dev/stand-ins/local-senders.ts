import type { MessageSender, OutgoingMessage, PushMessage, PushSender } from '@vault/server';

export interface LocalPushSender extends PushSender {
  /** Every device's notification queue, in order of arrival. */
  readonly messages: PushMessage[];
  readonly unregisteredTokens: Set<string>;
  readonly failingTokens: Set<string>;
}

export function createLocalPushSender(): LocalPushSender {
  const messages: PushMessage[] = [];
  const unregisteredTokens = new Set<string>();
  const failingTokens = new Set<string>();
  return {
    messages,
    unregisteredTokens,
    failingTokens,
    services: ['expo'],
    sendPush(message) {
      if (failingTokens.has(message.to)) return Promise.reject(new Error('The token is in failingTokens'));
      if (unregisteredTokens.has(message.to)) return Promise.resolve('unregistered');
      messages.push(message);
      return Promise.resolve('sent');
    },
  };
}

export interface LocalMessageSender extends MessageSender {
  readonly messages: OutgoingMessage[];
  readonly refusedNumbers: Set<string>;
  /** Reports the latest notification to `number` as refused, as WhatsApp's webhook would. */
  refuseLatestMessage(number: string): Promise<void>;
}

export function createLocalMessageSender(): LocalMessageSender {
  const messages: OutgoingMessage[] = [];
  const refusedNumbers = new Set<string>();
  const latestJobIds = new Map<string, string | undefined>();
  let reportRefusal: ((jobId: string) => Promise<void>) | undefined;
  return {
    messages,
    refusedNumbers,
    sendMessage(message, jobId) {
      if (refusedNumbers.has(message.to)) return Promise.resolve('refused');
      messages.push(message);
      latestJobIds.set(message.to, jobId);
      return Promise.resolve('sent');
    },
    watchLateRefusals(listener) {
      reportRefusal = listener;
    },
    async refuseLatestMessage(number) {
      const jobId = latestJobIds.get(number);
      if (!jobId) throw new Error(`The latest message to ${number} is not a notification`);
      await reportRefusal?.(jobId);
    },
  };
}
