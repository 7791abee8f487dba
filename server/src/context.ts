import { hkdfSync } from 'node:crypto';
import type { SignatureVerifier } from '@vault/protocol';
import type { FastifyBaseLogger } from 'fastify';
import type QuickLRU from 'quick-lru';
import type { Database, PreparedQuery } from './database/connection';
import type { FamilyChange } from './family/change';
import type { Router } from './http/router';
import type { TokenClaims } from './http/tokens';
import type { ServerPorts } from './ports';

export interface ServerContext extends ServerPorts {
  db: Database;
  runPrepared: PreparedQuery;
  log: FastifyBaseLogger;
  verifier: SignatureVerifier;
  tokenKey: CryptoKey;
  verifiedTokens: QuickLRU<string, TokenClaims>;
  subjects: readonly Subject[];
}

/** A folder of the server: its routes, its periodic work, and its reactions to events of other subjects. */
export interface Subject {
  registerRoutes?(router: Router, context: ServerContext): void | Promise<void>;
  /** Runs every few seconds in every server process, so it must be safe to run concurrently. */
  runDueTasks?(context: ServerContext): Promise<void>;
  /** Runs inside the transaction that caused the event. */
  handleEvent?(change: FamilyChange, event: FamilyEvent, context: ServerContext): Promise<void>;
}

export type FamilyEvent =
  | { type: 'signed-in'; memberId: string; deviceId: string }
  | { type: 'device-revoked'; memberId: string; deviceId: string }
  | { type: 'credential-retired'; memberId: string; credentialId: string }
  | { type: 'member-departed'; memberId: string }
  | { type: 'account-deleted'; memberId: string }
  | { type: 'database-restored' };

export async function emitEvent(context: ServerContext, change: FamilyChange, event: FamilyEvent): Promise<void> {
  for (const subject of context.subjects) await subject.handleEvent?.(change, event, context);
}

export function getNow({ clock }: ServerPorts): Date {
  return new Date(clock.getTime());
}

export function deriveServerKey(
  { settings }: ServerPorts,
  purpose: 'token' | 'cursor' | 'account-backup' | 'delivery',
): Uint8Array<ArrayBuffer> {
  return new Uint8Array(hkdfSync('sha256', settings.secret, '', `family-vault/1/server/${purpose}`, 32));
}
