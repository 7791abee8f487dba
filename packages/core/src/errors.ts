export type VaultErrorCode =
  | 'server-unreachable'
  /** The server sent something that failed verification. */
  | 'server-untrusted'
  | 'passkey-cancelled'
  /** The passkey provider has no PRF extension. */
  | 'passkey-unsupported'
  /** The passkey is known, but its PRF output does not open the vault on this device. */
  | 'passkey-mismatch'
  | 'code-malformed'
  | 'code-unknown'
  | 'code-expired'
  | 'code-check-failed'
  | 'logins-locked'
  | 'read-only'
  | 'record-missing'
  | 'record-too-large'
  | 'file-too-large'
  | 'file-damaged'
  | 'cancelled';

/** A failure that the member can act on. `message` is for developers; the app maps `code` to its own words. */
export class VaultError extends Error {
  constructor(
    readonly code: VaultErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** Input that the member must correct. Unlike other errors, `message` is shown to the member as it is. */
export class InputError extends Error {}

export function isVaultError(error: unknown, ...codes: VaultErrorCode[]): error is VaultError {
  return error instanceof VaultError && codes.includes(error.code);
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new VaultError('cancelled', 'The operation was aborted');
}
