import type { CodeKeys } from '@vault/crypto';
import { hasErrorCode, type Signed } from '@vault/protocol';
import type { ApprovalStatus } from '@vault/protocol/devices';
import { getRecoveryStatusRoute, type RecoveryStatus, startRecoveryRoute } from '@vault/protocol/recovery';
import { deriveKeysFromInput } from '../account/code-input';
import { type AccountRows, createAccountWrite, readAccountRow } from '../account/stored-account';
import { Api } from '../api';
import type { Client } from '../client';
import type { ClientPorts } from '../ports';
import { generateToken } from '../random';
import { getRecoveryDigits } from './digits';

export interface RecoveryProgress {
  /** `eligible` is a pending request whose wait is over by the server's clock. */
  status: ApprovalStatus | 'eligible';
  digits: string;
  eligibleAt: number;
  expiresAt: number;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** True when the server did not answer, and the values are those from the start of the recovery. */
  isStale: boolean;
}

type StatusReport = Omit<AccountRows['pendingRecovery'], 'token'>;

function createStatusReport({ clock }: ClientPorts, recovery: RecoveryStatus): StatusReport {
  return { recovery, clockOffsetMs: recovery.serverTime - clock.getTime() };
}

function toProgress({ recovery, clockOffsetMs }: StatusReport): RecoveryProgress {
  const { id, status, eligibleAt, expiresAt, serverTime } = recovery;
  return {
    status: status === 'pending' && eligibleAt <= serverTime ? 'eligible' : status,
    digits: getRecoveryDigits(id),
    eligibleAt,
    expiresAt,
    clockOffsetMs,
    isStale: false,
  };
}

export function signRecoveryProof({ signer }: CodeKeys, token: string): Promise<Signed> {
  return signer.signJson('recovery-request', { token });
}

/** Starts the 48-hour wait and alerts the family. The request is stored, so it survives a restart. */
export async function startRecovery(client: Client, codeInput: string): Promise<RecoveryProgress> {
  const { ports } = client;
  const codeKeys = await deriveKeysFromInput(ports.crypto, 'recovery', codeInput);
  await client.prepareForNewAccount();
  const token = generateToken(ports.crypto);
  const request = { lookupId: codeKeys.lookupId, proof: await signRecoveryProof(codeKeys, token) };
  const report = createStatusReport(ports, await new Api(ports).call(startRecoveryRoute, request));
  await ports.store.writeRows([createAccountWrite('pendingRecovery', { token, ...report })]);
  return toProgress(report);
}

/** Resolves to null when this device has not started a recovery. */
export async function fetchRecoveryProgress(ports: ClientPorts): Promise<RecoveryProgress | null> {
  const stored = await readAccountRow(ports.store, 'pendingRecovery');
  if (!stored) return null;
  try {
    const recovery = await new Api(ports).call(getRecoveryStatusRoute, { token: stored.token });
    return toProgress(createStatusReport(ports, recovery));
  } catch (error) {
    // A restored database may have lost the request.
    if (hasErrorCode(error, 'not-found')) return { ...toProgress(stored), status: 'cancelled' };
    return { ...toProgress(stored), isStale: true };
  }
}

export async function hasStoredRecovery({ store }: ClientPorts): Promise<boolean> {
  return (await readAccountRow(store, 'pendingRecovery')) !== undefined;
}

/** Deletes this device's token, without which the request can never be finished. */
export function discardRecovery({ store }: ClientPorts): Promise<void> {
  return store.writeRows([createAccountWrite('pendingRecovery', null)]);
}
