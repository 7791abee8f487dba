import * as z from 'zod';

const totpSettingsSchema = z.object({
  secret: z
    .string()
    .overwrite((secret) => secret.replace(/[\s=-]/g, '').toUpperCase())
    .regex(/^[A-Z2-7]{2,1024}$/)
    // Digits alone are a one-time code, entered by mistake.
    .regex(/[A-Z]/),
  algorithm: z
    .string()
    .overwrite((name) => name.toUpperCase().replace(/HMAC|-/g, ''))
    .pipe(z.enum(['SHA1', 'SHA256', 'SHA512']))
    .default('SHA1'),
  digits: z.coerce.number().int().min(6).max(10).default(6),
  period: z.coerce.number().int().positive().default(30),
  /** KeePassXC sets it for Steam, whose codes are not RFC 6238. */
  encoder: z.never().optional(),
});
export type TotpSettings = z.output<typeof totpSettingsSchema>;

export interface TotpCode {
  code: string;
  remainingSeconds: number;
}

/**
 * Accepts a base32 secret or an otpauth://totp URI. The otpauth library's own parser is not used, since it rejects
 * the URIs without a label that Dashlane exports.
 */
export function parseTotp(text: string): TotpSettings | undefined {
  const query = /^otpauth:\/\/totp\b[^?]*\?(.*)$/i.exec(text.trim())?.[1];
  const parameters = query ? Object.fromEntries(new URLSearchParams(query.toLowerCase())) : { secret: text };
  return totpSettingsSchema.safeParse(parameters).data;
}

/** RFC 6238. `time` is in milliseconds since the epoch. */
export async function generateTotpCode(settings: TotpSettings, time: number): Promise<TotpCode> {
  const { TOTP } = await import('otpauth');
  const totp = new TOTP(settings);
  return {
    code: totp.generate({ timestamp: time }),
    remainingSeconds: Math.ceil(totp.remaining({ timestamp: time }) / 1000),
  };
}
