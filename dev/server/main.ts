import { randomBytes } from 'node:crypto';
import { createWriteStream, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from '@vault/server';
import { createSmtpMailSender } from '../../deploy/src/adapters/smtp-mail-sender';
import { createDiskBlobStore } from '../stand-ins/disk-blob-store';
import { createLocalMessageSender, createLocalPushSender } from '../stand-ins/local-senders';
import { startLocalSmtpServer } from '../stand-ins/local-smtp-server';
import { createOffsetClock } from '../stand-ins/offset-clock';
import { DEV_CLOCK_PATH, DEV_STATE_PATH, type DevState } from '../state';
import { serveAppWithHotReload } from './bundler';
import { ensureDatabase } from './local-database';

const PORT = Number(process.env.PORT ?? 8080);
const DATA_DIRECTORY = join(__dirname, '../.data');

/** Returns a file of the data directory, after creating it with `initialContent` if it does not exist. */
function readDataFile(name: string, initialContent: string | Buffer): Buffer {
  const path = join(DATA_DIRECTORY, name);
  if (!existsSync(path)) writeFileSync(path, initialContent, { mode: 0o600 });
  return readFileSync(path);
}

async function startDevServer(): Promise<void> {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  // The database belongs with the secret and the files, so each data directory has its own.
  const databaseUrl = await ensureDatabase(
    readDataFile('database-name', `family_vault_dev_${randomBytes(4).toString('hex')}`).toString(),
  );
  const origin = `http://localhost:${PORT}`;
  const pushSender = createLocalPushSender();
  const messageSender = createLocalMessageSender();
  const smtpServer = await startLocalSmtpServer();
  const state: DevState = {
    clockOffsetMs: Number(readDataFile('clock-offset', '0')),
    push: pushSender.messages,
    mail: smtpServer.messages,
    whatsApp: messageSender.messages,
  };
  const { fastify, runDueTasks } = await createServer({
    settings: {
      databaseUrl,
      secret: readDataFile('secret', randomBytes(32)),
      relyingPartyId: 'localhost',
      origins: [origin],
      signUp: 'open',
      requestsPerMinute: { anonymous: 600, authenticated: 6_000 },
      proxyCount: 0,
      quotaBytes: 10 * 1024 ** 3,
      operatorEmail: 'operator@vault.example',
    },
    clock: createOffsetClock(() => state.clockOffsetMs),
    blobStore: createDiskBlobStore(join(DATA_DIRECTORY, 'blobs')),
    pushSender,
    mailSender: createSmtpMailSender(smtpServer.settings),
    messageSender,
    logStream: createWriteStream(join(DATA_DIRECTORY, 'server.log')),
  });

  fastify.get(DEV_STATE_PATH, { logLevel: 'warn' }, () => state);
  fastify.post<{ Body: { durationMs: number } }>(DEV_CLOCK_PATH, async ({ body }) => {
    state.clockOffsetMs += body.durationMs;
    writeFileSync(join(DATA_DIRECTORY, 'clock-offset'), String(state.clockOffsetMs));
    await runDueTasks();
    return state;
  });
  await serveAppWithHotReload(fastify, join(DATA_DIRECTORY, 'static'));
  await fastify.listen({ host: 'localhost', port: PORT });
  console.log(`Family Vault is running at ${origin}`);
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
