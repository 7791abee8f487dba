import { assertRule, MINUTE_MS } from '@vault/protocol';
import { getNow, type ServerContext } from '../context';
import { type TokenSubject, verifyToken } from './tokens';

const ACTIVITY_RESOLUTION_MS = 5 * MINUTE_MS;

export interface Caller extends TokenSubject {
  familyId: string;
  tokenIssuedAt: number;
  accountChangeNumber: number;
  /** Set for a former member, who sees nothing written after this change. */
  departedChangeNumber: number | null;
}

export interface AuthPolicy {
  auth: 'session' | 'ticket';
  allowsFormerMembers?: boolean;
}

/** Verifies the token's signature first, and only then reads the device's status from the database. */
export async function authenticateCaller(context: ServerContext, token: string, policy: AuthPolicy): Promise<Caller> {
  const { memberId, deviceId, issuedAt } = await verifyToken(
    context,
    token,
    policy.auth === 'ticket' ? ['session', 'ticket'] : ['session'],
  );
  const device = await context.db
    .selectFrom('devices')
    .innerJoin('members', 'members.id', 'devices.memberId')
    .select(['status', 'devices.lastActiveAt', 'familyId', 'accountChangeNumber', 'departedChangeNumber'])
    .where('devices.id', '=', deviceId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  // Device rows are never deleted, so a valid token without one means that the database lost it.
  assertRule(device, 'server-restored', `Device ${deviceId} is not in the database`);
  assertRule(device.status === 'active', 'device-revoked', `Device ${deviceId} is revoked`);
  const { familyId, accountChangeNumber, departedChangeNumber } = device;
  assertRule(
    departedChangeNumber === null || policy.allowsFormerMembers,
    'forbidden',
    `Member ${memberId} has left the family`,
  );

  const now = getNow(context);
  if (now.getTime() - device.lastActiveAt.getTime() > ACTIVITY_RESOLUTION_MS) {
    await context.db.updateTable('devices').set({ lastActiveAt: now }).where('id', '=', deviceId).execute();
  }
  return { memberId, deviceId, familyId, tokenIssuedAt: issuedAt, accountChangeNumber, departedChangeNumber };
}
