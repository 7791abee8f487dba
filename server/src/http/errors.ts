import { ERROR_STATUS, ProtocolError } from '@vault/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Keeps the type, message and stack only: a database error's other fields can quote row values. */
export function serializeError(error: Error) {
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

function toProtocolError(error: FastifyError | ProtocolError): ProtocolError {
  if (error instanceof ProtocolError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ProtocolError('too-large', 'The request body is too large');
  if (statusCode < 500) return new ProtocolError('invalid-request', `The request could not be parsed (${error.code})`);
  return new ProtocolError('internal', 'Internal server error');
}

export function sendErrorResponse(
  error: FastifyError | ProtocolError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toProtocolError(error);
  if (code === 'internal') request.log.error({ err: error }, 'Request failed');
  void reply.status(ERROR_STATUS[code]).type('application/json').send({ code, message });
}
