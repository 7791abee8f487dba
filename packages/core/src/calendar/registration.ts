import { eventKind } from '../kinds/event';
import type { Kind } from '../kinds/kind';

export const CALENDAR_KINDS: readonly Kind[] = [eventKind];
