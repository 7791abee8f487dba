import { createServer, type Server } from '@vault/server';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { Agent } from 'undici';
import { combinePushSenders } from './adapters/combined-push-sender';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createPostgresBlobStore } from './adapters/postgres-blob-store';
import { createS3BlobStore } from './adapters/s3-blob-store';
import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { SERVICE_TIMEOUT_MS } from './adapters/timeout';
import { createWebPushSender } from './adapters/web-push-sender';
import { createWhatsAppSender } from './adapters/whatsapp-sender';
import { createWhatsAppWebhook } from './adapters/whatsapp-webhook';
import { serveAssociationFiles } from './http/associations';
import { compressJsonReplies } from './http/compression';
import { serveHealthChecks } from './http/health';
import { serveWebApp } from './http/web-app';
import type { DeploySettings } from './settings';

export interface RunningServer {
  log: FastifyBaseLogger;
  /** Resolves when the requests and jobs in progress have ended and every connection is closed. */
  close(): Promise<void>;
}

/** Hands the real adapters to the server, adds what only production serves, and listens. */
export async function startProductionServer(settings: DeploySettings, webDirectory: string): Promise<RunningServer> {
  const { s3, smtp, expoPush, webPush, whatsApp } = settings;
  const clock = { getTime: Date.now };
  const dispatcher = new Agent({ headersTimeout: SERVICE_TIMEOUT_MS, bodyTimeout: SERVICE_TIMEOUT_MS });
  // Files have their own pool, so that large transfers never keep a sync waiting for a connection.
  const pool = new pg.Pool({
    connectionString: settings.server.databaseUrl,
    connectionTimeoutMillis: SERVICE_TIMEOUT_MS,
  });
  // The pool replaces an idle connection that fails, but an unhandled "error" event would end the process.
  pool.on('error', () => undefined);
  const mailSender = smtp && createSmtpMailSender(smtp);
  const webhook = whatsApp && createWhatsAppWebhook(whatsApp);
  const logErrorReceipt = (errorCode: string) => fastify.log.warn({ errorCode }, 'Expo could not deliver a push');
  const logRefusal = (errorCode: number) => fastify.log.warn({ errorCode }, 'WhatsApp refused a message');

  const { fastify }: Server = await createServer({
    settings: settings.server,
    clock,
    logStream: process.stdout,
    blobStore: s3 ? createS3BlobStore(s3) : await createPostgresBlobStore(pool),
    mailSender,
    pushSender: combinePushSenders({
      expo: expoPush && createExpoPushSender(expoPush, dispatcher, clock, logErrorReceipt),
      web: webPush && createWebPushSender(webPush, dispatcher),
    }),
    messageSender: whatsApp && {
      ...createWhatsAppSender(whatsApp, dispatcher, logRefusal),
      watchLateRefusals: webhook?.watchLateRefusals,
    },
  });

  compressJsonReplies(fastify);
  await serveWebApp(fastify, webDirectory);
  serveAssociationFiles(fastify, settings.phoneApps);
  serveHealthChecks(fastify, pool);
  if (webhook) await fastify.register(webhook.plugin);
  await fastify.listen(settings.listen);

  return {
    log: fastify.log,
    async close() {
      await fastify.close();
      mailSender?.close();
      await Promise.all([dispatcher.close(), pool.end()]);
    },
  };
}
