import type { Kind } from '../kinds/kind';

export const CONVERSATION_KINDS: readonly Kind[] = [];
