import { type CodeKeys, type CodeType, deriveCodeKeys, parseCode, type WebCrypto } from '@vault/crypto';
import { VaultError } from '../errors';

/** `input` is a code as it was typed, or a link with the code in its fragment. */
export async function deriveKeysFromInput(crypto: WebCrypto, type: CodeType, input: string): Promise<CodeKeys> {
  const code = parseCode(type, input.slice(input.indexOf('#') + 1));
  if (!code) throw new VaultError('code-malformed', `The input is not a code of type "${type}"`);
  return deriveCodeKeys(crypto, type, code);
}
