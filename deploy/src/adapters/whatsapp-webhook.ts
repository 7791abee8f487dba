import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { assertRule, idSchema } from '@vault/protocol';
import type { MessageSender } from '@vault/server';
import type { FastifyPluginCallback } from 'fastify';
import * as z from 'zod';

export const WHATSAPP_WEBHOOK_PATH = '/api/whatsapp/webhook';

export interface WhatsAppWebhookSettings {
  /** Meta signs each event with it. */
  appSecret: string;
  /** Meta sends it once, when the operator subscribes the webhook. */
  verifyToken: string;
}

export interface WhatsAppWebhook extends Required<Pick<MessageSender, 'watchLateRefusals'>> {
  plugin: FastifyPluginCallback;
}

const statusSchema = z.object({ status: z.string(), biz_opaque_callback_data: z.string().optional() });
const changeSchema = z.object({ value: z.object({ statuses: z.array(statusSchema).default([]) }) });
const eventSchema = z.object({ entry: z.array(z.object({ changes: z.array(changeSchema) })) });

function isSameSecret(actual: unknown, expected: string): boolean {
  const computeHash = (text: string) => createHash('sha256').update(text).digest();
  return typeof actual === 'string' && timingSafeEqual(computeHash(actual), computeHash(expected));
}

function listFailedJobIds(body: Buffer): string[] {
  const { entry } = eventSchema.parse(JSON.parse(body.toString()));
  return entry
    .flatMap(({ changes }) => changes)
    .flatMap(({ value }) => value.statuses)
    .filter(({ status }) => status === 'failed')
    .flatMap((status) => idSchema.safeParse(status.biz_opaque_callback_data).data ?? []);
}

/** Receives the Cloud API's status events, which report most undeliverable messages. */
export function createWhatsAppWebhook({ appSecret, verifyToken }: WhatsAppWebhookSettings): WhatsAppWebhook {
  let reportRefusal: ((jobId: string) => Promise<void>) | undefined;
  return {
    watchLateRefusals(listener) {
      reportRefusal = listener;
    },
    plugin(fastify, _options, done) {
      // The signature covers the body's exact bytes. The parser applies to this plugin's routes only.
      fastify.removeAllContentTypeParsers();
      fastify.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, onParsed) => {
        onParsed(null, body);
      });

      fastify.get<{ Querystring: Record<string, string | undefined> }>(WHATSAPP_WEBHOOK_PATH, ({ query }) => {
        assertRule(isSameSecret(query['hub.verify_token'], verifyToken), 'forbidden', 'hub.verify_token is wrong');
        return query['hub.challenge'] ?? '';
      });

      fastify.post<{ Body?: Buffer }>(WHATSAPP_WEBHOOK_PATH, async ({ headers, body = Buffer.alloc(0) }) => {
        const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
        assertRule(isSameSecret(headers['x-hub-signature-256'], signature), 'forbidden', 'The signature is wrong');
        for (const jobId of listFailedJobIds(body)) await reportRefusal?.(jobId);
        return {};
      });
      done();
    },
  };
}
