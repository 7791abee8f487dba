import type { Kind } from '../kinds/kind';

export const EMERGENCY_KINDS: readonly Kind[] = [];
