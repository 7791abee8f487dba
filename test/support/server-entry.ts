// A server in a process of its own, so that a test can kill it. The parent passes its settings as one JSON argument.
import { systemClock } from '@vault/core';
import { createServer } from '@vault/server';
import { createDiskBlobStore } from '../../dev/stand-ins/disk-blob-store';

async function startServer({ settings, blobDirectory }) {
  const { fastify } = await createServer({
    settings: { ...settings, secret: Buffer.from(settings.secret) },
    clock: systemClock,
    blobStore: createDiskBlobStore(blobDirectory),
    logStream: { write: () => undefined },
  });
  process.send(await fastify.listen({ host: '127.0.0.1', port: 0 }));
}

process.on('message', () => process.send(process.resourceUsage().maxRSS * 1024));
process.on('disconnect', () => process.exit());
startServer(JSON.parse(process.argv[2]));
