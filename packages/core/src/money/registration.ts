import type { Kind } from '../kinds/kind';

export const MONEY_KINDS: readonly Kind[] = [];
