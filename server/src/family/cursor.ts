import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Cursor } from '@vault/protocol';
import { deriveServerKey, type ServerContext } from '../context';

const NONCE_LENGTH = 16;

function createToken(context: ServerContext, familyId: string, changeNumber: number, nonce: Buffer): Buffer {
  const mac = createHmac('sha256', deriveServerKey(context, 'cursor'))
    .update(`${familyId}/${changeNumber}/`)
    .update(nonce);
  return Buffer.concat([nonce, mac.digest()]);
}

/** The token carries a MAC, so a device can prove that a restored database has lost the change. */
export function createCursor(context: ServerContext, familyId: string, changeNumber: number): Cursor {
  return {
    changeNumber,
    token: createToken(context, familyId, changeNumber, randomBytes(NONCE_LENGTH)).toString('base64url'),
  };
}

export function isCursorAuthentic(context: ServerContext, familyId: string, cursor: Cursor): boolean {
  const actual = Buffer.from(cursor.token, 'base64url');
  // The decoder ignores stray characters, and another spelling of a stored token would pass for a lost one.
  if (actual.toString('base64url') !== cursor.token) return false;
  const expected = createToken(context, familyId, cursor.changeNumber, actual.subarray(0, NONCE_LENGTH));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
