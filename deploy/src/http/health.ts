import { ProtocolError } from '@vault/protocol';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

/** Probes arrive every few seconds, and would fill the log at the default level. */
const ROUTE_OPTIONS = { logLevel: 'warn' } as const;

export function serveHealthChecks(fastify: FastifyInstance, pool: Pool): void {
  fastify.get('/health/live', ROUTE_OPTIONS, () => ({ status: 'ok' }));

  fastify.get('/health/ready', ROUTE_OPTIONS, async ({ log }) => {
    try {
      await pool.query('select 1');
      return { status: 'ok' };
    } catch (error) {
      log.warn({ err: error }, 'The readiness query failed');
      throw new ProtocolError('unavailable', 'The database does not answer');
    }
  });
}
