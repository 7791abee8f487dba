import * as z from 'zod';
import { createRequiredText } from './fields';
import { defineKind } from './kind';

export const familyNameSchema = createRequiredText('Enter a name for your family', 100);

export const familyProfileKind = defineKind({
  name: 'family-profile',
  side: 'vault',
  schema: z.looseObject({ name: familyNameSchema, isSetupDismissed: z.boolean().optional() }),
  defaultSharing: 'everyone',
  hasNoConflictCopies: true,
  getTitle: ({ name }) => name,
});
