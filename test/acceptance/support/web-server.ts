import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { startTestServer, type TestServerOptions } from '../../support/server';

/** A test server that also serves the built test app. */
export function startWebServer(options: TestServerOptions = {}) {
  return startTestServer({
    ...options,
    async configure(server) {
      await server.fastify.register(fastifyStatic, { root: join(__dirname, '../../dist/web') });
      server.fastify.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
      await options.configure?.(server);
    },
  });
}
