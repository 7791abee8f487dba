import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { FastifyInstance } from 'fastify';

const MIN_COMPRESSED_LENGTH = 1_024;
const compressWithGzip = promisify(gzip);

/** Only JSON replies are strings. The build compresses the web app, and encrypted file chunks do not shrink. */
export function compressJsonReplies(fastify: FastifyInstance): void {
  fastify.addHook('onSend', async (request, reply, payload) => {
    if (typeof payload !== 'string' || payload.length < MIN_COMPRESSED_LENGTH) return payload;
    reply.header('vary', 'accept-encoding');
    if (!request.headers['accept-encoding']?.includes('gzip')) return payload;
    reply.header('content-encoding', 'gzip');
    return compressWithGzip(payload, { level: constants.Z_BEST_SPEED });
  });
}
