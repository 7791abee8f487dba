import type { PendingRecoveryCode } from '@vault/core';

/** Types the requested characters back, as a member would. Returns the code. */
export async function confirmRecoveryCode(pending: PendingRecoveryCode): Promise<string> {
  const characters = pending.formattedCode.replaceAll('-', '');
  await pending.confirmCode(pending.checkedIndexes.map((index) => characters.charAt(index)));
  return pending.formattedCode;
}
