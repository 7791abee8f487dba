import * as z from 'zod';
import { ProtocolError } from './errors';

/** Lower case only: PostgreSQL normalizes UUIDs, and signed ids are compared as strings. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export function createBase64Schema(maxLength: number) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .regex(/^[\w-]+$/);
}

/** 32 bytes in base64url: a hash, a lookup id, a salt or an Ed25519 public key. */
export const bytes32Schema = z.string().regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/);
export const kemPublicKeySchema = z.string().regex(/^[\w-]{1621}[AQgw]$/);
export const sealedKeySchema = createBase64Schema(2048);
export const boxSchema = createBase64Schema(4096);

/** Milliseconds since the Unix epoch, before the year 10000. */
export const timeSchema = z.int().min(0).max(253_402_300_799_999);
/** A non-negative integer that fits a PostgreSQL `integer`. */
export const indexSchema = z.int32().min(0);

export const SIDES = ['vault', 'logins'] as const;
export const sideSchema = z.enum(SIDES);
export type Side = z.infer<typeof sideSchema>;

export function createPerSideSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.strictObject({ vault: schema, logins: schema });
}

/** `body` is JSON in printable ASCII, so that its bytes survive every store and transport unchanged. */
export const signedSchema = z.object({
  body: z
    .string()
    .max(1_000_000)
    .regex(/^[ -~]+$/),
  signature: createBase64Schema(86),
});
export type Signed = z.infer<typeof signedSchema>;

/** A signed message with its parsed body and its hash. */
export interface Parsed<Body> {
  signed: Signed;
  hash: string;
  body: Body;
}

export function parseSignedBody<Schema extends z.ZodType>(schema: Schema, signed: Signed): z.infer<Schema> {
  try {
    return schema.parse(JSON.parse(signed.body));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'not JSON';
    throw new ProtocolError('invalid-request', `Malformed signed body: ${reason}`);
  }
}

type SignedType =
  'log-entry' | 'invite-acceptance' | 'grant' | 'revision' | 'sealed-pair-key' | 'recovery-request' | 'approval';

/** Implemented by `@vault/crypto/verifier`. */
export interface SignatureVerifier {
  verifySignature(publicKey: string, purpose: SignedType, signed: Signed): Promise<boolean>;
  hashMessage(purpose: SignedType, body: string): Promise<string>;
}
