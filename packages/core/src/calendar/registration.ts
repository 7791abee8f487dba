import { eventKind } from '../kinds/event';
import { eventReplyKind } from '../kinds/event-reply';
import type { Kind } from '../kinds/kind';
import { reminderStateKind } from '../kinds/reminder-state';

export const CALENDAR_KINDS: readonly Kind[] = [eventKind, eventReplyKind, reminderStateKind];
