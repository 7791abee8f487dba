import { InputError } from '@vault/core';

/** Addresses come from records, so a `javascript:` or app-specific scheme must never be opened. */
export function assertUrlIsOpenable(url: string): void {
  if (!/^(https?:\/\/|tel:|mailto:)/i.test(url))
    throw new InputError('This kind of address can’t be opened from the vault.');
}
