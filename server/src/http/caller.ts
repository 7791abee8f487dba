import { assertRule, MINUTE_MS } from '@vault/protocol';
import { sql } from 'kysely';
import { getNow, type ServerContext } from '../context';
import type { Tables } from '../database/tables';
import { type FamilyPosition, selectPosition } from '../family/position';
import { type TokenAudience, type TokenSubject, verifyToken } from './tokens';

const ACTIVITY_RESOLUTION_MS = 5 * MINUTE_MS;

export interface Caller extends TokenSubject {
  familyId: string;
  tokenAudience: TokenAudience;
  tokenIssuedAt: number;
  /** Set for a former member, who sees nothing written after this change. */
  departedChangeNumber: number | null;
  /** Read with the device, so that a pull with nothing new needs no second query. */
  position: FamilyPosition;
}

type DeviceRow = Pick<Caller, 'familyId' | 'departedChangeNumber' | 'position'> &
  Pick<Tables['devices'], 'status' | 'lastActiveAt'>;

export interface AuthPolicy {
  auth: 'session' | 'ticket';
  allowsFormerMembers?: boolean;
}

/** Verifies the token's signature first, and only then reads the device's status from the database. */
export async function authenticateCaller(context: ServerContext, token: string, policy: AuthPolicy): Promise<Caller> {
  const { memberId, deviceId, audience, issuedAt } = await verifyToken(
    context,
    token,
    policy.auth === 'ticket' ? ['session', 'ticket'] : ['session'],
  );
  const {
    rows: [device],
  } = await context.runPrepared(
    'caller',
    sql<DeviceRow>`
    select status, devices.last_active_at, family_id, departed_change_number, ${selectPosition} as position
    from devices join members on members.id = member_id
    where devices.id = ${deviceId} and member_id = ${memberId}`,
  );
  // Device rows are never deleted, so a valid token without one means that the database lost it.
  assertRule(device, 'server-restored', `Device ${deviceId} is not in the database`);
  assertRule(device.status === 'active', 'device-revoked', `Device ${deviceId} is revoked`);
  const { familyId, departedChangeNumber, position } = device;
  assertRule(
    departedChangeNumber === null || policy.allowsFormerMembers,
    'forbidden',
    `Member ${memberId} has left the family`,
  );

  const now = getNow(context);
  if (now.getTime() - device.lastActiveAt.getTime() > ACTIVITY_RESOLUTION_MS) {
    await context.db.updateTable('devices').set({ lastActiveAt: now }).where('id', '=', deviceId).execute();
  }
  return {
    memberId,
    deviceId,
    familyId,
    tokenAudience: audience,
    tokenIssuedAt: issuedAt,
    departedChangeNumber,
    position,
  };
}
