import { MINUTE_MS } from '@vault/protocol';
import type { PushSender, ServerClock } from '@vault/server';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Dispatcher } from 'undici';

/** Expo advises reading a receipt 15 minutes after sending. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

export interface ExpoPushSettings {
  accessToken: string;
}

interface PendingReceipt {
  id: string;
  token: string;
  dueAt: number;
}

function getErrorCode(result: ExpoPushTicket | ExpoPushReceipt | undefined): string | undefined {
  return result?.status === 'error' ? result.details?.error : undefined;
}

/**
 * The SDK keeps to six concurrent requests and retries a 429 reply. The job queue retries every other failure.
 * `onErrorReceipt` receives the error code, which is how an operator learns of invalid Apple or Google credentials.
 */
export function createExpoPushSender(
  { accessToken }: ExpoPushSettings,
  dispatcher: Dispatcher,
  clock: ServerClock,
  onErrorReceipt: (errorCode: string) => void,
): PushSender {
  const expo = new Expo({ accessToken, httpAgent: dispatcher });
  // Oldest first. A restart loses them, which only delays the discovery of a dead token until its next message.
  const pendingReceipts: PendingReceipt[] = [];

  function takeDueReceipts(): PendingReceipt[] {
    const oldest = pendingReceipts.slice(0, Expo.pushNotificationReceiptChunkSizeLimit);
    return pendingReceipts.splice(0, oldest.filter(({ dueAt }) => dueAt <= clock.getTime()).length);
  }

  return {
    services: ['expo'],
    async sendPush({ to, title, body, reference }) {
      if (!Expo.isExpoPushToken(to)) return 'unregistered';
      // One message a request: Expo rejects a whole request whose tokens belong to different projects.
      const [ticket] = await expo.sendPushNotificationsAsync([
        { to, title, body, data: { reference }, sound: 'default', priority: 'high', channelId: 'default' },
      ]);
      if (ticket?.status === 'ok') {
        pendingReceipts.push({ id: ticket.id, token: to, dueAt: clock.getTime() + RECEIPT_DELAY_MS });
        return 'sent';
      }
      if (getErrorCode(ticket) === 'DeviceNotRegistered') return 'unregistered';
      throw new Error(`Expo returned an error ticket with code ${getErrorCode(ticket)}`);
    },
    async collectUnregisteredTokens() {
      const due = takeDueReceipts();
      if (due.length === 0) return [];
      const receipts = await expo.getPushNotificationReceiptsAsync(due.map(({ id }) => id));
      const errorCodes = due.map(({ id }) => getErrorCode(receipts[id]));
      for (const errorCode of new Set(errorCodes)) if (errorCode) onErrorReceipt(errorCode);
      return due.filter((_, index) => errorCodes[index] === 'DeviceNotRegistered').map(({ token }) => token);
    },
  };
}
