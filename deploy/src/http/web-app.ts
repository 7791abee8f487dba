import fastifyStatic from '@fastify/static';
import { assertRule } from '@vault/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { addSecurityHeaders } from './security-headers';

/** Expo puts a content hash in the name of every file below these paths. */
const HASHED_FILE_PATH = /^\/(_expo\/static|assets)\//;
const NON_SCREEN_PATH = /^\/(api|health|static|assets|_expo|\.well-known)\//;

function isScreenRequest({ method, url, headers }: FastifyRequest): boolean {
  return method === 'GET' && !NON_SCREEN_PATH.test(url) && (headers.accept ?? '').includes('text/html');
}

/** Serves the built web app, and adds the security headers to every response of the server. */
export async function serveWebApp(fastify: FastifyInstance, webDirectory: string): Promise<void> {
  await addSecurityHeaders(fastify);
  await fastify.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      const isHashed = HASHED_FILE_PATH.test(reply.request.url);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  // A screen's address has no file: the app routes it in the browser.
  fastify.setNotFoundHandler((request, reply) => {
    assertRule(isScreenRequest(request), 'not-found', 'No route or file matches the request');
    return reply.sendFile('index.html');
  });
}
