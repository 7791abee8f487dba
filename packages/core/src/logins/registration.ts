import type { Kind } from '../kinds/kind';

export const LOGINS_KINDS: readonly Kind[] = [];
