import * as z from 'zod';
import { createRequiredText, titleSchema } from './fields';
import { type DataOf, defineKind } from './kind';

export const checklistKind = defineKind({
  name: 'checklist',
  side: 'vault',
  schema: z.looseObject({ title: titleSchema }),
  defaultSharing: 'everyone',
  getTitle: ({ title }) => title,
  getSearchText: () => '',
});

/** A child of a checklist or of an occasion. */
export const checklistItemKind = defineKind({
  name: 'checklist-item',
  side: 'vault',
  schema: z.looseObject({
    text: createRequiredText('Enter what is needed', 500),
    assigneeIds: z.array(z.string()).max(100).default([]),
    /** Items that are added in one save share a creation time, so that alone cannot order them. */
    sortIndex: z.number().default(0),
  }),
  defaultSharing: 'everyone',
  childWriters: 'editors',
  hasNoConflictCopies: true,
  getTitle: ({ text }) => text,
  getSearchText: () => '',
  getTaggedPersonIds: ({ assigneeIds }) => assigneeIds,
});

/** A sibling of its item. It is a separate record so that a tick and a concurrent rename both survive. */
export const checklistTickKind = defineKind({
  name: 'checklist-tick',
  side: 'vault',
  schema: z.looseObject({ itemId: z.string(), isDone: z.boolean() }),
  defaultSharing: 'everyone',
  childWriters: 'editors',
  hasNoConflictCopies: true,
  getTitle: () => 'Tick',
});

export type Checklist = DataOf<typeof checklistKind>;
export type ChecklistItem = DataOf<typeof checklistItemKind>;
export type ChecklistTick = DataOf<typeof checklistTickKind>;
