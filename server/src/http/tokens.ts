import { DAY_MS, type DeviceTokens, idSchema, ProtocolError } from '@vault/protocol';
import { jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';
import { getNow, type ServerContext } from '../context';

/** A pull renews the token daily, so only a device that has been unused for this long must sign in again. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export type TokenAudience = 'session' | 'ticket';

export interface TokenSubject {
  memberId: string;
  deviceId: string;
}

const claimsSchema = z.object({ sub: idSchema, deviceId: idSchema, iat: z.number() });

function createToken(context: ServerContext, audience: TokenAudience, { memberId, deviceId }: TokenSubject): SignJWT {
  return new SignJWT({ deviceId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setSubject(memberId)
    .setIssuedAt(getNow(context));
}

export function issueSessionToken(context: ServerContext, subject: TokenSubject): Promise<string> {
  const expiresAt = new Date(context.clock.getTime() + SESSION_LIFETIME_MS);
  return createToken(context, 'session', subject).setExpirationTime(expiresAt).sign(context.tokenKey);
}

export async function issueDeviceTokens(context: ServerContext, subject: TokenSubject): Promise<DeviceTokens> {
  return {
    sessionToken: await issueSessionToken(context, subject),
    // A ticket has no expiry: it must still deliver a signed-out device's edits after any delay.
    ticket: await createToken(context, 'ticket', subject).sign(context.tokenKey),
  };
}

export async function verifyToken(
  context: ServerContext,
  token: string,
  audience: TokenAudience[],
): Promise<TokenSubject & { issuedAt: number }> {
  try {
    const { payload } = await jwtVerify(token, context.tokenKey, {
      algorithms: ['HS256'],
      audience,
      currentDate: getNow(context),
    });
    const { sub, deviceId, iat } = claimsSchema.parse(payload);
    return { memberId: sub, deviceId, issuedAt: iat * 1000 };
  } catch {
    throw new ProtocolError('unauthenticated', 'The bearer token is missing, invalid or expired');
  }
}
