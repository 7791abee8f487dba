import { join } from 'node:path';
import { serveWebApp } from '../../../deploy/src/http/web-app';
import { startTestServer, type TestServerOptions } from '../../support/server';

/** A test server that also serves the built test app, with production's headers: a CSP violation fails any test. */
export function startWebServer(options: TestServerOptions = {}) {
  return startTestServer({
    ...options,
    async configure(server) {
      await serveWebApp(server.fastify, join(__dirname, '../../dist/web'));
      await options.configure?.(server);
    },
  });
}
