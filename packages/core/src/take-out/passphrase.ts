import type { WebCrypto } from '@vault/crypto';
import * as z from 'zod';
import { DEFAULT_GENERATOR_OPTIONS, generatePassword } from '../logins/generator';

/** 129 bits of entropy. */
export const PASSPHRASE_WORD_COUNT = 10;

export const passphraseFormSchema = z.object({ passphrase: z.string().trim().min(1, 'Enter the passphrase') });

export function generateArchivePassphrase(crypto: WebCrypto): Promise<string> {
  return generatePassword(crypto, {
    ...DEFAULT_GENERATOR_OPTIONS,
    type: 'passphrase',
    wordCount: PASSPHRASE_WORD_COUNT,
    hasUppercase: false,
    hasDigits: false,
  });
}

/** Returns the form that age takes: lower-case words joined by dashes. */
export function normalizePassphrase(input: string): string {
  const words =
    input
      .normalize('NFKC')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return words.join('-');
}
