import { assertRule, DAY_MS, type DeviceTokens, idSchema } from '@vault/protocol';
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

const claimsSchema = z.object({
  sub: idSchema,
  deviceId: idSchema,
  aud: z.enum(['session', 'ticket']),
  iat: z.number(),
  exp: z.number().optional(),
});
export type TokenClaims = z.infer<typeof claimsSchema>;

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

async function verifyClaims(context: ServerContext, token: string): Promise<TokenClaims | undefined> {
  const options = { algorithms: ['HS256'], currentDate: getNow(context) };
  const result = await jwtVerify(token, context.tokenKey, options).catch(() => undefined);
  const claims = claimsSchema.safeParse(result?.payload).data;
  if (claims) context.verifiedTokens.set(token, claims);
  return claims;
}

/** A token's signature is verified once per process. Its audience and expiry are checked on every use. */
export async function verifyToken(
  context: ServerContext,
  token: string,
  audiences: TokenAudience[],
): Promise<TokenSubject & { audience: TokenAudience; issuedAt: number }> {
  const claims = context.verifiedTokens.get(token) ?? (await verifyClaims(context, token));
  assertRule(
    claims && audiences.includes(claims.aud) && (claims.exp ?? Infinity) * 1000 > context.clock.getTime(),
    'unauthenticated',
    'The bearer token is missing, invalid or expired',
  );
  return { memberId: claims.sub, deviceId: claims.deviceId, audience: claims.aud, issuedAt: claims.iat * 1000 };
}
