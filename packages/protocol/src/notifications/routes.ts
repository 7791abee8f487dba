import * as z from 'zod';
import { MINUTE_MS } from '../limits';
import { defineRoute, emptySchema } from '../route';

export const CONFIRMATION_CODE = { digitCount: 6, lifetimeMs: 10 * MINUTE_MS, maxAttemptCount: 5 } as const;
const MAX_REPORT_LENGTH = 5_000;

const channelSchema = z.enum(['push', 'email', 'whatsapp']);
export type Channel = z.infer<typeof channelSchema>;

/** The channels whose address a member confirms with a code. */
const addressChannelSchema = channelSchema.exclude(['push']);
export type AddressChannel = z.infer<typeof addressChannelSchema>;

const pushServiceSchema = z.enum(['expo', 'web']);
export type PushService = z.infer<typeof pushServiceSchema>;

export const ADDRESS_SCHEMAS = {
  email: z.email('Enter an email address, such as name@example.com.').max(254, 'That address is too long.'),
  whatsapp: z.e164('Enter the number with its country code, such as +44 7700 900123.'),
};

export const confirmationCodeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the message.');

const notificationSettingsSchema = z.object({
  channel: channelSchema,
  /** Confirmed addresses only. */
  addresses: z.partialRecord(addressChannelSchema, z.string()),
  /** Whether WhatsApp refused the latest message to the confirmed number. */
  wasWhatsAppRefused: z.boolean(),
  /** What the operator has set up. */
  server: z.object({
    addressChannels: z.array(addressChannelSchema),
    pushServices: z.array(pushServiceSchema),
    webPushPublicKey: z.string().optional(),
  }),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const readNotificationSettingsRoute = defineRoute({
  path: '/api/notifications/read-settings',
  auth: 'session',
  request: emptySchema,
  response: notificationSettingsSchema,
});

export const chooseChannelRoute = defineRoute({
  path: '/api/notifications/choose-channel',
  auth: 'session',
  request: z.object({ channel: channelSchema }),
  response: notificationSettingsSchema,
});

export const sendConfirmationCodeRoute = defineRoute({
  path: '/api/notifications/send-code',
  auth: 'session',
  request: z.discriminatedUnion('channel', [
    z.object({ channel: z.literal('email'), address: ADDRESS_SCHEMAS.email }),
    z.object({ channel: z.literal('whatsapp'), address: ADDRESS_SCHEMAS.whatsapp }),
  ]),
  response: z.object({ result: z.enum(['sent', 'refused']) }),
});

export const confirmAddressRoute = defineRoute({
  path: '/api/notifications/confirm-address',
  auth: 'session',
  request: z.object({ channel: addressChannelSchema, code: confirmationCodeSchema }),
  response: notificationSettingsSchema,
});

export const removeAddressRoute = defineRoute({
  path: '/api/notifications/remove-address',
  auth: 'session',
  request: z.object({ channel: addressChannelSchema }),
  response: notificationSettingsSchema,
});

const pushTokenSchema = z.string().regex(/^[ -~]{1,2048}$/);

/** A null `token` stops push delivery to the calling device. */
export const setPushTokenRoute = defineRoute({
  path: '/api/notifications/set-push-token',
  auth: 'session',
  request: z.object({ token: pushTokenSchema.nullable() }),
  response: emptySchema,
});

/** `address` is absent when the server cannot mail reports. */
export const readReportAddressRoute = defineRoute({
  path: '/api/reports/read-address',
  auth: 'session',
  allowsFormerMembers: true,
  request: emptySchema,
  response: z.object({ address: z.string().optional() }),
});

export const sendReportRoute = defineRoute({
  path: '/api/reports/send',
  auth: 'session',
  allowsFormerMembers: true,
  request: z.object({ text: z.string().min(1).max(MAX_REPORT_LENGTH) }),
  response: emptySchema,
});
