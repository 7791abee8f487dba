import * as z from 'zod';
import { defineKind } from './kind';

/** The placeholder for a verified record that this device cannot open. It is never stored in a revision. */
export const unopenedKind = defineKind({
  name: 'unopened',
  side: 'vault',
  schema: z.object({ reason: z.enum(['held', 'key-missing', 'unsupported']) }),
  defaultSharing: 'private',
  getTitle: () => 'Unopened item',
});
