import type { PushSender } from '@vault/server';
import { type Dispatcher, request } from 'undici';
import { generateRequestDetails } from 'web-push';
import * as z from 'zod';

/** The services of Chrome, Firefox, Safari and Edge. A member supplies the endpoint, so no other host is called. */
const PUSH_SERVICE_ENDPOINT =
  /^https:\/\/(fcm\.googleapis\.com|([a-z0-9-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))\//;

/** RFC 8030 answers 404 for an expired subscription, and the services answer 410 for a cancelled one. */
const UNREGISTERED_STATUSES = [404, 410];
/** As long as the longest request that an alert refers to stays open. */
const TIME_TO_LIVE_SECONDS = 7 * 24 * 60 * 60;

const subscriptionSchema = z.object({
  endpoint: z.string().regex(PUSH_SERVICE_ENDPOINT),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

export interface WebPushSettings {
  /** An `https:` or `mailto:` address at which a push service can reach the operator. */
  subject: string;
  publicKey: string;
  privateKey: string;
}

function parseSubscription(token: string): z.infer<typeof subscriptionSchema> | undefined {
  try {
    return subscriptionSchema.parse(JSON.parse(token));
  } catch {
    return undefined;
  }
}

export function createWebPushSender(settings: WebPushSettings, dispatcher: Dispatcher): PushSender {
  return {
    services: ['web'],
    webPushPublicKey: settings.publicKey,
    async sendPush({ to, title, body, reference }) {
      const subscription = parseSubscription(to);
      if (!subscription) return 'unregistered';
      const details = generateRequestDetails(subscription, JSON.stringify({ title, body, reference }), {
        vapidDetails: settings,
        TTL: TIME_TO_LIVE_SECONDS,
        urgency: 'high',
      });
      // `request` follows no redirect.
      const response = await request(details.endpoint, {
        method: details.method,
        headers: details.headers,
        body: details.body,
        dispatcher,
      });
      await response.body.dump();
      if (UNREGISTERED_STATUSES.includes(response.statusCode)) return 'unregistered';
      if (response.statusCode >= 300) throw new Error(`The Web Push service returned status ${response.statusCode}`);
      return 'sent';
    },
  };
}
