import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, type Server, type ServerPorts, type ServerSettings } from '@vault/server';
import pg from 'pg';
import { createSmtpMailSender } from '../../deploy/src/adapters/smtp-mail-sender';
import { dropDatabase, ensureDatabase } from '../../dev/server/local-database';
import { createDiskBlobStore } from '../../dev/stand-ins/disk-blob-store';
import { createLocalMessageSender, createLocalPushSender } from '../../dev/stand-ins/local-senders';
import { startLocalSmtpServer } from '../../dev/stand-ins/local-smtp-server';
import { createOffsetClock } from '../../dev/stand-ins/offset-clock';

export const PINO_ERROR_LEVEL = 50;

export interface TestServerOptions {
  settings?: Partial<ServerSettings>;
  ports?: Partial<Omit<ServerPorts, 'settings'>>;
  /** Runs before the server listens. */
  configure?: (server: Server) => Promise<void>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free port, with a database and a blob directory of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseName = `family_vault_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const blobDirectory = await mkdtemp(join(tmpdir(), 'family-vault-blobs-'));
  const logLines: string[] = [];
  const pushSender = createLocalPushSender();
  const messageSender = createLocalMessageSender();
  const smtpServer = await startLocalSmtpServer();
  const mailSender = createSmtpMailSender(smtpServer.settings);
  let clockOffsetMs = 0;
  const ports: ServerPorts = {
    clock: createOffsetClock(() => clockOffsetMs),
    blobStore: createDiskBlobStore(blobDirectory),
    pushSender,
    mailSender,
    messageSender,
    logStream: { write: (line) => logLines.push(line) },
    ...options.ports,
    settings: {
      databaseUrl,
      secret: randomBytes(32),
      relyingPartyId: 'localhost',
      origins: [],
      signUp: 'open',
      requestsPerMinute: { anonymous: 1_000_000, authenticated: 1_000_000 },
      proxyCount: 0,
      quotaBytes: 10 * 1024 ** 3,
      operatorEmail: 'operator@vault.example',
      ...options.settings,
    },
  };
  const server = await createServer(ports);
  await options.configure?.(server);
  await server.fastify.listen({ host: 'localhost', port: 0 });
  const url = `http://localhost:${(server.fastify.server.address() as AddressInfo).port}`;
  ports.settings.origins.push(url);
  const database = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  // Dropping the database ends connections that are still closing.
  database.on('error', () => undefined);

  return {
    ...server,
    url,
    ports,
    database,
    blobDirectory,
    logLines,
    pushSender,
    messageSender,
    smtpServer,
    /** Empties the log, and returns its lines of level "error" and above. */
    takeErrorLogLines: () => logLines.splice(0).filter((line) => JSON.parse(line).level >= PINO_ERROR_LEVEL),
    getClockOffset: () => clockOffsetMs,
    /** Moves the clock of the server and of its test devices, then runs whatever has become due. */
    async advanceClock(durationMs: number): Promise<void> {
      clockOffsetMs += durationMs;
      await server.runDueTasks();
    },
    async close(): Promise<void> {
      const closing = server.fastify.close();
      server.fastify.server.closeAllConnections();
      await Promise.all([closing, database.end()]);
      mailSender.close();
      await Promise.all([
        smtpServer.close(),
        dropDatabase(databaseName),
        rm(blobDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
