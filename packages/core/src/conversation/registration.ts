import { checklistItemKind, checklistKind, checklistTickKind } from '../kinds/checklist';
import type { Kind } from '../kinds/kind';
import { commentKind, messageKind } from '../kinds/post';

export const CONVERSATION_KINDS: readonly Kind[] = [
  checklistKind,
  checklistItemKind,
  checklistTickKind,
  commentKind,
  messageKind,
];
