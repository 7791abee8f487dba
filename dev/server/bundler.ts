import { spawn } from 'node:child_process';
import { join } from 'node:path';
import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import pRetry from 'p-retry';
import { WebSocket } from 'ws';
import { getExpoCommand } from '../../app/web/expo-cli';
import { copyStaticAssets } from '../../app/web/static-assets';

const BUNDLER_SOCKET_PATHS = ['/hot', '/message'];

async function startBundler(): Promise<string> {
  const port = await getPort();
  const [command, args, options] = getExpoCommand(join(__dirname, '..'), [
    'start',
    '--localhost',
    '--port',
    String(port),
  ]);
  const bundler = spawn(command, args, { ...options, stdio: ['ignore', 'ignore', 'inherit'] });
  process.on('exit', () => bundler.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  const host = `localhost:${port}`;
  await pRetry(() => fetch(`http://${host}/status`), { retries: 240, factor: 1, minTimeout: 500 });
  return host;
}

function forwardSocket(socket: WebSocket, upstreamUrl: string): void {
  const upstream = new WebSocket(upstreamUrl);
  socket.pause();
  upstream.once('open', () => socket.resume());
  for (const [source, target] of [
    [socket, upstream],
    [upstream, socket],
  ] as const) {
    source.on('message', (data, isBinary) => target.send(data, { binary: isBinary }));
    source.on('close', () => target.terminate()).on('error', () => target.terminate());
  }
}

/** Serves Metro's output from the API's own origin, which passkeys require. */
export async function serveAppWithHotReload(fastify: FastifyInstance, staticDirectory: string): Promise<void> {
  const [host] = await Promise.all([startBundler(), copyStaticAssets(staticDirectory)]);
  await fastify.register(fastifyStatic, { root: staticDirectory, prefix: '/static/' });
  await fastify.register(httpProxy, { upstream: `http://${host}` });
  // The proxy plugin's own WebSocket support cannot share a server with the API's.
  for (const path of BUNDLER_SOCKET_PATHS) {
    fastify.get(path, { websocket: true }, (socket, request) => forwardSocket(socket, `ws://${host}${request.url}`));
  }
}
