import { bytes32Schema, idSchema } from '@vault/protocol';
import * as z from 'zod';
import { defineKind } from './kind';

/** The test note of a legacy rehearsal. Returning its random `token` proves that the trusted member decrypted it. */
export const rehearsalNoteKind = defineKind({
  name: 'rehearsal-note',
  side: 'vault',
  schema: z.looseObject({ planId: idSchema, text: z.string(), token: bytes32Schema }),
  defaultSharing: 'private',
  getTitle: () => 'Test note',
});
