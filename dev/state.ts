import type { OutgoingMessage, PushMessage } from '@vault/server';
import type { ReceivedMail } from './stand-ins/local-smtp-server';

export const DEV_STATE_PATH = '/dev/state';
export const DEV_CLOCK_PATH = '/dev/clock';

/** What the dev server tells the dev page. */
export interface DevState {
  clockOffsetMs: number;
  push: PushMessage[];
  mail: ReceivedMail[];
  whatsApp: OutgoingMessage[];
}
