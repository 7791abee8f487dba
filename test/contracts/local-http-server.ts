import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Pool } from 'undici';

/**
 * Stands in for a hosted service. `respond` returns `{ status, json }` for each request.
 * A `Pool` connects to its own origin whatever a request's URL says, so an adapter that uses `dispatcher` reaches
 * nothing but this server.
 */
export async function startLocalHttpServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await buffer(incoming) };
    requests.push(request);
    const { status, json = {} } = respond(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dispatcher = new Pool(`http://127.0.0.1:${server.address().port}`);
  return {
    requests,
    dispatcher,
    async close() {
      await dispatcher.close();
      await once(server.close(), 'close');
    },
  };
}
