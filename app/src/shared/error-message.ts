import { type ErrorCode, InputError, ProtocolError, VaultError, type VaultErrorCode } from '@vault/core';
import { ZodError } from 'zod';

export type ErrorMessages = Partial<Record<VaultErrorCode | ErrorCode, string>>;

const SERVER_TROUBLE = 'The server is having trouble. Try again in a moment.';
const FALLBACK_MESSAGE =
  'That didn’t work, and nothing was lost. Check that this device has free space, then try again.';

export const ERROR_MESSAGES: Required<ErrorMessages> = {
  'server-unreachable': 'Can’t reach the server right now. Check your connection and try again.',
  'server-untrusted':
    'The server sent something that didn’t come from your family, so it was refused. Tell whoever runs your server.',
  'passkey-cancelled': 'The passkey wasn’t confirmed. Try again.',
  'passkey-unsupported':
    'Passkeys on this device can’t protect a vault, so nothing was set up. Update the device, or use another device or passkey manager.',
  'passkey-mismatch':
    'Your passkey answers differently on this device, so it can’t open the vault here. Nothing was changed. Choose Add this phone instead.',
  'passkey-rejected': 'This passkey isn’t accepted for this vault. Choose another passkey, or use your recovery code.',
  'code-malformed': 'That code is too short, too long or has a wrong character. Check it and try again.',
  'code-unknown': 'That code wasn’t recognised. It may be mistyped, already used or cancelled.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-check-failed': 'Those characters don’t match your recovery code. Check your copy and try again.',
  'wrong-code': 'That code isn’t right. Check it and try again.',
  'logins-locked': 'Logins have locked. Unlock them and try again.',
  'read-only': 'You can view this, but not change it.',
  'record-missing': 'This item was deleted, or is no longer shared with you.',
  'record-too-large': 'This is too much for one item. Split it into two.',
  'file-too-large': 'This file is over 50 MB. Choose a smaller one.',
  'file-damaged': 'The server’s copy of this file is damaged or was changed, so it wasn’t opened.',
  cancelled: 'Cancelled.',
  'invalid-request': 'The server didn’t understand that. Update the app and try again.',
  unauthenticated: 'Confirm with your passkey to continue.',
  'device-revoked': 'This device was signed out. Sign in again.',
  forbidden: 'You aren’t allowed to do that.',
  'sign-up-closed': 'This server isn’t taking new families. Ask a family member for an invite.',
  'too-early': 'It’s too early for that.',
  'not-found': 'The server doesn’t have that any more.',
  stale: 'Someone changed this at the same moment. Try again.',
  'already-handled': 'This was already handled.',
  'server-restored': 'The server is catching up after a restore. Try again in a moment.',
  expired: 'This has expired. Start again.',
  'too-large': 'That is more than the server accepts.',
  'quota-exceeded': 'Your family’s storage is full. Empty the trash, or ask whoever runs your server for more.',
  'rate-limited': 'Too many tries. Wait a while, then try again.',
  internal: SERVER_TROUBLE,
  unavailable: SERVER_TROUBLE,
};

export function getErrorMessage(error: unknown, overrides: ErrorMessages = {}): string {
  if (error instanceof VaultError || error instanceof ProtocolError)
    return overrides[error.code] ?? ERROR_MESSAGES[error.code];
  if (error instanceof ZodError) return error.issues[0]?.message ?? FALLBACK_MESSAGE;
  return error instanceof InputError ? error.message : FALLBACK_MESSAGE;
}
