import type { KeyGeneration } from '../family-log/state';
import { type SignatureVerifier, signedSchema } from '../primitives';

/**
 * An action outside the family log that needs a passkey confirmation, and so is signed with the logins-side key.
 * Signer and verifier each build the tuple; only the signature is transmitted.
 */
export type ApprovedAction =
  | [type: 'approve-device' | 'approve-recovery', requestId: string, memberId: string]
  | [type: 'revoke-device', deviceId: string]
  | [type: 'delete-account', memberId: string];

export const approvalSignatureSchema = signedSchema.shape.signature;

/** Whether one of `generations` signed `action`. */
export async function isActionApproved(
  verifier: SignatureVerifier,
  generations: readonly KeyGeneration[],
  action: ApprovedAction,
  signature: string,
): Promise<boolean> {
  const signed = { body: JSON.stringify(action), signature };
  const results = await Promise.all(
    generations.map(({ publicKeys }) => verifier.verifySignature(publicKeys.logins.signing, 'approval', signed)),
  );
  return results.includes(true);
}
