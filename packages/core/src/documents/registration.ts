import type { Kind } from '../kinds/kind';

export const DOCUMENTS_KINDS: readonly Kind[] = [];
