import * as z from 'zod';
import { createRequiredText } from './fields';
import { defineKind } from './kind';

export const MAX_DEVICE_NAME_LENGTH = 100;

/** A device's name. The record has the device's id. */
export const deviceKind = defineKind({
  name: 'device',
  side: 'vault',
  schema: z.looseObject({ name: createRequiredText('Enter a name', MAX_DEVICE_NAME_LENGTH) }),
  defaultSharing: 'everyone',
  hasNoConflictCopies: true,
  getTitle: ({ name }) => name,
});
