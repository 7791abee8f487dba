import * as z from 'zod';

export const ERROR_STATUS = {
  'invalid-request': 400,
  'passkey-rejected': 400,
  'wrong-code': 400,
  unauthenticated: 401,
  'device-revoked': 401,
  forbidden: 403,
  'sign-up-closed': 403,
  'too-early': 403,
  'not-found': 404,
  /** The request was built on a log, grant or revision that is no longer the latest. */
  stale: 409,
  'already-handled': 409,
  /** The client has seen data that the database no longer holds. */
  'server-restored': 409,
  expired: 410,
  'too-large': 413,
  'quota-exceeded': 413,
  'rate-limited': 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

/** A refusal by the server, or by a rule that the server and the clients both apply. */
export class ProtocolError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertRule(condition: unknown, code: ErrorCode, message: string): asserts condition {
  if (!condition) throw new ProtocolError(code, message);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ProtocolError {
  return error instanceof ProtocolError && codes.includes(error.code);
}
