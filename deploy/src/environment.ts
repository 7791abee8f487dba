import * as z from 'zod';

const MIN_SECRET_BYTES = 32;
const DOMAIN_ORIGIN = /^https:\/\/([a-z0-9-]+\.)+[a-z][a-z0-9-]*(:\d+)?\/?$/i;
const LOCALHOST_ORIGIN = /^https?:\/\/localhost(:\d+)?\/?$/;

const requiredSchema = z.string('is required');
const optionalSchema = z.string().optional();
const portSchema = z.coerce.number().int().min(0).max(65_535);
const fingerprintSchema = z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex bytes joined by colons');

/** Every variable that the server reads. `.env.example` explains them. */
export const environmentSchema = z.object({
  PUBLIC_URL: requiredSchema.refine(
    (url) => DOMAIN_ORIGIN.test(url) || LOCALHOST_ORIGIN.test(url),
    'must be an https origin with a domain name and no path, as passkeys require',
  ),
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  SERVER_SECRET: requiredSchema.refine(
    (secret) => z.base64().safeParse(secret).success && Buffer.from(secret, 'base64').length >= MIN_SECRET_BYTES,
    `must be at least ${MIN_SECRET_BYTES} random bytes in base64: run "openssl rand -base64 ${MIN_SECRET_BYTES}"`,
  ),

  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8080),
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SIGN_UP: z.enum(['first-family', 'open']).default('first-family'),
  QUOTA_GIB: z.coerce.number().positive().default(10),
  OPERATOR_EMAIL: z.email().optional(),

  S3_BUCKET: optionalSchema,
  S3_REGION: optionalSchema,
  S3_ACCESS_KEY_ID: optionalSchema,
  S3_SECRET_ACCESS_KEY: optionalSchema,
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),

  SMTP_HOST: optionalSchema,
  SMTP_FROM: z.email().optional(),
  SMTP_PORT: portSchema.default(587),
  SMTP_USER: optionalSchema,
  SMTP_PASSWORD: optionalSchema,

  EXPO_ACCESS_TOKEN: optionalSchema,
  VAPID_PUBLIC_KEY: z.base64url().length(87).optional(),
  VAPID_PRIVATE_KEY: z.base64url().length(43).optional(),

  WHATSAPP_PHONE_NUMBER_ID: z.string().regex(/^\d+$/, 'must be digits').optional(),
  WHATSAPP_ACCESS_TOKEN: optionalSchema,
  WHATSAPP_APP_SECRET: optionalSchema,
  WHATSAPP_VERIFY_TOKEN: optionalSchema,
  WHATSAPP_TEMPLATE_LANGUAGE: z.string().default('en_GB'),

  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
    .optional(),
  ANDROID_PACKAGE: optionalSchema,
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Its message names variables and never quotes a value, since many are secrets. */
export class SettingsError extends Error {
  constructor(problems: readonly string[]) {
    super(['Invalid settings (see .env.example):', ...problems].join('\n  '));
  }
}

/** An empty variable counts as unset, so that a copy of `.env.example` can keep its unused lines. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new SettingsError(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`));
}

/** Reads variables that only work together, under the keys of `names`. Returns undefined if none of them is set. */
export function readGroup<const Names extends Record<string, keyof Environment>>(
  environment: Environment,
  names: Names,
) {
  const allNames = Object.values(names);
  const setName = allNames.find((name) => environment[name] !== undefined);
  if (!setName) return undefined;
  const missingNames = allNames.filter((name) => environment[name] === undefined);
  if (missingNames.length > 0)
    throw new SettingsError(missingNames.map((name) => `${name}: is required with ${setName}`));
  return Object.fromEntries(Object.entries(names).map(([key, name]) => [key, environment[name]])) as {
    [Key in keyof Names]: NonNullable<Environment[Names[Key]]>;
  };
}
