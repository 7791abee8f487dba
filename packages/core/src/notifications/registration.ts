import type { Kind } from '../kinds/kind';

export const NOTIFICATIONS_KINDS: readonly Kind[] = [];
