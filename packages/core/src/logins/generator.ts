import type { WebCrypto } from '@vault/crypto';
import { generateIndex } from '../random';

/** Without I, l, 1, O and 0, which are misread when a password is typed from a screen. */
const ALPHABETS = {
  lowercase: 'abcdefghijkmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHJKLMNPQRSTUVWXYZ',
  digits: '23456789',
  symbols: '!#$%&*+-=?@^_',
};

export const GENERATOR_LIMITS = { length: { min: 8, max: 64 }, wordCount: { min: 4, max: 12 } } as const;

export interface GeneratorOptions {
  type: 'password' | 'passphrase';
  /** For a password. */
  length: number;
  /** For a passphrase. */
  wordCount: number;
  hasUppercase: boolean;
  hasDigits: boolean;
  /** For a password. */
  hasSymbols: boolean;
}

export const DEFAULT_GENERATOR_OPTIONS: GeneratorOptions = {
  type: 'password',
  length: 20,
  wordCount: 6,
  hasUppercase: true,
  hasDigits: true,
  hasSymbols: true,
};

function pickRandom(crypto: WebCrypto, items: ArrayLike<string>, count: number): string[] {
  return Array.from({ length: count }, () => items[generateIndex(crypto, items.length)] ?? '');
}

/** Rejection sampling keeps the result uniform among the passwords that use every selected alphabet. */
function generateCharacters(crypto: WebCrypto, options: GeneratorOptions): string {
  const { lowercase, uppercase, digits, symbols } = ALPHABETS;
  const alphabets = [
    lowercase,
    ...(options.hasUppercase ? [uppercase] : []),
    ...(options.hasDigits ? [digits] : []),
    ...(options.hasSymbols ? [symbols] : []),
  ];
  if (options.length < alphabets.length)
    throw new RangeError(`length ${options.length} is less than the alphabet count ${alphabets.length}`);
  for (;;) {
    const characters = pickRandom(crypto, alphabets.join(''), options.length);
    if (alphabets.every((alphabet) => characters.some((character) => alphabet.includes(character))))
      return characters.join('');
  }
}

/** The list has 7,776 words: 12.9 bits of entropy each. */
async function generateWords(crypto: WebCrypto, options: GeneratorOptions): Promise<string> {
  const { dictionary } = await import('./dictionary');
  const words = pickRandom(crypto, dictionary['diceware-common'], options.wordCount).map((word) =>
    options.hasUppercase ? word.charAt(0).toUpperCase() + word.slice(1) : word,
  );
  return [...words, ...pickRandom(crypto, ALPHABETS.digits, options.hasDigits ? 1 : 0)].join('-');
}

export async function generatePassword(crypto: WebCrypto, options: GeneratorOptions): Promise<string> {
  return options.type === 'passphrase' ? generateWords(crypto, options) : generateCharacters(crypto, options);
}
