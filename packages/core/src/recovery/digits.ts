import { formatPairingDigits } from '@vault/crypto';

/** Lets a relative tell the member's own request from another one made with the same code. */
export function getRecoveryDigits(requestId: string): string {
  return formatPairingDigits(Number.parseInt(requestId.slice(0, 8), 16));
}
