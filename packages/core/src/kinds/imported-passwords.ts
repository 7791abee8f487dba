import * as z from 'zod';
import { defineKind } from './kind';

export const MAX_IMPORTED_PASSWORD_COUNT = 100;

const pastPasswordSchema = z.looseObject({ password: z.string(), replacedAt: z.number().optional() });
export type PastPassword = z.output<typeof pastPasswordSchema>;

/** A login's imported password history. It is not a child record, because a child follows its parent's sharing. */
export const importedPasswordsKind = defineKind({
  name: 'imported-passwords',
  side: 'logins',
  schema: z.looseObject({
    loginId: z.string(),
    /** Newest first. */
    passwords: z.array(pastPasswordSchema).max(MAX_IMPORTED_PASSWORD_COUNT),
  }),
  defaultSharing: 'private',
  getTitle: () => 'Earlier passwords',
});
