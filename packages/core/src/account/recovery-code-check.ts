import { type Code, formatCode, normalizeCodeInput, type WebCrypto } from '@vault/crypto';
import { VaultError } from '../errors';
import { generateIndex } from '../random';

const CHECKED_CHARACTER_COUNT = 4;

/** A change that commits only after the member has shown that they saved their new recovery code. */
export interface PendingRecoveryCode {
  /** In groups of four, separated by dashes. */
  readonly formattedCode: string;
  /** Zero-based and ascending; dashes are not counted. */
  readonly checkedIndexes: readonly number[];
  /** Takes the characters at `checkedIndexes`. It may be called again after any failure. */
  confirmCode(characters: readonly string[]): Promise<void>;
}

export function requireRecoveryCodeCheck(
  crypto: WebCrypto,
  code: Code<'recovery'>,
  commitChange: () => Promise<void>,
): PendingRecoveryCode {
  const indexes = new Set<number>();
  while (indexes.size < CHECKED_CHARACTER_COUNT) indexes.add(generateIndex(crypto, code.length));
  const checkedIndexes = [...indexes].sort((a, b) => a - b);
  return {
    formattedCode: formatCode(code),
    checkedIndexes,
    async confirmCode(characters) {
      const isCorrect = checkedIndexes.every(
        (codeIndex, index) => normalizeCodeInput(characters[index] ?? '') === code[codeIndex],
      );
      if (!isCorrect) throw new VaultError('code-check-failed', 'The typed characters do not match the recovery code');
      await commitChange();
    },
  };
}
