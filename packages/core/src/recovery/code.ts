import type { CodeKeys } from '@vault/crypto';
import type { Credential, Member } from '@vault/protocol';
import { deriveKeysFromInput } from '../account/code-input';
import { confirmWithPasskey } from '../account/confirmation';
import { createRecoveryCredential } from '../account/credentials';
import { type PendingRecoveryCode, requireRecoveryCodeCheck } from '../account/recovery-code-check';
import { commitCredentialChange } from '../account/rotation';
import type { Session } from '../session';

export function findRecoveryCredential(member: Member, { signer }: CodeKeys): Credential | undefined {
  return member.credentials.find(
    (credential) => credential.type === 'recovery' && credential.signingPublicKey === signer.publicKey,
  );
}

export function getRecoveryCodeCreationTime(session: Session): number {
  const { credentials, joinedAt } = session.getMember();
  return credentials.find(({ type }) => type === 'recovery')?.createdAt ?? joinedAt;
}

/** Compares `input` with the family log. It makes no request, so it starts no recovery and alerts nobody. */
export async function isCurrentRecoveryCode(session: Session, input: string): Promise<boolean> {
  const codeKeys = await deriveKeysFromInput(session.ports.crypto, 'recovery', input);
  return findRecoveryCredential(session.getMember(), codeKeys) !== undefined;
}

/** The old code works until the new one is typed back. Then it is retired, and both keys are rotated. */
export async function startRecoveryCodeReplacement(session: Session): Promise<PendingRecoveryCode> {
  const { crypto } = session.ports;
  const recovery = await createRecoveryCredential(crypto);
  return requireRecoveryCodeCheck(crypto, recovery.code, async () => {
    const confirmed = await confirmWithPasskey(session);
    // An earlier attempt may have been committed without a response.
    if (session.getMember().credentials.some(({ id }) => id === recovery.credential.id)) return;
    await commitCredentialChange(session, confirmed, {
      added: [recovery],
      shouldRetire: ({ type }) => type === 'recovery',
    });
  });
}
