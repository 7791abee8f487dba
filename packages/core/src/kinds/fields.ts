import { idSchema } from '@vault/protocol';
import * as z from 'zod';

/** Messages in these schemas are shown beside form fields. */
export function createRequiredText(message: string, maxLength: number) {
  return z.string().trim().min(1, message).max(maxLength, `Use at most ${maxLength} characters`);
}

export const titleSchema = createRequiredText('Enter a title', 300);

/** The person who wrote a record that another member restored from an archive. It is the signer's claim, not proof. */
export const originalAuthorIdSchema = idSchema.optional();
