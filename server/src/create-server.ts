import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { createVerifier } from '@vault/crypto/verifier';
import type { Route } from '@vault/protocol';
import Fastify, { type FastifyInstance } from 'fastify';
import QuickLRU from 'quick-lru';
import { deriveServerKey, type ServerContext } from './context';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { sendErrorResponse, serializeError } from './http/errors';
import { createRouter } from './http/router';
import type { ServerPorts } from './ports';
import { SUBJECTS } from './subjects';
import { startTaskLoop } from './task-loop';

const MAX_CACHED_TOKEN_COUNT = 10_000;
const MAX_SOCKET_MESSAGE_BYTES = 2048;
/** Long enough to receive a batch or a file chunk on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export interface Server {
  /** Not yet listening, so that the entry point can add its own routes. `close()` releases everything. */
  fastify: FastifyInstance;
  routes: readonly Route[];
  /** Runs the periodic work now, in addition to its timer. */
  runDueTasks(): Promise<void>;
}

/** Connects to the database, migrates it and builds the API. */
export async function createServer(ports: ServerPorts): Promise<Server> {
  const { proxyCount, databaseUrl } = ports.settings;
  const fastify = Fastify({
    trustProxy: (_address, hopIndex) => hopIndex < proxyCount,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: {
      stream: ports.logStream,
      // Log lines name the route's pattern: no ids, headers, bodies or client addresses.
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: serializeError,
      },
    },
  });
  const { db, runPrepared } = openDatabase(databaseUrl, (error) =>
    fastify.log.warn({ err: error }, 'A database connection failed'),
  );
  fastify.addHook('onClose', () => db.destroy());
  await migrateDatabase(db);

  const tokenKey = await crypto.subtle.importKey(
    'raw',
    deriveServerKey(ports, 'token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const context: ServerContext = {
    ...ports,
    db,
    runPrepared,
    log: fastify.log,
    verifier: createVerifier(crypto),
    tokenKey,
    verifiedTokens: new QuickLRU({ maxSize: MAX_CACHED_TOKEN_COUNT }),
    subjects: SUBJECTS,
  };

  fastify.setErrorHandler(sendErrorResponse);
  await fastify.register(rateLimit, { global: false });
  await fastify.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  const router = createRouter(fastify, context);
  for (const subject of SUBJECTS) await subject.registerRoutes?.(router, context);

  const taskLoop = startTaskLoop(context);
  fastify.addHook('preClose', taskLoop.stop);
  return { fastify, routes: router.routes, runDueTasks: taskLoop.runDueTasks };
}
